import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import CloudArrowDownIcon from 'react-native-heroicons/outline/CloudArrowDownIcon';

import { TripCover } from '@/components/artwork/TripCover';
import { Banner } from '@/components/common/Banner';
import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';
import { formatAmountMinor } from '@/domain/money';
import type { TripSummary } from '@/domain/tripData';
import { isTripUnsettled } from '@/domain/unsettledTrips';
import { useAccountState } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ColorToken } from '@/theme/tokens';

function describeBalance(
  t: TFunction,
  { trip, netMinor, hasDelegate }: TripSummary,
): { text: string; color: ColorToken } {
  if (netMinor === null) return { text: t('settings.deletion.balances.unknown'), color: 'warning' };
  if (hasDelegate) return { text: t('trips.list.delegated'), color: 'foregroundMuted' };
  const amount = formatAmountMinor(Math.abs(netMinor), trip.currency);
  return netMinor < 0
    ? { text: t('settings.deletion.balances.debt', { amount }), color: 'debit' }
    : { text: t('settings.deletion.balances.credit', { amount }), color: 'credit' };
}

export function OpenBalances() {
  const { t } = useTranslation();
  const summaries = Object.values(useAccountState((state) => state.tripSummaries));
  const isTripListDownloaded = useAccountState((state) => state.isTripListDownloaded);
  const unsettledSummaries = summaries.filter(isTripUnsettled);

  if (!isTripListDownloaded) {
    return <Banner icon={CloudArrowDownIcon} message={t('settings.deletion.balances.unknown')} />;
  }
  if (unsettledSummaries.length === 0) {
    return (
      <Banner tone="credit" icon={CheckCircleIcon} message={t('settings.deletion.balances.none')} />
    );
  }
  return (
    <>
      <SectionHeading title={t('settings.deletion.balances.title')} />
      <ListCard>
        {unsettledSummaries.map((summary) => (
          <OpenBalanceRow key={summary.trip.id} summary={summary} />
        ))}
      </ListCard>
    </>
  );
}

function OpenBalanceRow({ summary }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip } = summary;
  const { text, color } = describeBalance(t, summary);

  return (
    <PressableScale
      onPress={() => navigation.navigate('TripHome', { tripId: trip.id, segment: 'balances' })}
      className="flex-row items-center gap-3 py-3"
    >
      <TripCover coverId={trip.coverId} className="h-11 w-11 rounded-xl" />
      <View className="flex-1">
        <Typography weight="medium" numberOfLines={2}>
          {trip.name}
        </Typography>
        <Typography variant="label" color={color}>
          {text}
        </Typography>
      </View>
      <Icon glyph={ChevronRightIcon} size={16} color="foregroundMuted" />
    </PressableScale>
  );
}
