import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { CollectionName } from '@/domain/schemas/revisions';
import type { AccountState } from '@/store/types';

import { useAccount } from './useAccount';

/**
 * Returns the ref of a list whose rows animate in and out while its screen is focused. A layout
 * animation must be configured before the render that it animates, hence the store subscription.
 */
export function useAnimatedListRef<Row>(tripId: string, collection: CollectionName) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { store } = useAccount();
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const countRecords = (state: AccountState) => state.trips[tripId]?.records[collection].length;
      return store.subscribe((state, previousState) => {
        if (countRecords(state) === countRecords(previousState)) return;
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
      });
    }, [store, tripId, collection, isMotionReduced]),
  );

  return listRef;
}
