import { View } from 'react-native';

import { useAccount } from '../../../../context/AccountContext';
import { useDraftAttachments } from '../../../hooks/useDrafts';
import { AppButton, AppText } from '../..';
import { useFormSession } from '../FormSession';
import { AttachmentStrip } from './AttachmentStrip';
import { useAttachmentSources } from './useAttachmentSources';

/** The files that go with this step rather than with one field. */
export function StepAttachments({ label }: { label?: string }) {
  const { drafts } = useAccount();
  const { draftId } = useFormSession();
  const attachments = useDraftAttachments(draftId).filter(({ fieldKey }) => fieldKey === undefined);
  const { open, element, isBusy } = useAttachmentSources({});

  return (
    <View className="gap-2">
      {label && (
        <AppText variant="label" className="pt-1">
          {label}
        </AppText>
      )}
      {attachments.length > 0 && (
        <AttachmentStrip
          attachments={attachments}
          onRemove={(id) => void drafts.removeAttachment(draftId, id)}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <AppButton
          label="Photo"
          accessibilityLabel="Take a photo"
          icon="camera-outline"
          variant="tinted"
          onPress={() => open('camera')}
          className="grow"
        />
        <AppButton
          label="Voice"
          accessibilityLabel="Record a voice note"
          icon="mic-outline"
          variant="tinted"
          onPress={() => open('recorder')}
          className="grow"
        />
        <AppButton
          label="File"
          accessibilityLabel="Add a file"
          icon="attach"
          variant="tinted"
          isBusy={isBusy}
          onPress={() => open('fileMenu')}
          className="grow"
        />
      </View>
      {element}
    </View>
  );
}
