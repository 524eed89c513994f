import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { TripCover } from '@/components/artwork/TripCover';
import { Badge } from '@/components/common/Badge';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { countDays } from '@/domain/dates';
import { formatAmountMinor } from '@/domain/money';
import type { TripSummary } from '@/domain/tripData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTripSubtitle } from '@/hooks/useTripSubtitle';
import type { TextVariant } from '@/theme/typography';

import { NextActivity } from './NextActivity';

export function CurrentTripCard({ summary, today }: { summary: TripSummary; today: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip } = summary;
  const dayNumber = countDays({ startDate: trip.startDate, endDate: today });

  return (
    <PressableScale
      onPress={() => navigation.navigate('TripHome', { tripId: trip.id })}
      className="overflow-hidden rounded-3xl border border-divider bg-surface"
    >
      <TripCover coverId={trip.coverId} className="h-[124px]" />
      <View className="absolute left-3 top-3 rounded-full bg-scrim px-2.5 py-1">
        <Typography variant="caption" color="white">
          {t('trips.list.dayOfTrip', { dayNumber, dayCount: countDays(trip) })}
        </Typography>
      </View>
      <View className="gap-3 p-4">
        <TripOverview summary={summary} nameVariant="heading" />
        <NextActivity summary={summary} />
      </View>
    </PressableScale>
  );
}

export function TripRow({ summary }: { summary: TripSummary }) {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <PressableScale
      onPress={() => navigation.navigate('TripHome', { tripId: summary.trip.id })}
      className="flex-row items-center gap-3 rounded-3xl border border-divider bg-surface p-2.5 pr-4"
    >
      <TripCover
        coverId={summary.trip.coverId}
        className={isNarrow ? 'h-11 w-11 rounded-xl' : 'h-16 w-16 rounded-2xl'}
      />
      <View className="flex-1">
        <TripOverview summary={summary} nameVariant="body" />
      </View>
    </PressableScale>
  );
}

function TripOverview({
  summary,
  nameVariant,
}: {
  summary: TripSummary;
  nameVariant: TextVariant;
}) {
  const subtitle = useTripSubtitle(summary.trip, summary.participantCount);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Typography variant={nameVariant} weight="semibold" numberOfLines={2}>
          {summary.trip.name}
        </Typography>
        <Typography variant="detail" color="foregroundMuted">
          {subtitle}
        </Typography>
      </View>
      <TripBalance summary={summary} />
    </View>
  );
}

function TripBalance({ summary }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const { trip, access, netMinor, expenseCount, hasDelegate } = summary;

  if (access !== 'active')
    return <Badge icon={LockClosedIcon} label={t(`trips.list.access.${access}`)} />;
  if (hasDelegate) return <Badge label={t('trips.list.delegated')} />;
  if (netMinor === null) return null;
  if (netMinor === 0)
    return (
      expenseCount > 0 && <Badge tone="credit" icon={CheckIcon} label={t('trips.list.settled')} />
    );
  return (
    <View className="items-end">
      <Typography variant="caption" color="foregroundMuted">
        {t(netMinor < 0 ? 'trips.list.debt' : 'trips.list.credit')}
      </Typography>
      <Typography weight="semibold" color={netMinor < 0 ? 'debit' : 'credit'}>
        {formatAmountMinor(Math.abs(netMinor), trip.currency)}
      </Typography>
    </View>
  );
}
