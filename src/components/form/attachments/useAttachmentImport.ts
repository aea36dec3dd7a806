import { useState } from 'react';

import { useAccount } from '../../../../context/AccountContext';
import { useServices } from '../../../../context/ServicesContext';
import { buildCaptureFileName } from '../../../lib/attachmentText';
import { MAX_ATTACHMENT_COUNT } from '../../../lib/fields';
import type { VoiceRecording } from '../../../services/AudioService';
import { ATTACHMENT_LIMIT_MESSAGE, type NewAttachment } from '../../../store/work/createDrafts';
import { useFormSession } from '../FormSession';

export interface AttachmentTarget {
  /** Absent for files attached to the step. */
  fieldKey?: string;
  onAdded?: (attachmentId: string) => void;
}

/** Moves captures and picked files into the draft. Each `attach` function resolves with a failure message, if any. */
export function useAttachmentImport({ fieldKey, onAdded }: AttachmentTarget) {
  const { drafts } = useAccount();
  const { photos, documentPicker, haptics } = useServices();
  const { draftId, saveDraft } = useFormSession();
  const [isBusy, setIsBusy] = useState(false);
  const [failures, setFailures] = useState<string[]>([]);

  const getRemainingCapacity = () => MAX_ATTACHMENT_COUNT - (drafts.get(draftId)?.attachments.length ?? 0);

  async function attachFile(file: NewAttachment): Promise<string | undefined> {
    saveDraft();
    try {
      const { id } = await drafts.addAttachment(draftId, { ...file, fieldKey });
      onAdded?.(id);
      return undefined;
    } catch (error) {
      haptics.playFeedback('error');
      return error instanceof Error ? error.message : String(error);
    }
  }

  async function attachPhoto(photoUri: string): Promise<string | undefined> {
    const sourceUri = await photos.preparePhoto(photoUri).catch(() => undefined);
    if (!sourceUri) return 'The photo could not be saved. Free up some space and try again.';
    return attachFile({
      sourceUri,
      kind: 'photo',
      fileName: buildCaptureFileName('Photo', 'jpg'),
      mimeType: 'image/jpeg',
    });
  }

  function attachRecording({ uri, durationMs }: VoiceRecording): Promise<string | undefined> {
    return attachFile({
      sourceUri: uri,
      kind: 'voice',
      fileName: buildCaptureFileName('Voice note', 'm4a'),
      mimeType: 'audio/mp4',
      durationSec: Math.max(1, Math.floor(durationMs / 1000)),
    });
  }

  /** One file at a time, to bound memory. A file that fails does not stop the others. */
  async function attachPicked<Item>(
    pickedItems: Promise<Item[]>,
    attachItem: (item: Item) => Promise<string | undefined>,
  ) {
    const messages = new Set<string | undefined>();
    setIsBusy(true);
    try {
      for (const item of await pickedItems) messages.add(await attachItem(item));
    } catch {
      messages.add('The file could not be opened. Try again, or choose another.');
    }
    setFailures([...messages].filter((message) => message !== undefined));
    setIsBusy(false);
  }

  return {
    isBusy,
    failures,
    attachPhoto,
    attachRecording,
    /** Returns whether the draft is below `MAX_ATTACHMENT_COUNT`, and sets `failures` when it is not. */
    checkCapacity(): boolean {
      const hasCapacity = getRemainingCapacity() > 0;
      setFailures(hasCapacity ? [] : [ATTACHMENT_LIMIT_MESSAGE]);
      return hasCapacity;
    },
    pickPhotos: () => attachPicked(photos.pickPhotos(getRemainingCapacity()), attachPhoto),
    pickDocuments: () =>
      attachPicked(documentPicker.pickDocuments(), async ({ uri, fileName, mimeType }) => {
        const message = await attachFile({ sourceUri: uri, kind: 'document', fileName, mimeType });
        return message && `${fileName}: ${message}`;
      }),
  };
}
