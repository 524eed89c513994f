import { View } from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { useBottomInsets } from '@/hooks/useBottomInsets';
import { FLOATING_SHADOW } from '@/theme/tokens';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The "+" that floats over a list's bottom right corner. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const { edgeInset } = useBottomInsets();
  return (
    <View className="absolute right-4" style={{ bottom: edgeInset + 2 }}>
      <PressableScale
        aria-label={label}
        onPress={onPress}
        style={FLOATING_SHADOW}
        className="h-[60px] w-[60px] items-center justify-center rounded-full bg-primary"
      >
        <Icon glyph={PlusIcon} size={26} color="onPrimary" />
      </PressableScale>
    </View>
  );
}
