import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { StepEntry, TaskDetail } from '../../api/api.types';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDayAndMonth, formatDueDate, formatTimestamp } from '../../lib/dates';
import {
  AppButton,
  AppText,
  InitialsAvatar,
  NoticeBanner,
  StatusBadge,
  StepProgress,
  SurfaceCard,
  ToneBadge,
} from '..';
import { ApprovalRows } from '../values/ApprovalRows';

function describeAssignment(
  { groupName, claimedBy, onBehalfOf }: TaskDetail,
  userId: string,
): string | undefined {
  if (onBehalfOf) return `You are standing in for ${onBehalfOf.displayName}.`;
  if (claimedBy?.id === userId) return 'You have claimed this task.';
  if (!claimedBy && groupName) return `Open to everyone in ${groupName}. The first to answer decides.`;
  return undefined;
}

function EntryComment({ entry }: { entry: StepEntry }) {
  return (
    <SurfaceCard className="gap-2">
      <View>
        <AppText variant="label">{`${entry.actorName} · ${entry.pathName}`}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatTimestamp(entry.at)}
        </AppText>
      </View>
      <View className="rounded-control bg-surface-muted px-3.5 py-3">
        <AppText selectable>{entry.comment}</AppText>
      </View>
    </SurfaceCard>
  );
}

/** What the task is about, how far the request has come, and what led to it. */
export function TaskSummary({ task, userId }: { task: TaskDetail; userId: string }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const assignment = describeAssignment(task, userId);
  return (
    <>
      <SurfaceCard>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <AppText role="heading" aria-level={2} variant="heading" className="max-w-full">
            {task.title}
          </AppText>
          {task.isOverdue && <StatusBadge status="Overdue" />}
          {!task.isOverdue && task.dueAt && <ToneBadge tone="neutral" label={formatDueDate(task.dueAt)} />}
        </View>
        <View className="my-1.5 flex-row items-center gap-2.5">
          {!isLargeText && <InitialsAvatar name={task.initiatorName} size="small" tone="success" />}
          <AppText variant="secondary" color="textMuted" className="flex-1">
            {`Started by ${task.initiatorName} · ${formatDayAndMonth(task.startedAt)}`}
          </AppText>
          <AppButton
            label="History"
            variant="plain"
            size="compact"
            onPress={() => navigation.navigate('InstanceDetail', { instanceId: task.instanceId })}
            className="-mr-2"
          />
        </View>
        <StepProgress stepCount={task.progress.stepCount} filledCount={task.progress.stepNumber} />
      </SurfaceCard>
      {assignment && <NoticeBanner tone="neutral" icon="people-outline" message={assignment} />}
      {!!task.lastEntry?.comment && <EntryComment entry={task.lastEntry} />}
      <ApprovalRows approvals={task.approvals} />
    </>
  );
}
