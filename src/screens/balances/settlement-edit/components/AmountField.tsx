import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { getCurrencySymbol } from '@/domain/currency';
import { formatAmountMinor, parseAmountMinor } from '@/domain/money';
import type { TripData } from '@/domain/tripData';

import { DailyLimitBanner } from '../../components/DailyLimitBanner';
import type { SettlementForm } from '../hooks/useSettlementForm';

/** The amount, compared with the suggested transfer between the chosen people if there is one. */
export function AmountField({ tripData, form }: { tripData: TripData; form: SettlementForm }) {
  const { t } = useTranslation();
  const { currency } = tripData.trip;
  // Fixed at mount, so that saving does not change the hint while the form closes.
  const [transfers] = useState(tripData.balances.transfers);
  const [fromId, toId, amountText] = useWatch({
    control: form.control,
    name: ['fromId', 'toId', 'amount'],
  });
  const parsedAmount = parseAmountMinor(amountText, currency);

  function getHint(): string | undefined {
    const transfer = transfers.find((entry) => entry.fromId === fromId && entry.toId === toId);
    if (!transfer || !parsedAmount.ok) return undefined;

    const remainingMinor = transfer.amountMinor - parsedAmount.amountMinor;
    if (remainingMinor === 0) return t('payments.form.fullAmount');
    return t(remainingMinor > 0 ? 'payments.form.remainingAmount' : 'payments.form.excessAmount', {
      amount: formatAmountMinor(Math.abs(remainingMinor), currency),
    });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        prefix={getCurrencySymbol(currency)}
        hint={getHint()}
        variant="title"
        placeholder="0"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      {parsedAmount.ok && (
        <DailyLimitBanner amountMinor={parsedAmount.amountMinor} currency={currency} />
      )}
    </>
  );
}
