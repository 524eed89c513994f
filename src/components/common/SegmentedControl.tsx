import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/device/haptics';
import { useColors } from '@/theme/ThemeProvider';

import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const SLIDE_DURATION_MS = 180;

const VARIANT_COLORS = {
  header: { track: 'headerInset', indicator: 'white', label: 'onHeader', selectedLabel: 'ink' },
  inset: {
    track: 'surfaceInset',
    indicator: 'primary',
    label: 'foreground',
    selectedLabel: 'onPrimary',
  },
} as const;

interface SegmentedControlProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** `header` sits on the slate gradient and `inset` inside a card. */
  variant?: keyof typeof VARIANT_COLORS;
}

export function SegmentedControl<T extends string>({
  options,
  value,
  onChange,
  variant = 'inset',
}: SegmentedControlProps<T>) {
  const colors = useColors();
  const tokens = VARIANT_COLORS[variant];
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: SLIDE_DURATION_MS }),
  }));

  function selectOption(optionValue: T) {
    playSelectionHaptic();
    onChange(optionValue);
  }

  return (
    <View className="rounded-full px-1" style={{ backgroundColor: colors[tokens.track] }}>
      <View role="tablist" className="flex-row">
        <Animated.View
          style={[
            {
              position: 'absolute',
              top: 4,
              bottom: 4,
              width: `${widthPercent}%`,
              borderRadius: 999,
              backgroundColor: colors[tokens.indicator],
            },
            slideStyle,
          ]}
        />
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectOption(option.value)}
              className="min-h-12 flex-1 items-center justify-center px-1"
            >
              <Typography
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? tokens.selectedLabel : tokens.label}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Typography>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}
