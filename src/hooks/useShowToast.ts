import { createContext, useContext } from 'react';

import type { Tone } from '../theme';

type ShowToast = (message: string, tone?: Tone) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows and announces a toast. The default tone is `success`. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost ancestor');
  return showToast;
}
