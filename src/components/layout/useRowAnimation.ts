import { NavigationContext } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

export const ROW_ANIMATION_DURATION_MS = 200;

export type AnimationPhase = 'idle' | 'preparing' | 'running';
export type ListRef<Row> = RefObject<FlashListRef<Row> | null>;

export interface AnimatedListProps<Row> extends FlashListProps<Row> {
  /** The records behind the rows. Rows animate when this changes, but not on a scroll or a search. */
  animationTrigger?: unknown;
}

function getRowKey<Row>({ data, keyExtractor }: FlashListProps<Row>, index: number) {
  const row = data?.[index];
  return row && keyExtractor?.(row, index);
}

/**
 * Returns the props to render. A change of `animationTrigger` is delayed by one unpainted commit,
 * because a cell needs its exiting animation, and FlashList its preparation, before rows change.
 */
export function useRowAnimation<Row>(
  props: AnimatedListProps<Row>,
  listRef: ListRef<Row>,
): { renderedProps: AnimatedListProps<Row>; phase: AnimationPhase } {
  const navigation = use(NavigationContext);
  const [renderedProps, setRenderedProps] = useState(props);
  const [isRunning, setIsRunning] = useState(false);
  const isDelayed = props.animationTrigger !== renderedProps.animationTrigger;
  if (!isDelayed && !shallow(props, renderedProps)) setRenderedProps(props);

  useLayoutEffect(() => {
    if (!isDelayed) return;
    // An animation suspends maintainVisibleContentPosition, so a change above the viewport gets none.
    const indexAbove = (listRef.current?.getFirstVisibleIndex() ?? 0) - 1;
    const isAboveViewport = getRowKey(props, indexAbove) !== getRowKey(renderedProps, indexAbove);
    const shouldAnimate = navigation?.isFocused() === true && !isAboveViewport;
    if (shouldAnimate) listRef.current?.prepareForLayoutAnimationRender();
    setIsRunning(shouldAnimate);
    setRenderedProps(props);
  }, [isDelayed, props, renderedProps, listRef, navigation]);

  useEffect(() => {
    if (!isRunning) return;
    const timeoutId = setTimeout(() => setIsRunning(false), ROW_ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isRunning]);

  if (isDelayed) return { renderedProps, phase: 'preparing' };
  return { renderedProps, phase: isRunning ? 'running' : 'idle' };
}
