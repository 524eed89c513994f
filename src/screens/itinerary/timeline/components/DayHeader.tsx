import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import type { Currency } from '@/domain/currency';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import { formatAmountMinor } from '@/domain/money';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatDayHeading } from '@/i18n/planText';

interface DayHeaderProps {
  day: ItineraryDay;
  spendingMinor: number;
  currency: Currency;
  isToday: boolean;
  isEditable: boolean;
  isUnsynced: boolean;
  onOpenMenu: (day: ItineraryDay) => void;
}

export const DayHeader = memo(function DayHeader({
  day,
  spendingMinor,
  currency,
  isToday,
  isEditable,
  isUnsynced,
  onOpenMenu,
}: DayHeaderProps) {
  const { t } = useTranslation();
  const date = useDateFormatter().formatLongDate(day.date);
  const amount = formatAmountMinor(Math.abs(spendingMinor), currency);
  const spendingKey = spendingMinor > 0 ? 'itinerary.day.spent' : 'itinerary.day.refunded';

  return (
    <View className="gap-3 px-4 pb-3 pt-2.5">
      <PressableScale
        accessibilityHint={t('itinerary.day.options', { date })}
        onPress={() => onOpenMenu(day)}
        className="min-h-11 flex-row items-center gap-2 px-1"
      >
        <View className="flex-1">
          <Typography role="heading" variant="heading" numberOfLines={3}>
            {formatDayHeading(t, day)}
          </Typography>
          <Typography variant="detail" color="foregroundMuted">
            {spendingMinor === 0 ? date : t(spendingKey, { date, amount })}
          </Typography>
        </View>
        {isUnsynced && <UnsyncedMarker />}
        {isToday && <Badge tone="accent" label={t('dates.today')} />}
        <Icon glyph={EllipsisHorizontalIcon} size={24} color="foregroundMuted" />
      </PressableScale>
      {day.dayNumber === null && isEditable && (
        <Banner icon={ExclamationTriangleIcon} message={t('itinerary.day.outsideHint')} />
      )}
    </View>
  );
});
