import { View } from 'react-native';

export const LEVEL_BAR_COUNT = 40;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;

interface LevelMeterProps {
  /** Levels from 0 to 1, one for each bar from the left. */
  levels: number[];
  highlightedCount?: number;
}

/** A decorative waveform. */
export function LevelMeter({ levels, highlightedCount = levels.length }: LevelMeterProps) {
  return (
    <View aria-hidden className="h-16 flex-row items-center justify-between">
      {Array.from({ length: LEVEL_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          className={`w-1 rounded-pill ${index < highlightedCount ? 'bg-primary' : 'bg-border'}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * MAX_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
