import { useEffect } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useShowToast } from './useShowToast';

/** A `useAsyncAction` whose failure is a toast, for a control with no room for an error. */
export function useToastedAction() {
  const showToast = useShowToast();
  const { runAction, isBusy, error } = useAsyncAction();
  useEffect(() => {
    if (error) showToast(error.message, 'danger');
  }, [error, showToast]);
  return { runAction, isBusy };
}
