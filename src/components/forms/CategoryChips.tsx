import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { CATEGORY_GLYPHS } from '@/components/common/CategoryIcon';
import { Chip } from '@/components/common/Chip';
import { CATEGORIES, type Category } from '@/domain/schemas/fields';
import { useColors } from '@/theme/ThemeProvider';

/** How much of the row stays visible before the selected chip. */
const LEADING_WIDTH = 120;

interface CategoryChipsProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** A row of chips that scrolls through the form's gutter to the screen's edges. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const { background } = useColors();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelection(category: Category, { nativeEvent }: LayoutChangeEvent) {
    if (category !== value) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - LEADING_WIDTH, 0),
      animated: false,
    });
  }

  return (
    <View className="-mx-4">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t('common.category')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 pl-4 pr-8"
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
      {/* Shows that the row scrolls, even if a chip ends exactly at the screen's edge. */}
      <LinearGradient
        colors={[`${background}00`, background]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{
          position: 'absolute',
          top: 0,
          bottom: 0,
          right: 0,
          width: 32,
          pointerEvents: 'none',
        }}
      />
    </View>
  );
}
