import { View } from 'react-native';

import type { Tone } from '../theme';

const FILL_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  neutral: 'bg-text-muted',
};

interface StepProgressProps {
  stepCount: number;
  filledCount: number;
  tone?: Tone;
}

export function StepProgress({ stepCount, filledCount, tone = 'primary' }: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${filledCount} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={filledCount}
      className="flex-row gap-1"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-[5px] flex-1 rounded-pill ${index < filledCount ? FILL_CLASSES[tone] : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
