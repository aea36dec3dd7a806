import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionMenuSheet, NoticeBanner, type MenuAction } from '../..';
import { CameraModal } from '../../capture/CameraModal';
import { VoiceRecorderSheet } from '../../capture/VoiceRecorderSheet';
import { usePendingCapture } from '../FormSession';
import { useAttachmentImport, type AttachmentTarget } from './useAttachmentImport';

type AttachmentSource = 'camera' | 'recorder' | 'fileMenu' | 'anyMenu';

/** The ways to add a file to `target`. The caller renders `element`: the sheets, and any failure message. */
export function useAttachmentSources(target: AttachmentTarget) {
  const importer = useAttachmentImport(target);
  const [openSource, setOpenSource] = useState<AttachmentSource>();
  const closeSource = () => setOpenSource(undefined);
  usePendingCapture(importer.isBusy || openSource === 'camera' || openSource === 'recorder');

  function open(source: AttachmentSource) {
    Keyboard.dismiss();
    if (importer.checkCapacity()) setOpenSource(source);
  }

  const captureActions: MenuAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => open('camera') },
    {
      label: 'Record a voice note',
      description: 'Up to 5 minutes',
      icon: 'mic-outline',
      onPress: () => open('recorder'),
    },
  ];
  const fileActions: MenuAction[] = [
    { label: 'Choose from photos', icon: 'images-outline', onPress: importer.pickPhotos },
    {
      label: 'Choose a file',
      description: 'Up to 20 MB',
      icon: 'folder-outline',
      onPress: importer.pickDocuments,
    },
  ];

  const element = (
    <>
      {importer.failures.length > 0 && <NoticeBanner tone="danger" message={importer.failures.join('\n')} />}
      <ActionMenuSheet
        isVisible={openSource === 'anyMenu'}
        onClose={closeSource}
        title="Add an attachment"
        actions={[...captureActions, ...fileActions]}
      />
      <ActionMenuSheet
        isVisible={openSource === 'fileMenu'}
        onClose={closeSource}
        title="Add a file"
        actions={fileActions}
      />
      <CameraModal isVisible={openSource === 'camera'} onClose={closeSource} onUse={importer.attachPhoto} />
      <VoiceRecorderSheet
        isVisible={openSource === 'recorder'}
        onClose={closeSource}
        onKeep={importer.attachRecording}
      />
    </>
  );

  return { open, element, isBusy: importer.isBusy };
}
