import { createId } from '../../lib/createId';
import { MAX_ATTACHMENT_COUNT } from '../../lib/fields';
import { getFileExtension } from '../../lib/fileNames';
import type { FileService } from '../../services/FileService';
import { SHARED_COPY_DIRECTORY } from '../../services/SharingService';
import type { AccountStore } from '../account/createAccountStore';
import type { Draft, DraftAttachment, DraftContent } from './work.types';
import { findDraftSubmission, findTaskDraft, isDraftLocked } from './workSelectors';
import { workActions } from './workSlice';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const ATTACHMENT_LIMIT_MESSAGE = `A form can have at most ${MAX_ATTACHMENT_COUNT} attachments.`;

export type NewAttachment = Omit<DraftAttachment, 'id' | 'path' | 'sizeBytes' | 'uploadState'> & {
  /** A capture or picked copy, which is moved into the account's directory. */
  sourceUri: string;
};

export interface Drafts {
  get(draftId: string): Draft | undefined;
  findByTask(taskId: string): Draft | undefined;
  /** Creates or updates a draft, which reaches storage within a second. A locked draft is left as it is. */
  save(content: DraftContent): void;
  flush(): Promise<void>;
  /** Rejects with an error whose message is for the user. */
  addAttachment(draftId: string, attachment: NewAttachment): Promise<DraftAttachment>;
  removeAttachment(draftId: string, attachmentId: string): Promise<void>;
  /** Deletes a draft with its files and its outbox item, unless that item is being sent. */
  discard(draftId: string): Promise<void>;
  /** Deletes the files of `attachments` once storage no longer refers to them. */
  releaseFiles(attachments: readonly DraftAttachment[]): Promise<void>;
  /** Deletes the files that an interrupted operation left without a draft. */
  deleteUnreferencedFiles(): Promise<void>;
}

interface DraftsOptions {
  store: AccountStore;
  files: FileService;
  directory: string;
  flush(): Promise<void>;
  isStorageCurrent(): boolean;
}

function hasSameInput(draft: Draft, { values, comment = draft.comment }: DraftContent): boolean {
  return comment === draft.comment && JSON.stringify(values) === JSON.stringify(draft.values);
}

export function createDrafts({ store, files, directory, flush, isStorageCurrent }: DraftsOptions): Drafts {
  const getWork = () => store.getState().work;
  const get = (draftId: string) => getWork().drafts[draftId];

  /** A file that cannot be deleted now is found again by `deleteUnreferencedFiles`. */
  async function deleteFiles(paths: string[]): Promise<void> {
    await Promise.allSettled([
      ...paths.map((path) => files.deleteFile(path)),
      files.deleteDirectory(`${directory}/${SHARED_COPY_DIRECTORY}`),
    ]);
  }

  async function releaseFiles(attachments: readonly DraftAttachment[]): Promise<void> {
    await flush();
    if (isStorageCurrent()) await deleteFiles(attachments.map(({ path }) => path));
  }

  function validateNewAttachment(draftId: string, sizeBytes: number): string | undefined {
    const draft = get(draftId);
    if (!draft || isDraftLocked(getWork(), draftId)) return 'This form can no longer be changed.';
    if (sizeBytes === 0) return 'This file is empty.';
    if (sizeBytes > MAX_ATTACHMENT_BYTES) return 'This file is larger than the 20 MB limit.';
    if (draft.attachments.length >= MAX_ATTACHMENT_COUNT) return ATTACHMENT_LIMIT_MESSAGE;
    return undefined;
  }

  return {
    get,
    flush,
    releaseFiles,
    findByTask: (taskId) => findTaskDraft(getWork(), taskId),
    save(content) {
      const draft = get(content.id);
      if (draft?.title === content.title && hasSameInput(draft, content)) return;
      // The store freezes what it holds, and the form keeps changing its own objects.
      const values: Draft['values'] = JSON.parse(JSON.stringify(content.values));
      store.dispatch(workActions.draftSaved({ ...content, values, updatedAt: new Date().toISOString() }));
    },
    async addAttachment(draftId, { sourceUri, ...details }) {
      const id = createId();
      const path = `${directory}/${id}${getFileExtension(details.fileName)}`;
      const { sizeBytes } = await files.importFile(sourceUri, path).catch((cause: unknown) => {
        throw new Error('The file could not be saved. Free up some space and try again.', { cause });
      });
      const errorMessage = validateNewAttachment(draftId, sizeBytes);
      if (errorMessage) {
        await deleteFiles([path]);
        throw new Error(errorMessage);
      }
      const attachment: DraftAttachment = { ...details, id, path, sizeBytes, uploadState: 'Local' };
      store.dispatch(workActions.attachmentAdded({ draftId, attachment }));
      await flush();
      return attachment;
    },
    async removeAttachment(draftId, attachmentId) {
      if (isDraftLocked(getWork(), draftId)) return;
      const removed = get(draftId)?.attachments.filter(({ id }) => id === attachmentId) ?? [];
      store.dispatch(workActions.attachmentRemoved({ draftId, attachmentId }));
      await releaseFiles(removed);
    },
    async discard(draftId) {
      const draft = get(draftId);
      if (!draft || findDraftSubmission(getWork(), draftId)?.state === 'Sending') return;
      store.dispatch(workActions.draftDiscarded(draftId));
      await releaseFiles(draft.attachments);
    },
    async deleteUnreferencedFiles() {
      if (!isStorageCurrent()) return;
      const storedFiles = await files.listFiles(directory).catch(() => []);
      const attachments = Object.values(getWork().drafts).flatMap((draft) => draft.attachments);
      const referencedPaths = new Set(attachments.map(({ path }) => path));
      await deleteFiles(storedFiles.map(({ path }) => path).filter((path) => !referencedPaths.has(path)));
    },
  };
}
