import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every tappable control. `onPress` receives no event, so an action can be passed as is. */
export function PressableScale({ style, onPress, ...pressableProps }: PressableScaleProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
