import { AccessibilityInfo, View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastPosition } from 'react-native-toast-message';

import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { FLOATING_SHADOW } from '@/theme/tokens';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent, position: ToastPosition = 'bottom'): void {
  const visibilityTime = content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'notice', position, visibilityTime, props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastBody({ message, isError, action }: ToastContent) {
  function handleActionPress() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      style={FLOATING_SHADOW}
      className="mx-4 min-h-[52px] flex-row items-center gap-2.5 self-stretch rounded-2xl bg-primary px-4"
    >
      <Icon glyph={isError ? ExclamationCircleIcon : CheckCircleIcon} color="onPrimary" />
      <Typography variant="detail" color="onPrimary" className="flex-1 py-3">
        {message}
      </Typography>
      {/* The swipe gesture would otherwise cancel a press that moves 2 points. */}
      {action && (
        <TextButton
          cancelable={false}
          label={action.label}
          color="accentTint"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastBody {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const { floatingInset } = useBottomInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      topOffset={top + 16}
      bottomOffset={floatingInset + keyboardHeight}
    />
  );
}
