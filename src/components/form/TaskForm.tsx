import { useState } from 'react';

import { useAccount, useAccountSelector } from '../../../context/AccountContext';
import type { ApiError } from '../../api/ApiError';
import type { TaskDetail } from '../../api/api.types';
import { useTask } from '../../hooks/useTasks';
import { createId } from '../../lib/createId';
import { describeClaimConflict } from '../../lib/taskClaims';
import { findTaskDraft } from '../../store/work/workSelectors';
import { ScreenFrame, StackHeader } from '..';
import { TaskMenu } from '../collaboration/TaskMenu';
import { OfflineBanner } from '../sync/SyncBanners';
import { DraftStatus } from './DraftControls';
import { FormEditor } from './FormEditor';
import { FormPlaceholder } from './FormPlaceholder';
import { TaskSummary } from './TaskSummary';

const UNAVAILABLE = {
  title: 'Task no longer available',
  message: 'It has been completed or has moved to someone else.',
};

function findBlockingMessage(task: TaskDetail, userId: string, error?: ApiError): string | undefined {
  if (error?.kind === 'refused') return error.code === 'task_closed' ? error.message : UNAVAILABLE.title;
  return describeClaimConflict(task, userId);
}

/** The id of the task's draft, wherever it was created. It outlives the draft, whose submission names it. */
function useTaskDraftId(taskId: string): string {
  const storedId = useAccountSelector(({ work }) => findTaskDraft(work, taskId)?.id);
  const [draftId, setDraftId] = useState(() => storedId ?? createId());
  if (storedId && storedId !== draftId) setDraftId(storedId);
  return draftId;
}

interface TaskFormProps {
  taskId: string;
  /** The task needs nothing more from the user. */
  onDone: () => void;
  /** Omitted in a detail pane. */
  onBack?: () => void;
}

/** A task's form, as a screen or a detail pane. Give it the task id as its key. */
export function TaskForm({ taskId, onDone, onBack }: TaskFormProps) {
  const { userId } = useAccount();
  const { data: task, error, refresh, updatedAt } = useTask(taskId);
  const draftId = useTaskDraftId(taskId);

  return (
    <ScreenFrame>
      <StackHeader
        title={task?.stepName ?? 'Task'}
        subtitle={task?.signature}
        onBack={onBack}
        actions={
          <>
            <DraftStatus draftId={draftId} />
            {task && error?.kind !== 'refused' && <TaskMenu task={task} onDelegated={onDone} />}
          </>
        }
      />
      {task ? (
        <FormEditor
          key={draftId}
          subject={{
            draftId,
            taskId,
            definitionId: task.definitionId,
            workflowName: task.workflowName,
            instance: { signature: task.signature, title: task.title },
            form: task.form,
            storedValues: task.values,
            storedAttachments: task.attachments,
            people: task.people,
          }}
          blockingMessage={findBlockingMessage(task, userId, error)}
          onDone={onDone}
        >
          <OfflineBanner updatedAt={updatedAt} />
          <TaskSummary task={task} userId={userId} />
        </FormEditor>
      ) : (
        <FormPlaceholder
          error={error}
          unavailable={UNAVAILABLE}
          draftId={draftId}
          onRetry={refresh}
          onLeave={onBack ?? onDone}
        />
      )}
    </ScreenFrame>
  );
}
