import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useReducer,
  type PropsWithChildren,
} from 'react';

interface StackState {
  /** The sheets whose `isVisible` is true, oldest first. */
  requestedIds: string[];
  /** The sheet that owns the native modal, until its closing animation ends. */
  presentedId?: string;
  /** The presented sheet's modal has unmounted, and iOS may still be dismissing it. */
  isDismissing?: boolean;
}

type StackAction = { type: 'request' | 'withdraw' | 'release'; id: string } | { type: 'finishDismissal' };

const NATIVE_DISMISSAL_MS = 80;

function applyAction(state: StackState, action: StackAction): StackState {
  switch (action.type) {
    case 'request':
      return { ...state, requestedIds: [...state.requestedIds, action.id] };
    case 'withdraw':
      return { ...state, requestedIds: state.requestedIds.filter((id) => id !== action.id) };
    case 'release':
      return state.presentedId === action.id
        ? { requestedIds: state.requestedIds, isDismissing: true }
        : state;
    case 'finishDismissal':
      return { ...state, isDismissing: false };
  }
}

function reduceStack(previousState: StackState, action: StackAction): StackState {
  const state = applyAction(previousState, action);
  const isBusy = state.presentedId !== undefined || state.isDismissing;
  return isBusy ? state : { ...state, presentedId: state.requestedIds.at(-1) };
}

const StackStateContext = createContext<StackState>({ requestedIds: [] });
const StackDispatchContext = createContext<((action: StackAction) => void) | null>(null);

/** While true, the sheets below it unmount their modals at once. The app lock sets it. */
export const SheetsHiddenContext = createContext(false);

/**
 * Presents one sheet at a time, because iOS ignores a modal presented beside another.
 * The newest request wins, and the sheet it replaced returns when it closes.
 */
export function SheetStack({ children }: PropsWithChildren) {
  const [state, dispatch] = useReducer(reduceStack, { requestedIds: [] });

  useEffect(() => {
    if (!state.isDismissing) return;
    const timer = setTimeout(() => dispatch({ type: 'finishDismissal' }), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [state.isDismissing]);

  return (
    <StackDispatchContext value={dispatch}>
      <StackStateContext value={state}>{children}</StackStateContext>
    </StackDispatchContext>
  );
}

export function useSheetPresentation(isVisible: boolean) {
  const id = useId();
  const { requestedIds, presentedId } = useContext(StackStateContext);
  const dispatch = useContext(StackDispatchContext);
  const isHidden = useContext(SheetsHiddenContext);
  if (!dispatch) throw new Error('useSheetPresentation requires a SheetStack ancestor');

  const release = useCallback(() => dispatch({ type: 'release', id }), [dispatch, id]);

  useEffect(() => {
    if (!isVisible || isHidden) return;
    dispatch({ type: 'request', id });
    return () => dispatch({ type: 'withdraw', id });
  }, [dispatch, id, isVisible, isHidden]);

  // A hidden or unmounted sheet has no closing animation to wait for.
  useEffect(() => (isHidden ? undefined : release), [isHidden, release]);

  return {
    isMounted: presentedId === id && !isHidden,
    isOnTop: requestedIds.at(-1) === id,
    release,
  };
}
