import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { TripData } from '@/domain/tripData';

import { AmountLine } from '../../components/AmountLine';
import { getNetColor } from '../../getNetColor';
import { useBalanceText } from '../../hooks/useBalanceText';
import type { ExplainedBalance } from '../hooks/useBalanceExplanation';

interface BalanceSummaryProps {
  tripData: TripData;
  balance: ExplainedBalance;
}

/** The net, and the totals that add up to it. */
export function BalanceSummary({ tripData, balance }: BalanceSummaryProps) {
  const { t } = useTranslation();
  const text = useBalanceText(tripData);
  const { participantId, personCount, netMinor, totals } = balance;

  return (
    <Card className="gap-3">
      <View accessible aria-label={text.describeBalance(balance, personCount)} className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar participant={tripData.roster.participantsById.get(participantId)} size="large" />
          <View className="flex-1">
            <Typography variant="heading">{text.getLabel(participantId)}</Typography>
            <Typography variant="detail" color="foregroundMuted">
              {text.describePosition(balance)}
            </Typography>
          </View>
        </View>
        <View>
          <Typography
            variant="display"
            color={getNetColor(netMinor)}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text.formatAmount(netMinor)}
          </Typography>
          {personCount > 1 && (
            <Typography variant="detail" color="foregroundMuted">
              {t('balances.combined', { personCount })}
            </Typography>
          )}
        </View>
      </View>
      {totals.length > 0 && (
        <View className="gap-2 rounded-2xl bg-surface-inset p-3.5">
          {totals.map((total) => (
            <AmountLine
              key={total.kind}
              title={t(`balances.detail.totals.${total.kind}`)}
              variant="label"
            >
              <Typography weight="semibold">{text.formatSignedAmount(total.netMinor)}</Typography>
            </AmountLine>
          ))}
        </View>
      )}
    </Card>
  );
}
