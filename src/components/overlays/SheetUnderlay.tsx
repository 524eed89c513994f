import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Counts a sheet as open until the result is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Hides its children from screen readers while a sheet is open. React Native ignores `aria-modal`. */
export function SheetUnderlay({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
