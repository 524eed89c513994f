import { useTranslation } from 'react-i18next';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Typography } from '@/components/common/Typography';
import { FormTextField } from '@/components/forms/FormTextField';
import { getCurrencySymbol } from '@/domain/currency';
import { getQuoteCurrency } from '@/domain/exchange';
import { formatAmountMinor } from '@/domain/money';

import type { ExpenseForm } from '../hooks/useExpenseForm';

const CONVERSION_MODES = ['rate', 'charged'] as const;

export function ConversionCard({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { conversionMode, rateBaseCurrency } = form.values.money;
  const { total } = form.evaluation;
  const tripCurrency = form.tripData.trip.currency;
  const quoteCurrency = getQuoteCurrency(form.values.money, tripCurrency);

  return (
    <Card className="gap-3">
      <SegmentedControl
        options={CONVERSION_MODES.map((value) => ({
          value,
          label: t(`expenseEdit.conversion.${value}`),
        }))}
        value={conversionMode}
        onChange={(value) => form.changeMoney({ conversionMode: value })}
      />
      {conversionMode === 'rate' && (
        <FormTextField
          control={form.control}
          name="money.rateText"
          label={t('expenseEdit.conversion.rateLabel', {
            base: rateBaseCurrency,
            quote: quoteCurrency,
          })}
          isLabelHidden
          prefix={`1 ${rateBaseCurrency} =`}
          inputMode="decimal"
          returnKeyType="done"
          trailing={
            <>
              <Typography color="foregroundMuted">{quoteCurrency}</Typography>
              <IconButton
                variant="plain"
                color="accent"
                icon={ArrowsRightLeftIcon}
                label={t('expenseEdit.conversion.swap')}
                onPress={() => form.changeMoney({ rateBaseCurrency: quoteCurrency })}
                className="-mr-2.5"
              />
            </>
          }
        />
      )}
      {conversionMode === 'charged' && (
        <FormTextField
          control={form.control}
          name="money.chargedText"
          label={t('expenseEdit.conversion.chargedLabel')}
          prefix={getCurrencySymbol(tripCurrency)}
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
      {total.ok && (
        <Typography variant="label" color="accent" className="text-center">
          {t('expenseEdit.conversion.result', {
            amount: formatAmountMinor(total.amountMinor, tripCurrency),
          })}
        </Typography>
      )}
    </Card>
  );
}
