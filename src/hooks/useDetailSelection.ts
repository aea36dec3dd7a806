import { useCallback, useState } from 'react';

import { useIsTabletWidth } from './useIsTabletWidth';

/**
 * The selection of a ListDetailLayout. `openDetail` selects the item at tablet width, and
 * otherwise calls `pushScreen`. It is stable while `pushScreen` is.
 */
export function useDetailSelection(pushScreen: (id: string) => void) {
  const isSplit = useIsTabletWidth();
  const [selectedId, setSelectedId] = useState<string>();
  const closeDetail = useCallback(() => setSelectedId(undefined), []);
  return { isSplit, selectedId, openDetail: isSplit ? setSelectedId : pushScreen, closeDetail };
}
