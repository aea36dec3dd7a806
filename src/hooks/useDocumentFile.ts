import { useEffect, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { type ApiError, toApiError } from '../api/ApiError';
import type { StoredFile } from '../services/FileService';
import { type DocumentReference, loadDocument } from '../store/cache/documentCache';
import { useHasNetwork } from './useIsOffline';

interface DocumentFileState {
  file?: StoredFile;
  error?: ApiError;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
}

/** Loads an attachment through the document cache, and again when the network returns. */
export function useDocumentFile({ attachmentId, fileName }: Omit<DocumentReference, 'mimeType'>) {
  const account = useAccount();
  const { files } = useServices();
  const hasNetwork = useHasNetwork();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState<DocumentFileState>({ progress: 0 });

  useEffect(() => {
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
  }, [account, files, attachmentId, fileName, hasNetwork, attemptNumber]);

  function retryDownload() {
    setState({ progress: 0 });
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...state, retryDownload };
}
