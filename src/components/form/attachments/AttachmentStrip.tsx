import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { Attachment } from '../../../api/api.types';
import type { DraftAttachment, UploadState } from '../../../store/work/work.types';
import { useAppTheme, type Tone } from '../../../theme';
import { AppIcon, AppText, ConfirmSheet, ToneBadge } from '../..';
import { AttachmentTile } from './AttachmentTile';

const UPLOAD_BADGES: Partial<Record<UploadState, { label: string; tone: Tone }>> = {
  Uploading: { label: 'Uploading', tone: 'primary' },
  Uploaded: { label: 'Uploaded', tone: 'success' },
  Failed: { label: 'Failed', tone: 'danger' },
};

interface AddAction {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

interface AttachmentStripProps {
  attachments: readonly (Attachment | DraftAttachment)[];
  /** Omitted while the form is read-only. */
  onRemove?: (attachmentId: string) => void;
  addAction?: AddAction;
}

/** File previews that wrap onto further lines. */
export function AttachmentStrip({ attachments, onRemove, addAction }: AttachmentStripProps) {
  const [removal, setRemoval] = useState<{ attachment: Attachment; isOpen: boolean }>();

  return (
    <View className="flex-row flex-wrap gap-3 pt-1">
      {attachments.map((attachment) => {
        const badge = 'uploadState' in attachment ? UPLOAD_BADGES[attachment.uploadState] : undefined;
        return (
          <View key={attachment.id} className="max-w-full gap-1">
            <AttachmentTile attachment={attachment} />
            {badge && (
              <View className="flex-row">
                <ToneBadge {...badge} />
              </View>
            )}
            {onRemove && (
              <Pressable
                role="button"
                aria-label={`Remove ${attachment.fileName}`}
                onPress={() => setRemoval({ attachment, isOpen: true })}
                className="absolute -right-4 -top-4 h-touch w-touch items-center justify-center active:opacity-60"
              >
                <View className="h-6 w-6 items-center justify-center rounded-pill border-2 border-background bg-text">
                  <AppIcon name="close" size={14} color="background" />
                </View>
              </Pressable>
            )}
          </View>
        );
      })}
      {addAction && <AddTile {...addAction} isWide={attachments.length === 0} />}
      {removal && (
        <ConfirmSheet
          isVisible={removal.isOpen}
          onClose={() => setRemoval({ ...removal, isOpen: false })}
          onConfirm={() => {
            setRemoval({ ...removal, isOpen: false });
            onRemove?.(removal.attachment.id);
          }}
          icon="trash-outline"
          title="Remove this attachment?"
          message={`“${removal.attachment.fileName}” will be removed from the form.`}
          confirmLabel="Remove"
          isDestructive
        />
      )}
    </View>
  );
}

function AddTile({ label, isBusy, onPress, isWide }: AddAction & { isWide: boolean }) {
  const { colors } = useAppTheme();
  const shapeClass = isWide
    ? '-mt-1 min-h-[52px] w-full rounded-control px-3 py-2'
    : 'h-[72px] w-[72px] rounded-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 bg-primary-tint active:opacity-70 ${shapeClass}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primaryText} />
      ) : (
        <AppIcon name="add" size={isWide ? 20 : 32} color="primaryText" />
      )}
      {isWide && (
        <AppText weight="semibold" color="primaryText" className="shrink">
          Add a photo, voice note or file
        </AppText>
      )}
    </Pressable>
  );
}
