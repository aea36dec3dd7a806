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
}

interface StackAction {
  type: 'request' | 'withdraw' | 'release';
  id: string;
}

function reduceStack(state: StackState, { type, id }: StackAction): StackState {
  let { requestedIds, presentedId } = state;
  if (type === 'request') requestedIds = [...requestedIds, id];
  if (type === 'withdraw') requestedIds = requestedIds.filter((otherId) => otherId !== id);
  if (type === 'release' && presentedId === id) presentedId = undefined;
  return { requestedIds, presentedId: presentedId ?? requestedIds.at(-1) };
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
  if (!dispatch) throw new Error('ModalSheet requires a SheetStack ancestor');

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
