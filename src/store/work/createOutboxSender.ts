import { type ApiError, toApiError } from '../../api/ApiError';
import { createComment } from '../../api/instances/instances.api';
import { getSubmissionRetryDelayMs, MAX_SUBMISSION_RETRY_DELAY_MS } from '../../lib/backoff';
import { createId } from '../../lib/createId';
import type { Drafts } from './createDrafts';
import { type SendContext, sendSubmission } from './sendSubmission';
import type { OutboxItem } from './work.types';
import { listOutboxItems } from './workSelectors';
import { workActions } from './workSlice';

export interface OutboxSenderOptions extends SendContext {
  drafts: Drafts;
  isConnected(): boolean;
  onSent(item: OutboxItem): void;
  onFailed(item: OutboxItem, error: ApiError): void;
}

export interface OutboxSender {
  /** Reauthentication tokens by item id. They are never persisted. */
  reauthTokens: Map<string, string>;
  /** Sends the items whose backoff has elapsed, and resolves when none is left. */
  sendDue(): Promise<void>;
  /** Sends every queued item without waiting for its backoff. */
  sendNow(): Promise<void>;
  stop(): void;
}

/** Returns the changes to `item` after an attempt ended in `error`. */
function getFailureChanges(item: OutboxItem, error: ApiError, usesAttempt: boolean) {
  const { message, code, fieldErrors } = error;
  const failure = { message, code, fieldErrors, isRefusal: error.kind === 'refused' };
  if (failure.isRefusal) return { state: 'Failed', failure, nextAttemptAt: undefined } as const;
  if (!usesAttempt) return { state: 'Queued', failure } as const;

  const attempts = item.attempts + 1;
  const delayMs = getSubmissionRetryDelayMs(attempts);
  return delayMs === undefined
    ? ({ state: 'Failed', failure, attempts, nextAttemptAt: undefined } as const)
    : ({ state: 'Queued', failure, attempts, nextAttemptAt: Date.now() + delayMs } as const);
}

/** Sends the outbox one item at a time, oldest first. An item in backoff does not block the others. */
export function createOutboxSender(options: OutboxSenderOptions): OutboxSender {
  const { store, client, drafts, isConnected, onSent, onFailed } = options;
  const reauthTokens = new Map<string, string>();
  const expeditedIds = new Set<string>();
  let activeRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isUnauthorized = false;

  const listQueuedItems = () =>
    listOutboxItems(store.getState().work).filter(({ state }) => state === 'Queued');
  const canSend = () => !isStopped && !isUnauthorized && isConnected();

  function getWaitMs({ nextAttemptAt = 0 }: OutboxItem): number {
    const waitMs = nextAttemptAt - Date.now();
    // A longer wait means that the device clock has been moved back.
    return waitMs > MAX_SUBMISSION_RETRY_DELAY_MS ? 0 : Math.max(waitMs, 0);
  }

  function findNextItem(): OutboxItem | undefined {
    if (!canSend()) return undefined;
    return listQueuedItems().find((item) => expeditedIds.has(item.id) || getWaitMs(item) === 0);
  }

  async function deliverItem(item: OutboxItem): Promise<void> {
    const { id } = item;
    if (item.kind === 'comment') {
      await createComment(client, item.instanceId, { id, text: item.text });
      store.dispatch(workActions.itemSent({ id, sentAt: Date.now() }));
      return drafts.flush();
    }
    const receipt = await sendSubmission(options, item, reauthTokens.get(id));
    if (isStopped) return;
    const attachments = drafts.get(item.draftId)?.attachments ?? [];
    reauthTokens.delete(id);
    store.dispatch(workActions.itemSent({ id, sentAt: Date.now(), receipt, taskId: item.taskId }));
    await drafts.releaseFiles(attachments);
  }

  async function attemptItem(item: OutboxItem): Promise<void> {
    const wasDue = getWaitMs(item) === 0;
    expeditedIds.delete(item.id);
    store.dispatch(workActions.itemUpdated({ id: item.id, changes: { state: 'Sending' } }));
    await drafts.flush();
    try {
      await deliverItem(item);
      onSent(item);
    } catch (cause) {
      const error = toApiError(cause);
      isUnauthorized = error.kind === 'unauthorized';
      // Only scheduled attempts count, so opening the app repeatedly does not exhaust the retries.
      const changes = getFailureChanges(item, error, wasDue && canSend());
      store.dispatch(workActions.itemUpdated({ id: item.id, changes }));
      // A 4xx response without a code comes from a proxy, and an earlier attempt may have been applied.
      if (item.kind === 'submission' && error.kind === 'refused' && error.code) {
        store.dispatch(
          workActions.submissionIdRotated({ draftId: item.draftId, nextSubmissionId: createId() }),
        );
      }
      await drafts.flush();
      onFailed(item, error);
    }
  }

  async function runQueue(): Promise<void> {
    clearTimeout(timer);
    for (let item = findNextItem(); item; item = findNextItem()) await attemptItem(item);
    activeRun = undefined;

    const waitTimesMs = canSend() ? listQueuedItems().map(getWaitMs) : [];
    if (waitTimesMs.length > 0) timer = setTimeout(sendDue, Math.min(...waitTimesMs));
  }

  function sendDue(): Promise<void> {
    activeRun ??= Promise.resolve().then(runQueue);
    return activeRun;
  }

  return {
    reauthTokens,
    sendDue,
    sendNow() {
      isUnauthorized = false;
      listQueuedItems().forEach(({ id }) => expeditedIds.add(id));
      return sendDue();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
