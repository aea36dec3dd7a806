import { View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import type { Attachment } from '../../api/api.types';
import { useDocumentFile } from '../../hooks/useDocumentFile';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { formatAudioTime } from '../../lib/attachmentText';
import { AppText, IconButton, ListRow } from '..';
import { ATTACHMENT_ICONS } from '../values/AttachmentRows';
import { FractionBar } from '../FractionBar';

interface VoiceNotePlayerProps {
  uri: string;
  title: string;
  durationSec?: number;
  onOpen?: () => void;
}

export function VoiceNotePlayer({ uri, title, durationSec, onOpen }: VoiceNotePlayerProps) {
  const { isPlaying, positionMs, togglePlayback } = useVoicePlayback(uri);
  const durationMs = (durationSec ?? 0) * 1000;
  const duration = durationMs > 0 ? formatAudioTime(durationMs) : undefined;
  const position = positionMs > 0 || !duration ? formatAudioTime(positionMs) : undefined;
  return (
    <View className="flex-row items-center gap-2 p-3">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={[`${isPlaying ? 'Pause' : 'Play'} voice note`, duration].filter(Boolean).join(', ')}
        variant="primary"
        onPress={togglePlayback}
      />
      <View className="flex-1 gap-1 px-1">
        <AppText variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        {duration && <FractionBar fraction={positionMs / durationMs} label="Playback position" />}
        <AppText variant="secondary" color="textMuted">
          {[position, duration].filter(Boolean).join(' / ')}
        </AppText>
      </View>
      {onOpen && (
        <IconButton
          icon="chevron-forward"
          label={`Open ${title}`}
          color="textMuted"
          onPress={onOpen}
          className="-mr-2"
        />
      )}
    </View>
  );
}

/** A submitted voice note that plays in place once it has been downloaded. */
export function VoiceNoteRow({ attachment }: { attachment: Attachment }) {
  const { files } = useServices();
  const openAttachment = useOpenAttachment();
  const { file, error } = useDocumentFile({ attachmentId: attachment.id, fileName: attachment.fileName });
  const openViewer = () => openAttachment(attachment);

  if (!file) {
    return (
      <ListRow
        {...ATTACHMENT_ICONS.voice}
        title={attachment.fileName}
        subtitle={error ? 'Not downloaded' : 'Downloading…'}
        onPress={openViewer}
      />
    );
  }
  return (
    <VoiceNotePlayer
      uri={files.getUri(file.path)}
      title={attachment.fileName}
      durationSec={attachment.durationSec}
      onOpen={openViewer}
    />
  );
}
