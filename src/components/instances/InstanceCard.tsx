import { memo } from 'react';
import { View } from 'react-native';

import type { WorkflowInstance } from '../../api/api.types';
import { describeInstanceState } from '../../lib/instanceText';
import { AppText, PressableCard, STATUS_TONES, StatusBadge, StepProgress } from '..';

export function InstanceProgress({ instance: { progress, status } }: { instance: WorkflowInstance }) {
  return (
    <StepProgress
      stepCount={progress.stepCount}
      filledCount={progress.stepNumber}
      tone={STATUS_TONES[status]}
    />
  );
}

interface InstanceCardProps {
  instance: WorkflowInstance;
  /** The instance is open beside the list. */
  isOpen: boolean;
  onPress: (instanceId: string) => void;
}

export const InstanceCard = memo(function InstanceCard({ instance, isOpen, onPress }: InstanceCardProps) {
  const stateText = describeInstanceState(instance);
  return (
    <PressableCard
      accessibilityLabel={[instance.title, instance.signature, instance.status, stateText].join(', ')}
      isSelected={isOpen}
      onPress={() => onPress(instance.id)}
      className="gap-2.5"
    >
      <View>
        <View className="flex-row items-start gap-3">
          <AppText variant="cardTitle" numberOfLines={3} className="flex-1">
            {instance.title}
          </AppText>
          <StatusBadge status={instance.status} />
        </View>
        <AppText variant="secondary" color="textMuted">
          {instance.signature}
        </AppText>
      </View>
      <View aria-hidden>
        <InstanceProgress instance={instance} />
      </View>
      <AppText
        variant={instance.taskId ? 'label' : 'secondary'}
        color={instance.taskId ? 'primaryText' : 'textMuted'}
      >
        {stateText}
      </AppText>
    </PressableCard>
  );
});
