import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/common/TextButton';

/** A line of a transfer card with one action, whose touch target extends into the card's gaps. */
export function CardNote({
  actionLabel,
  onPress,
  children,
}: PropsWithChildren<{ actionLabel: string; onPress: () => void }>) {
  return (
    <View className="-my-2 flex-row items-center gap-3">
      <View className="flex-1 items-start gap-1 py-2">{children}</View>
      <TextButton label={actionLabel} onPress={onPress} className="max-w-[50%]" />
    </View>
  );
}
