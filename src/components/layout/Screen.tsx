import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { useBottomInsets } from '@/hooks/useBottomInsets';

import { FocusedStatusBar } from './FocusedStatusBar';

const EXIT_GLYPHS = { back: ChevronLeftIcon, close: XMarkIcon };

export type ScreenFrameProps = PropsWithChildren<{
  title?: string;
  exit?: keyof typeof EXIT_GLYPHS | 'none';
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
}>;

/** A title bar above content that does its own scrolling, such as a `VirtualList`. */
export function Screen({ title, exit = 'back', actions, children }: ScreenFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <FocusedStatusBar />
      <View className="min-h-16 flex-row items-center gap-3 px-4 pb-3 pt-2">
        {exit !== 'none' && (
          <IconButton
            icon={EXIT_GLYPHS[exit]}
            label={t(`common.${exit}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <View className="flex-1">
          {title !== undefined && (
            <Typography role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Typography>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** A `Screen` whose children scroll in a column with the standard gutter and gap. */
export function ScrollScreen({ children, ...frameProps }: ScreenFrameProps) {
  const { edgeInset } = useBottomInsets();
  return (
    <Screen {...frameProps}>
      <ScrollView contentContainerClassName="grow">
        <View className="grow gap-3 px-4" style={{ paddingBottom: edgeInset }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
