import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after the cell was unmounted or recycled. FlashList throws
 * on such an event if the list has become shorter than the cell's former index.
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (mountedIndexRef.current === index) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList that can shrink at any time, as it does under a search or a remote delete. */
export function VirtualList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
