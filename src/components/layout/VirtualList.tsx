import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

export const ROW_ANIMATION_DURATION_MS = 200;

const ENTERING_ANIMATION = FadeIn.duration(ROW_ANIMATION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(ROW_ANIMATION_DURATION_MS);
const LAYOUT_TRANSITION = LinearTransition.duration(ROW_ANIMATION_DURATION_MS);

const IsAnimatingContext = createContext(false);

/**
 * Drops a layout event that arrives after the cell was unmounted or recycled. FlashList throws
 * on such an event if the list has become shorter than the cell's former index.
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const isAnimating = use(IsAnimatingContext);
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

  return (
    <Animated.View
      {...viewProps}
      entering={isAnimating ? ENTERING_ANIMATION : undefined}
      layout={isAnimating ? LAYOUT_TRANSITION : undefined}
      // Unconditional, because the cell of a removed row does not render again before it unmounts.
      exiting={EXITING_ANIMATION}
      onLayout={handleLayout}
    />
  );
}

interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  /** Set by `useListAnimation` during a data change only, because scrolling also moves cells. */
  isAnimating?: boolean;
}

/** A FlashList that can shrink at any time, as it does under a search or a remote delete. */
export function VirtualList<Row>({
  isAnimating = false,
  contentContainerStyle,
  ...listProps
}: VirtualListProps<Row>) {
  return (
    <IsAnimatingContext value={isAnimating}>
      <LayoutAnimationConfig skipExiting>
        <FlashList
          CellRendererComponent={Cell}
          // flexGrow lets an empty state centre itself.
          contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
          {...listProps}
        />
      </LayoutAnimationConfig>
    </IsAnimatingContext>
  );
}
