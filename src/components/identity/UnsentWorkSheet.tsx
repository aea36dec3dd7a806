import { type ComponentProps, useEffect, useState } from 'react';

import { useAccountRegistry } from '../../../context/DataContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NoticeBanner } from '../NoticeBanner';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { ActionErrorBanner } from './ActionErrorBanner';

interface UnsentWorkSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  connectionId: string;
  /** Limits the count to one user. By default it covers every user of the connection. */
  userId?: string;
  /** The sentence that says what happens to the unsent work. */
  consequence: string;
  onConfirm(): Promise<unknown>;
}

function describeUnsentWork(count: number | 'unknown'): string {
  if (count === 'unknown') return 'There may be unsent work on this device.';
  return count === 1 ? '1 item hasn’t been sent.' : `${count} items haven’t been sent.`;
}

/** Confirms an action that ends a session, and warns when drafts or submissions are unsent. */
export function UnsentWorkSheet({
  connectionId,
  userId,
  consequence,
  onConfirm,
  ...sheetProps
}: UnsentWorkSheetProps) {
  const registry = useAccountRegistry();
  const { runAction, isBusy, error } = useAsyncAction();
  const [count, setCount] = useState<number | 'unknown'>();

  useEffect(() => {
    if (!sheetProps.isVisible) return;
    registry.countUnsentWork(connectionId, userId).then(setCount, () => setCount('unknown'));
    return () => setCount(undefined);
  }, [registry, connectionId, userId, sheetProps.isVisible]);

  return (
    <ConfirmSheet
      {...sheetProps}
      // Waits for the count, so that the action cannot be confirmed before its warning shows.
      isVisible={sheetProps.isVisible && count !== undefined}
      isDestructive
      isBusy={isBusy}
      onConfirm={() => runAction(onConfirm)}
    >
      {!!count && <NoticeBanner tone="warning" message={`${describeUnsentWork(count)} ${consequence}`} />}
      <ActionErrorBanner error={error} />
    </ConfirmSheet>
  );
}
