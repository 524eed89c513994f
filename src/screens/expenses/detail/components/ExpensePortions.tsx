import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { View, type Role } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';
import { formatAmountMinor } from '@/domain/money';
import { formatPercent } from '@/domain/percent';
import type { Roster } from '@/domain/roster';
import type { Expense } from '@/domain/schemas/records';
import { listPayers, listShares, type Portion } from '@/domain/spending/portions';
import { useParticipantNames } from '@/hooks/useParticipantNames';

interface PortionListProps {
  expense: Expense;
  roster: Roster;
}

interface PortionRowProps extends PortionListProps {
  portion: Portion;
  detail?: string;
  role?: Role;
}

function describeWeight(t: TFunction, { splitMode, originalAmount }: Expense, weight?: number) {
  if (weight === undefined) return undefined;
  if (splitMode === 'shares') return t('expenses.detail.shareCount', { count: weight });
  if (splitMode === 'percent') return formatPercent(weight);
  return originalAmount ? formatAmountMinor(weight, originalAmount.currency) : undefined;
}

function PortionRow({ expense, roster, portion, detail, role }: PortionRowProps) {
  const { t } = useTranslation();
  const { getLabel } = useParticipantNames(roster);
  const participant = roster.participantsById.get(portion.participantId);
  const details = compact([
    detail,
    participant?.isActive === false && t('expenses.inactivePerson'),
  ]);

  return (
    <ListRow
      accessible
      role={role}
      leading={<Avatar participant={participant} size="small" />}
      title={getLabel(portion.participantId)}
      subtitle={details.join(' · ') || undefined}
      trailing={
        <Typography weight="medium">
          {formatAmountMinor(portion.amountMinor, expense.currency)}
        </Typography>
      }
    />
  );
}

/** Renders nothing for a single payer, whom the summary names. */
export function ExpensePayers({ expense, roster }: PortionListProps) {
  const { t } = useTranslation();
  const payers = listPayers(expense, roster);
  if (payers.length === 1) return null;

  return (
    <View className="gap-2">
      <SectionHeading title={t(`expenses.payer.${expense.expenseType}.heading`)} />
      <ListCard>
        {payers.map((payer) => (
          <PortionRow key={payer.participantId} expense={expense} roster={roster} portion={payer} />
        ))}
      </ListCard>
    </View>
  );
}

export function ExpenseSplit({ expense, roster }: PortionListProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SectionHeading title={t(`expenses.detail.split.${expense.splitMode}`)} />
      <ListCard role="list">
        {listShares(expense, roster).map((share) => (
          <PortionRow
            key={share.participantId}
            role="listitem"
            expense={expense}
            roster={roster}
            portion={share}
            detail={describeWeight(t, expense, share.weight)}
          />
        ))}
      </ListCard>
    </View>
  );
}
