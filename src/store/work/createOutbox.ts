import type { FieldValues } from '../../api/api.types';
import { createId } from '../../lib/createId';
import { createOutboxSender, type OutboxSenderOptions } from './createOutboxSender';
import type { OutboxItem, PendingComment, PendingSubmission } from './work.types';
import { findDraftSubmission, isDraftLocked } from './workSelectors';
import { workActions } from './workSlice';

/** How long a caller waits for the first attempt before the item is reported as still pending. */
const FIRST_ATTEMPT_TIMEOUT_MS = 8000;

export interface SubmissionRequest {
  /** The idempotency key, which `reauthToken` names. */
  id: string;
  draftId: string;
  pathId: string;
  pathName: string;
  /** The values to send. Defaults to the draft's. */
  values?: FieldValues;
  reauthToken?: string;
}

/**
 * `submit`, `submitComment` and `retry` resolve with the item after its first attempt, at once
 * when offline, or after 8 seconds.
 */
export interface Outbox {
  /**
   * Returns the idempotency key for a draft, saved or not. It depends only on the stored draft, so a
   * draft that outlives its sent submission, as on a full disk, cannot be applied a second time.
   */
  getSubmissionId(draftId: string): string;
  /** Queues a saved draft. If its outcome is still unknown, returns the item that holds it. */
  submit(request: SubmissionRequest): Promise<PendingSubmission>;
  submitComment(comment: Pick<PendingComment, 'instanceId' | 'title' | 'text'>): Promise<PendingComment>;
  /** Sends an item again under the same id, with a full set of retries. */
  retry(id: string, reauthToken?: string): Promise<OutboxItem | undefined>;
  /** Deletes an item that is not being sent, with its draft and files. */
  discard(id: string): Promise<void>;
  /** Sends every queued item without waiting for its backoff. */
  sendNow(): Promise<void>;
  stop(): void;
}

export function createOutbox(options: OutboxSenderOptions): Outbox {
  const { store, drafts } = options;
  const sender = createOutboxSender(options);
  const getWork = () => store.getState().work;

  function waitForFirstAttempt(id: string, run: Promise<void>): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, FIRST_ATTEMPT_TIMEOUT_MS);
      const unsubscribe = store.subscribe(() => {
        const item = getWork().outbox[id];
        if (!item || item.state === 'Done' || (item.state !== 'Sending' && item.failure)) stopWaiting();
      });
      function stopWaiting() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
      void run.then(stopWaiting);
    });
  }

  async function enqueue<Item extends OutboxItem>(item: Item, reauthToken?: string): Promise<Item> {
    if (reauthToken) sender.reauthTokens.set(item.id, reauthToken);
    store.dispatch(workActions.itemQueued(item));
    await Promise.all([drafts.flush(), waitForFirstAttempt(item.id, sender.sendDue())]);
    return (getWork().outbox[item.id] as Item | undefined) ?? item;
  }

  const createQueueFields = () => ({ state: 'Queued', attempts: 0, createdAt: Date.now() }) as const;

  return {
    sendNow: sender.sendNow,
    stop: sender.stop,
    getSubmissionId: (draftId) => drafts.get(draftId)?.nextSubmissionId ?? draftId,
    async submit({ reauthToken, values, ...request }) {
      const existing = findDraftSubmission(getWork(), request.draftId);
      if (existing && isDraftLocked(getWork(), request.draftId)) return existing;
      const draft = drafts.get(request.draftId);
      if (!draft) throw new Error(`Draft "${request.draftId}" must be saved before it is submitted`);

      const submission: PendingSubmission = {
        ...request,
        ...createQueueFields(),
        kind: 'submission',
        title: draft.title,
        taskId: draft.taskId,
        values: JSON.parse(JSON.stringify(values ?? draft.values)),
      };
      return enqueue(submission, reauthToken);
    },
    submitComment: (comment) =>
      enqueue<PendingComment>({ ...comment, ...createQueueFields(), kind: 'comment', id: createId() }),
    async retry(id, reauthToken) {
      const item = getWork().outbox[id];
      if (!item || item.state === 'Sending' || item.state === 'Done') return item;
      const reset = { state: 'Queued', attempts: 0, failure: undefined, nextAttemptAt: undefined } as const;
      return enqueue({ ...item, ...reset }, reauthToken);
    },
    async discard(id) {
      const item = getWork().outbox[id];
      if (!item || item.state === 'Sending') return;
      store.dispatch(workActions.itemRemoved(id));
      if (item.kind === 'submission') await drafts.discard(item.draftId);
      await drafts.flush();
    },
  };
}
