import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { CategoryIcon } from '@/components/common/CategoryIcon';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { getLocalDate, getLocalTime } from '@/domain/dates';
import type { ActivityPreview, TripSummary } from '@/domain/tripData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';

import { useNextActivity } from '../hooks/useNextActivity';

export function NextActivity({ summary }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const now = useNow();
  const today = getLocalDate(now);
  const activity = useNextActivity(summary, today, getLocalTime(now));
  if (!activity) return null;

  function formatStart({ dayId, startTime }: ActivityPreview): string {
    const date = formatRelativeDate(dayId);
    if (startTime === null) return date;
    return dayId === today ? startTime : t('dates.withTime', { date, time: startTime });
  }

  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-surface-inset px-3 py-2.5">
      <CategoryIcon category={activity.category} diameter={28} />
      <Typography variant="detail" color="foregroundMuted">
        {t('itinerary.next')}
      </Typography>
      <Typography variant="label" numberOfLines={2} className="flex-1">
        {`${formatStart(activity)} · ${activity.title}`}
      </Typography>
      <Icon glyph={ChevronRightIcon} size={16} />
    </View>
  );
}
