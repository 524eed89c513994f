import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { DEFAULT_CURRENCY, type Currency } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';
import type { TripSummary } from '@/domain/tripData';
import { sumOpenBalances } from '@/domain/tripList';
import { useAccountState } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ColorToken } from '@/theme/tokens';

export function TripListHeader({ summaries }: { summaries: readonly TripSummary[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const displayName = useAccountState((state) => state.profile.displayName);
  const hasTrips = summaries.length > 0;

  return (
    <>
      <View className="flex-row items-center gap-3 px-1">
        <View className="flex-1">
          <Typography variant="detail" color="onHeaderMuted" numberOfLines={1}>
            {t('trips.list.greeting', { name: displayName })}
          </Typography>
          <Typography role="heading" variant="title" color="onHeader">
            {t('trips.list.title')}
          </Typography>
        </View>
        {hasTrips && (
          <PressableScale
            onPress={() => navigation.navigate('InviteEntry')}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-header-inset px-3.5"
          >
            <Icon glyph={LinkIcon} size={18} color="onHeader" />
            <Typography variant="label" color="onHeader">
              {t('trips.list.join')}
            </Typography>
          </PressableScale>
        )}
      </View>
      {hasTrips && (
        <View className="flex-row flex-wrap gap-3">
          <BalanceTile
            label={t('trips.list.totalDebt')}
            totals={sumOpenBalances(summaries, 'debt')}
            color="onHeaderDebit"
          />
          <BalanceTile
            label={t('trips.list.totalCredit')}
            totals={sumOpenBalances(summaries, 'credit')}
            color="onHeaderCredit"
          />
        </View>
      )}
    </>
  );
}

interface BalanceTileProps {
  label: string;
  totals: ReadonlyMap<Currency, number>;
  color: ColorToken;
}

function BalanceTile({ label, totals, color }: BalanceTileProps) {
  return (
    <View
      accessible
      className="min-w-[46%] grow rounded-[20px] border border-header-inset bg-header-inset px-4 py-3"
    >
      <Typography variant="detail" color="onHeaderMuted">
        {label}
      </Typography>
      {totals.size === 0 && (
        <Typography variant="title" color="onHeader">
          {formatAmountMinor(0, DEFAULT_CURRENCY)}
        </Typography>
      )}
      {[...totals].map(([currency, amountMinor]) => (
        <Typography key={currency} variant={totals.size > 1 ? 'heading' : 'title'} color={color}>
          {formatAmountMinor(amountMinor, currency)}
        </Typography>
      ))}
    </View>
  );
}
