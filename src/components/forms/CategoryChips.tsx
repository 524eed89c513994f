import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { CATEGORY_GLYPHS } from '@/components/common/CategoryIcon';
import { Chip } from '@/components/common/Chip';
import { CATEGORIES, type Category } from '@/domain/schemas/fields';

/** How much of the row stays visible before the selected chip. */
const LEADING_WIDTH = 120;

interface CategoryChipsProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** A row of chips that scrolls through the form's gutter to the screen's edges. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelection(category: Category, { nativeEvent }: LayoutChangeEvent) {
    if (category !== value) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - LEADING_WIDTH, 0),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('common.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {CATEGORIES.map((category) => (
        <View key={category} onLayout={(event) => revealSelection(category, event)}>
          <Chip
            kind="choice"
            icon={CATEGORY_GLYPHS[category]}
            label={t(`common.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
