import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInsets } from '@/hooks/useBottomInsets';

import { Screen, type ScreenFrameProps } from './Screen';

const KEYBOARD_GAP = 12;
/** Leaves room for the focused field's lower edge and its error. */
const FIELD_GAP = 48;

/** A full-screen form whose `footer`, which holds Save, stays above the keyboard. */
export function FormScreen({
  footer,
  children,
  ...frameProps
}: ScreenFrameProps & { footer: ReactNode }) {
  const { edgeInset } = useBottomInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen exit="close" {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_GAP}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-4 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: edgeInset - KEYBOARD_GAP }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="gap-3 border-t border-divider bg-surface px-4 pt-3"
          style={{ paddingBottom: edgeInset }}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
