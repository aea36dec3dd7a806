import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { type ApiError, toApiError } from '../api/ApiError';

export interface Revalidation {
  /** The error of the latest load of this key. */
  error?: ApiError;
  /** True only during a `refresh` call, so that automatic loads show no spinner. */
  isRefreshing: boolean;
  /** Loads again. It never rejects. */
  refresh(): Promise<void>;
}

/** Runs `load` on mount, when `key` changes and when the account's cache invalidates `key`. */
export function useRevalidation(key: string, load: () => Promise<void>): Revalidation {
  const { cache } = useAccount();
  const [failure, setFailure] = useState<{ key: string; error: ApiError }>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestLoad = useRef(load);
  const latestRunNumber = useRef(0);

  useEffect(() => {
    latestLoad.current = load;
  });

  const runLoad = useCallback(async () => {
    latestRunNumber.current += 1;
    const runNumber = latestRunNumber.current;
    const outcome = await latestLoad.current().then(
      () => undefined,
      (error: unknown) => ({ key, error: toApiError(error) }),
    );
    if (runNumber === latestRunNumber.current) setFailure(outcome);
  }, [key]);

  useEffect(() => {
    void runLoad();
    return cache.onInvalidate(key, () => void runLoad());
  }, [cache, key, runLoad]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await runLoad();
    setIsRefreshing(false);
  }, [runLoad]);

  return { error: failure?.key === key ? failure.error : undefined, isRefreshing, refresh };
}
