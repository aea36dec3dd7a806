import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme';
import { AppButton } from '../AppButton';
import type { IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred icon, title and explanation that fills its parent. `children` are its actions. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  return (
    <View className="w-full max-w-sm grow justify-center gap-2 self-center px-3 py-8">
      <IconTile icon={icon} tone={tone} size="hero" />
      <AppText role="heading" aria-level={2} variant="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-4 gap-card-gap">{children}</View>}
    </View>
  );
}

export function NoResultsState({ query, onClear }: { query?: string; onClear: () => void }) {
  return (
    <StateMessage
      icon="search-outline"
      tone="neutral"
      title="No results"
      message={
        query
          ? `Nothing matches “${query}”. Check the spelling or try fewer words.`
          : 'Nothing matches this filter.'
      }
    >
      <AppButton label="Show all" variant="secondary" onPress={onClear} />
    </StateMessage>
  );
}

interface LoadErrorStateProps {
  title: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function LoadErrorState({ title, message, onRetry }: LoadErrorStateProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <StateMessage icon="cloud-offline-outline" tone="danger" title={title} message={message}>
      <AppButton label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </StateMessage>
  );
}

interface PermissionStateProps extends StateMessageProps {
  onOpenSettings: () => void;
}

export function PermissionState({ onOpenSettings, children, ...content }: PermissionStateProps) {
  useAnnouncement(`${content.title}. ${content.message}`);
  return (
    <StateMessage tone="warning" {...content}>
      <AppButton label="Open settings" icon="settings-outline" onPress={onOpenSettings} />
      {children}
    </StateMessage>
  );
}
