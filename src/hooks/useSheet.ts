import { useCallback, useState } from 'react';

/**
 * The state of a sheet. Spread `controls` onto it. `value` outlasts `close`, so the content stays
 * visible while the sheet slides out.
 */
export function useSheet<T = void>() {
  const [state, setState] = useState<{ isOpen: boolean; value?: T }>({ isOpen: false });
  const open = useCallback((value: T) => setState({ isOpen: true, value }), []);
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, open, close, controls: { isOpen: state.isOpen, onClose: close } };
}
