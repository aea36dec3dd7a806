import { View } from 'react-native';

/** A continuous bar. `fraction` runs from 0 to 1. */
export function FractionBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-[5px] overflow-hidden rounded-pill bg-border"
    >
      <View className="h-full rounded-pill bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
