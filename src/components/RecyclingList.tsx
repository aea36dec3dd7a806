import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ComponentPropsWithRef, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/**
 * A layout event can arrive after its row was removed. FlashList's handler holds the row's index and
 * throws if that is out of bounds, so the event goes to the current handler of a mounted cell only.
 */
function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  const handleLayout = useCallback((event: LayoutChangeEvent) => currentHandler.current?.(event), []);

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose data may shrink at any time. */
export function RecyclingList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
