import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../../../context/ServicesContext';
import type { Attachment } from '../../../api/api.types';
import { useOpenAttachment } from '../../../hooks/useOpenAttachment';
import { useVoicePlayback } from '../../../hooks/useVoicePlayback';
import { formatAttachmentExtent, formatAudioTime } from '../../../lib/attachmentText';
import type { DraftAttachment } from '../../../store/work/work.types';
import { AppIcon, AppText, IconTile } from '../..';
import { CameraLayout, PhotoPreview } from '../../capture/CameraLayout';
import { FullScreenModal } from '../../capture/FullScreenModal';
import { ATTACHMENT_ICONS } from '../../values/AttachmentRows';

interface FileTileProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  action: { label: string; onPress: () => void };
}

function FileTile({ leading, title, subtitle, action }: FileTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      className="min-h-[72px] flex-row items-center gap-3 rounded-card border border-border bg-surface py-2 pl-3 pr-6 active:opacity-70"
    >
      {leading}
      <View className="shrink">
        <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </Pressable>
  );
}

function DocumentTile({ attachment }: { attachment: Attachment }) {
  const openAttachment = useOpenAttachment();
  return (
    <FileTile
      leading={<IconTile {...ATTACHMENT_ICONS[attachment.kind]} />}
      title={attachment.fileName}
      subtitle={formatAttachmentExtent(attachment)}
      action={{ label: `Open ${attachment.fileName}`, onPress: () => openAttachment(attachment) }}
    />
  );
}

function VoiceTile({ attachment, uri }: { attachment: Attachment; uri: string }) {
  const { isPlaying, positionMs, togglePlayback } = useVoicePlayback(uri);
  const duration = formatAttachmentExtent(attachment);
  return (
    <FileTile
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-pill bg-primary">
          <AppIcon name={isPlaying ? 'pause' : 'play'} color="onPrimary" />
        </View>
      }
      title="Voice note"
      subtitle={positionMs > 0 ? `${formatAudioTime(positionMs)} / ${duration}` : duration}
      action={{ label: `${isPlaying ? 'Pause' : 'Play'} voice note, ${duration}`, onPress: togglePlayback }}
    />
  );
}

function PhotoTile({ attachment, uri }: { attachment: Attachment; uri: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePreview = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`View ${attachment.fileName}`}
        onPress={() => setIsOpen(true)}
        className="h-[72px] w-[72px] overflow-hidden rounded-card bg-surface-muted active:opacity-70"
      >
        <Image accessibilityLabel="" source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      </Pressable>
      <FullScreenModal isVisible={isOpen} label="Photo" onClose={closePreview}>
        <CameraLayout
          title="Photo"
          onClose={closePreview}
          picture={<PhotoPreview uri={uri} label={attachment.fileName} />}
        />
      </FullScreenModal>
    </>
  );
}

/** A preview of a file in the draft, or a link to one that the server already holds. */
export function AttachmentTile({ attachment }: { attachment: Attachment | DraftAttachment }) {
  const { files } = useServices();
  if (!('path' in attachment) || attachment.kind === 'document')
    return <DocumentTile attachment={attachment} />;
  const Tile = attachment.kind === 'photo' ? PhotoTile : VoiceTile;
  return <Tile attachment={attachment} uri={files.getUri(attachment.path)} />;
}
