import { FlashList } from '@shopify/flash-list';
import omit from 'lodash/omit';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import {
  ROW_ANIMATION_DURATION_MS,
  useRowAnimation,
  type AnimatedListProps,
  type AnimationPhase,
  type ListRef,
} from './useRowAnimation';

const CELL_ANIMATIONS_BY_PHASE = {
  idle: {},
  preparing: { exiting: FadeOut.duration(ROW_ANIMATION_DURATION_MS) },
  running: {
    entering: FadeIn.duration(ROW_ANIMATION_DURATION_MS),
    layout: LinearTransition.duration(ROW_ANIMATION_DURATION_MS),
  },
};

const AnimationPhaseContext = createContext<AnimationPhase>('idle');

/**
 * Drops a layout event that arrives after the cell was unmounted or recycled. FlashList throws
 * on such an event if the list has become shorter than the cell's former index.
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const phase = use(AnimationPhaseContext);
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
    <Animated.View {...viewProps} {...CELL_ANIMATIONS_BY_PHASE[phase]} onLayout={handleLayout} />
  );
}

/**
 * A FlashList that can shrink at any time, as it does under a search or a remote delete. Never
 * change `data` in a transition or a deferred render: FlashList mutates its layouts while it
 * renders, and throws if that render is interrupted.
 */
export function VirtualList<Row>({
  ref,
  ...props
}: AnimatedListProps<Row> & { ref?: ListRef<Row> }) {
  const ownRef: ListRef<Row> = useRef(null);
  const listRef = ref ?? ownRef;
  const { renderedProps, phase } = useRowAnimation(props, listRef);

  return (
    <AnimationPhaseContext value={phase}>
      <FlashList
        {...omit(renderedProps, 'animationTrigger')}
        ref={listRef}
        CellRendererComponent={Cell}
        // flexGrow lets an empty state centre itself.
        contentContainerStyle={[{ flexGrow: 1 }, renderedProps.contentContainerStyle]}
      />
    </AnimationPhaseContext>
  );
}
