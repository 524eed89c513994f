import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_EDGE_INSET = 16;
const SYSTEM_BAR_GAP = 8;
const FLOATING_CONTROL_HEIGHT = 64;
const FLOATING_CONTROL_GAP = 12;

/**
 * Distances from the screen's bottom edge: `edgeInset` clears the system bar, and `floatingInset`
 * also clears the tab bar or the add button.
 */
export function useBottomInsets() {
  const edgeInset = Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_GAP, MIN_EDGE_INSET);
  return { edgeInset, floatingInset: edgeInset + FLOATING_CONTROL_HEIGHT + FLOATING_CONTROL_GAP };
}
