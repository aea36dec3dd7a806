import { memo } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import type { Task } from '../../api/api.types';
import { useTaskWorkState } from '../../hooks/useDrafts';
import type { TaskCheckState } from '../../hooks/useTaskSelection';
import { formatLocaleNumber } from '../../lib/fields';
import type { TaskWorkState } from '../../store/work/workSelectors';
import type { Tone } from '../../theme';
import { AppIcon, getWorkflowIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PressableCard, RowDivider } from '../SurfaceCard';
import { ToneBadge } from '../ToneBadge';

interface TaskBadge {
  label: string;
  tone: Tone;
}

const WORK_STATE_BADGES: Record<TaskWorkState, TaskBadge | undefined> = {
  none: undefined,
  draft: { label: 'Draft saved', tone: 'primary' },
  queued: { label: 'Queued', tone: 'warning' },
  failed: { label: 'Not sent', tone: 'danger' },
};

function getAssignmentBadge({ claimedBy, onBehalfOf }: Task, userId: string): TaskBadge | undefined {
  if (claimedBy) {
    return {
      label: `Claimed by ${claimedBy.id === userId ? 'you' : claimedBy.displayName}`,
      tone: 'neutral',
    };
  }
  return onBehalfOf && { label: `For ${onBehalfOf.displayName}`, tone: 'neutral' };
}

interface TaskCardProps {
  task: Task;
  dueText: string;
  isOverdue: boolean;
  /** The task's form is open beside the list. */
  isOpen: boolean;
  /** Defined while the user is selecting several tasks. */
  checkState?: TaskCheckState;
  onPress: (taskId: string) => void;
  onLongPress: (taskId: string) => void;
}

export const TaskCard = memo(function TaskCard({
  task,
  dueText,
  isOverdue,
  isOpen,
  checkState,
  onPress,
  onLongPress,
}: TaskCardProps) {
  const { userId } = useAccount();
  const workState = useTaskWorkState(task.id);
  const overdueBadge: TaskBadge | undefined = isOverdue ? { label: 'Overdue', tone: 'danger' } : undefined;
  const badges = [WORK_STATE_BADGES[workState], getAssignmentBadge(task, userId), overdueBadge].filter(
    (badge) => !!badge,
  );
  const stepText = `${task.workflowName} · ${task.stepName}`;
  const amountText = task.amount && formatLocaleNumber(task.amount.value, task.amount);
  const isChecked = checkState === 'checked';

  return (
    <PressableCard
      role={checkState ? 'checkbox' : 'button'}
      aria-checked={checkState && isChecked}
      accessibilityLabel={[task.title, stepText, dueText, amountText, ...badges.map(({ label }) => label)]
        .filter(Boolean)
        .join(', ')}
      disabled={checkState === 'unavailable'}
      isSelected={checkState ? isChecked : isOpen}
      onPress={() => onPress(task.id)}
      onLongPress={() => onLongPress(task.id)}
      className={checkState === 'unavailable' ? 'opacity-40' : ''}
    >
      <View className="flex-row items-center gap-3">
        {checkState ? (
          <View className="h-10 w-10 items-center justify-center">
            <AppIcon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isChecked ? 'primaryText' : 'textMuted'}
            />
          </View>
        ) : (
          <IconTile icon={getWorkflowIcon(task.icon)} />
        )}
        <View className="flex-1">
          <AppText variant="cardTitle" numberOfLines={3}>
            {task.title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            {stepText}
          </AppText>
        </View>
      </View>
      <RowDivider className="mb-2.5 mt-3" />
      <View className="-mb-1 min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className="max-w-full grow flex-row items-center gap-1.5">
          <AppIcon name="time-outline" size={15} color="textMuted" />
          <AppText variant="secondary" color="textMuted" className="shrink">
            {dueText}
          </AppText>
        </View>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          {amountText && badges.length < 2 && (
            <AppText variant="label" weight="bold">
              {amountText}
            </AppText>
          )}
          {badges.map((badge) => (
            <ToneBadge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
    </PressableCard>
  );
});
