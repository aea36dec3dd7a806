import { useEffect, useState } from 'react';

import { useAccount, useAccountSelector } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { type ApiError, toApiError } from '../api/ApiError';
import type { StoredFile } from '../services/FileService';
import { type DocumentReference, loadDocument } from '../store/cache/documentCache';
import { findDraftAttachment } from '../store/work/workSelectors';
import { useHasNetwork } from './useIsOffline';

interface DocumentFileState {
  file?: StoredFile;
  error?: ApiError;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
}

/** Returns a draft's own file, or loads the attachment through the cache, again when the network returns. */
export function useDocumentFile({ attachmentId, fileName }: Omit<DocumentReference, 'mimeType'>) {
  const account = useAccount();
  const { files } = useServices();
  const hasNetwork = useHasNetwork();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState<DocumentFileState>({ progress: 0 });
  const draftFile = useAccountSelector(({ work }) => findDraftAttachment(work, attachmentId));
  const isInDraft = draftFile !== undefined;

  useEffect(() => {
    if (isInDraft) return;
    const controller = new AbortController();
    const updateState = (nextState: DocumentFileState) => {
      if (!controller.signal.aborted) setState(nextState);
    };
    loadDocument(
      { account, files },
      { attachmentId, fileName },
      { signal: controller.signal, onProgress: (progress) => updateState({ progress }) },
    ).then(
      (file) => updateState({ file, progress: 1 }),
      (error: unknown) => updateState({ error: toApiError(error), progress: 0 }),
    );
    return () => controller.abort();
  }, [account, files, attachmentId, fileName, isInDraft, hasNetwork, attemptNumber]);

  function retryDownload() {
    setState({ progress: 0 });
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...state, file: draftFile ?? state.file, retryDownload };
}
