import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/ThemeProvider';

import { FocusedStatusBar } from './FocusedStatusBar';

/** A slate `header` with the content on a rounded panel that overlaps it. */
export function HeroScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <FocusedStatusBar isOnDarkBackground />
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={{ paddingTop: top }}
      >
        <View className="gap-4 px-4 pb-[42px] pt-3">{header}</View>
      </LinearGradient>
      <View className="-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-background">{children}</View>
    </View>
  );
}
