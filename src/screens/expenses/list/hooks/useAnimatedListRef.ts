import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ExpenseListRow } from '@/domain/spending/listRows';
import { useAccount } from '@/hooks/useAccount';
import type { AccountState } from '@/store/types';

/**
 * Returns the ref of a list whose rows animate in and out while its screen is focused. A layout
 * animation must be configured before the render that it animates, hence the store subscription.
 */
export function useAnimatedListRef(tripId: string) {
  const listRef = useRef<FlashListRef<ExpenseListRow>>(null);
  const { store } = useAccount();
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const countExpenses = (state: AccountState) => state.trips[tripId]?.records.expenses.length;
      return store.subscribe((state, previousState) => {
        if (countExpenses(state) === countExpenses(previousState)) return;
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
      });
    }, [store, tripId, isMotionReduced]),
  );

  return listRef;
}
