/** Replaces @gorhom/bottom-sheet, whose own mock shows a sheet's content while it is closed. */
import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

type ModalProps = PropsWithChildren<{ ref: Ref<{ present: () => void; dismiss: () => void }> }>;

export function BottomSheetModal({ ref, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && <Portal>{children}</Portal>;
}
