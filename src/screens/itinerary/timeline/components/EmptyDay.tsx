import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import SunIcon from 'react-native-heroicons/outline/SunIcon';

import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface EmptyDayProps {
  tripId: string;
  date: string;
  isEditable: boolean;
}

export const EmptyDay = memo(function EmptyDay({ tripId, date, isEditable }: EmptyDayProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="px-4 pb-2.5">
      <View className="rounded-3xl border border-dashed border-border px-4 py-1">
        {isEditable ? (
          <ListRow
            leading={<IconCircle icon={PlusIcon} tone="accent" diameter={36} />}
            title={t('itinerary.day.emptyTitle')}
            subtitle={t('itinerary.day.emptyHint')}
            onPress={() => navigation.navigate('ActivityEdit', { tripId, dayId: date })}
          />
        ) : (
          <ListRow
            leading={<IconCircle icon={SunIcon} tone="other" diameter={36} />}
            title={t('itinerary.day.emptyTitle')}
          />
        )}
      </View>
    </View>
  );
});
