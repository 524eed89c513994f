import { useTranslation } from 'react-i18next';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';

import { CategoryIcon } from '@/components/common/CategoryIcon';
import { Chip } from '@/components/common/Chip';
import { IconCircle } from '@/components/common/IconCircle';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { CATEGORIES, type Category } from '@/domain/schemas/fields';
import { useSheet } from '@/hooks/useSheet';

interface CategoryFilterProps {
  category: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const allCategoriesLabel = t('expenses.filter.allCategories');

  return (
    <>
      <Chip
        kind="menu"
        label={category === null ? allCategoriesLabel : t(`common.categories.${category}`)}
        isSelected={category !== null}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.controls}
        title={t('common.category')}
        choices={[
          {
            value: null,
            label: allCategoriesLabel,
            leading: <IconCircle icon={Squares2X2Icon} tone="accent" diameter={36} />,
          },
          ...CATEGORIES.map((value) => ({
            value,
            label: t(`common.categories.${value}`),
            leading: <CategoryIcon category={value} diameter={36} />,
          })),
        ]}
        selectedValue={category}
        onSelect={onChange}
      />
    </>
  );
}
