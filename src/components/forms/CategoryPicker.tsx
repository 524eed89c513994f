import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CATEGORY_GLYPHS } from '@/components/common/CategoryIcon';
import { Chip } from '@/components/common/Chip';
import { CATEGORIES, type Category } from '@/domain/schemas/fields';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** A row of chips that scrolls through the form's gutter to the screen's edges. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          kind="choice"
          icon={CATEGORY_GLYPHS[category]}
          label={t(`common.categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}
