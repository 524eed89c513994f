import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import { twJoin } from 'tailwind-merge';

import { AddButton } from '@/components/common/AddButton';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';
import { useBottomInsets } from '@/hooks/useBottomInsets';
import { FLOATING_SHADOW } from '@/theme/tokens';

const TABS = [
  { name: 'Trips', glyph: MapIcon },
  { name: 'Settings', glyph: Cog6ToothIcon },
] as const;

export function FloatingTabs({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { edgeInset } = useBottomInsets();

  function selectTab(name: string) {
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <>
      <View
        role="tablist"
        className="absolute left-4 right-[88px] h-16 flex-row rounded-full border border-border bg-surface p-1.5"
        style={[FLOATING_SHADOW, { bottom: edgeInset }]}
      >
        {TABS.map(({ name, glyph }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'onPrimary' : 'foregroundMuted';
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              className={twJoin(
                'flex-1 flex-row items-center justify-center gap-1.5 rounded-full px-1',
                isSelected ? 'bg-primary' : 'bg-surface',
              )}
            >
              <Icon glyph={glyph} color={color} />
              <Typography
                weight="medium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {t(`trips.tabs.${name}`)}
              </Typography>
            </PressableScale>
          );
        })}
      </View>
      <AddButton
        label={t('trips.form.newTitle')}
        onPress={() => navigation.navigate('TripCreate')}
      />
    </>
  );
}
