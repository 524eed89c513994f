import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { FieldError } from '@/components/forms/FieldError';
import { formatAmountMinor, parseAmountMinor } from '@/domain/money';
import { formatPercent } from '@/domain/percent';

import type { ExpenseForm } from '../hooks/useExpenseForm';

const STATUS_COLORS = { under: 'warning', over: 'error', exact: 'credit' } as const;

function getStatus(remaining: number) {
  if (remaining === 0) return 'exact';
  return remaining > 0 ? 'under' : 'over';
}

/** The live remaining counter, or the reason that the split cannot be counted yet. */
export function SplitProgress({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { splitMode, currency, amountText } = form.values.money;
  const { split, splitTarget } = form.evaluation;

  if (splitTarget === null) {
    const amount = parseAmountMinor(amountText, currency);
    if (splitMode === 'custom' && !amount.ok)
      return <FieldError message={t(`errors.amount.${amount.errorCode}`)} />;
    return (
      split.weightTotal === 0 && <FieldError message={t('expenseEdit.errors.noParticipants')} />
    );
  }

  const remaining = splitTarget - split.weightTotal;
  const status = getStatus(remaining);
  const formatValue = (value: number) =>
    splitMode === 'percent'
      ? formatPercent(value)
      : formatAmountMinor(value, currency, { fixedDecimals: true });

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Typography variant="detail" color="foregroundMuted">
          {t('expenseEdit.progress.assigned', {
            assigned: formatValue(split.weightTotal),
            total: formatValue(splitTarget),
          })}
        </Typography>
        <Typography
          accessibilityLiveRegion="polite"
          variant="label"
          weight="semibold"
          color={STATUS_COLORS[status]}
        >
          {t(status === 'over' ? 'expenseEdit.progress.over' : 'expenseEdit.progress.remaining', {
            amount: formatValue(Math.abs(remaining)),
          })}
        </Typography>
      </View>
      <ProgressBar
        fraction={split.weightTotal / Math.max(splitTarget, 1)}
        color={STATUS_COLORS[status]}
      />
    </View>
  );
}
