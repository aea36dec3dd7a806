import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { ApiError } from '../api/ApiError';
import { DisplayableError } from '../lib/DisplayableError';

/** Runs one user action at a time, and turns its failure into text for the screen. */
export function useAsyncAction() {
  const { crashReports } = useServices();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<DisplayableError>();

  function toDisplayableError(cause: unknown): DisplayableError {
    if (cause instanceof DisplayableError) return cause;
    if (cause instanceof ApiError) return new DisplayableError(cause.message);
    crashReports.reportError(cause);
    return new DisplayableError('Something went wrong. Please try again.');
  }

  async function runAction(action: () => Promise<unknown>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (cause) {
      setError(toDisplayableError(cause));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, error, clearError: () => setError(undefined) };
}
