import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from './Card';

const ROW_COUNT = 5;

export function SkeletonList() {
  const { t } = useTranslation();
  return (
    <ListCard accessible role="progressbar" aria-label={t('common.loading')}>
      {range(ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3 py-3">
          <View className="h-11 w-11 rounded-full bg-surface-inset" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-surface-inset" />
            <View className="h-3 w-2/5 rounded-full bg-surface-inset" />
          </View>
          <View className="h-3.5 w-14 rounded-full bg-surface-inset" />
        </View>
      ))}
    </ListCard>
  );
}
