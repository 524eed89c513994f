import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { playSelectionHaptic } from '@/device/haptics';

import { Sheet, type SheetControls } from './Sheet';

export interface Choice<T> {
  value: T;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface ChoiceSheetProps<T> extends SheetControls {
  title: string;
  message?: string;
  choices: readonly Choice<T>[];
  selectedValue: T | undefined;
  onSelect: (value: T) => void;
}

/** Picks one of `choices` and closes. Children render below the choices. */
export function ChoiceSheet<T extends string | number | null>({
  choices,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: PropsWithChildren<ChoiceSheetProps<T>>) {
  function selectChoice(value: T) {
    playSelectionHaptic();
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {choices.map(({ value, label, subtitle, leading }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              title={label}
              subtitle={subtitle}
              color={isSelected ? 'accent' : 'foreground'}
              leading={leading}
              trailing={isSelected && <Icon glyph={CheckCircleIcon} size={22} color="accent" />}
              onPress={() => selectChoice(value)}
            />
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}
