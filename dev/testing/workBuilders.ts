import type { NotificationItem, TaskDetail } from '../../src/api/api.types';
import { createId } from '../../src/lib/createId';
import type { Account } from '../../src/store/account/openAccount';
import type { DraftContent } from '../../src/store/work/work.types';
import { encodeDataUri } from '../fakes/createFakeFiles';

export const RECEIPT = { instanceId: 'instance-1', signature: 'AI/2027/0001', status: 'Active' } as const;

export function buildTaskDetail(id: string, overrides: Partial<TaskDetail> = {}): TaskDetail {
  return {
    id,
    instanceId: `instance-${id}`,
    definitionId: 'asset-inspection',
    signature: `AI/2027/${id}`,
    title: `Task ${id}`,
    workflowName: 'Asset inspection',
    stepId: 'inspect',
    stepName: 'Inspect',
    isOverdue: false,
    receivedAt: '2027-01-10T08:00:00Z',
    startedAt: '2027-01-10T08:00:00Z',
    initiatorName: 'Tomas Lind',
    form: { fields: [], paths: [] },
    values: {},
    attachments: [],
    people: [],
    progress: { stepNumber: 2, stepCount: 3 },
    actions: { canClaim: false, canRelease: false, canDelegate: false },
    ...overrides,
  };
}

export function buildTaskPage(items: TaskDetail[], nextCursor: string | null = null) {
  return { items, nextCursor, totalCount: items.length, overdueCount: 0, dueTodayCount: 0 };
}

export function buildNotification(id: string, overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id,
    kind: 'taskAssigned',
    title: `Forklift ${id}`,
    body: 'Asset inspection · Inspect',
    instanceId: `instance-${id}`,
    taskId: `task-${id}`,
    createdAt: '2027-01-10T08:00:00Z',
    isRead: false,
    ...overrides,
  };
}

/** Saves a start draft and returns its id. */
export function saveTestDraft(account: Account, overrides: Partial<DraftContent> = {}): string {
  const content: DraftContent = {
    id: createId(),
    definitionId: 'asset-inspection',
    title: 'Forklift AS-004512',
    workflowName: 'Asset inspection',
    values: { condition: 'dented' },
    ...overrides,
  };
  account.drafts.save(content);
  return content.id;
}

export function attachTestPhoto(account: Account, draftId: string, fieldKey?: string) {
  const sourceUri = encodeDataUri(new Uint8Array([1, 2, 3]), 'image/jpeg');
  return account.drafts.addAttachment(draftId, {
    sourceUri,
    kind: 'photo',
    fileName: 'dent.jpg',
    mimeType: 'image/jpeg',
    fieldKey,
  });
}

export function submitTestDraft(account: Account, draftId: string, reauthToken?: string) {
  return account.outbox.submit({
    id: account.outbox.getSubmissionId(draftId),
    draftId,
    pathId: 'submit',
    pathName: 'Submit inspection',
    reauthToken,
  });
}
