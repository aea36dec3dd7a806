import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme';
import { AppText, MAX_CONTROL_TEXT_SCALE } from './AppText';

export function ToneBadge({ label, tone = 'primary' }: { label: string; tone?: Tone }) {
  const { foreground, backgroundClass } = TONE_COLORS[tone];
  return (
    <View className={`max-w-full rounded-pill px-2.5 py-1 ${backgroundClass}`}>
      <AppText
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The tone of each instance status and submission state. */
export const STATUS_TONES = {
  Active: 'primary',
  Completed: 'success',
  Rejected: 'danger',
  Cancelled: 'neutral',
  Overdue: 'danger',
  Queued: 'warning',
  Sending: 'primary',
  Done: 'success',
  Failed: 'danger',
} satisfies Record<string, Tone>;

export function StatusBadge({ status }: { status: keyof typeof STATUS_TONES }) {
  return <ToneBadge label={status} tone={STATUS_TONES[status]} />;
}
