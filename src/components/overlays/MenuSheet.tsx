import { View } from 'react-native';

import type { Glyph } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

import { Sheet, type SheetControls } from './Sheet';

export interface MenuItem {
  label: string;
  icon: Glyph;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetControls {
  title?: string;
  /** A `false` entry is skipped, so an item can be written as `isOwner && { … }`. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  function selectItem(item: MenuItem) {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              color={item.isDestructive ? 'error' : 'foreground'}
              onPress={() => selectItem(item)}
            />
          ))}
      </View>
    </Sheet>
  );
}
