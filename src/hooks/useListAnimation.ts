import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ROW_ANIMATION_DURATION_MS } from '@/components/layout/VirtualList';
import type { AccountState } from '@/store/types';

import { useAccount } from './useAccount';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns the props that make a `VirtualList` on the focused screen animate when the result of
 * `selectSource` changes. FlashList must stop recycling cells before it renders that change, hence
 * the store subscription.
 */
export function useListAnimation<Row>(selectSource: (state: AccountState) => unknown) {
  const ref = useRef<FlashListRef<Row>>(null);
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const [isAnimating, setIsAnimating] = useState(false);

  const handleStateChange = useEffectEvent((state: AccountState, previousState: AccountState) => {
    if (!navigation.isFocused() || selectSource(state) === selectSource(previousState)) return;
    ref.current?.prepareForLayoutAnimationRender();
    setIsAnimating(true);
  });

  useEffect(() => store.subscribe((...states) => handleStateChange(...states)), [store]);

  useEffect(() => {
    if (!isAnimating) return;
    const timeoutId = setTimeout(() => setIsAnimating(false), ROW_ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isAnimating]);

  return { ref, isAnimating };
}
