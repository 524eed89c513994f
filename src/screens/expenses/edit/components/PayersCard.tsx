import omit from 'lodash/omit';
import { useTranslation } from 'react-i18next';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { FieldError } from '@/components/forms/FieldError';
import { getCurrencySymbol } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { AllocationInput, AllocationRow } from './AllocationRow';

/** Each co-payer's amount. The main payer covers the rest. */
export function PayersCard({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const {
    expenseType,
    money: { payerId, coPayerTexts, currency },
  } = form.values;
  const { enteredMinor, coPayments } = form.evaluation;
  const remainderMinor = enteredMinor === null ? 0 : enteredMinor - coPayments.weightTotal;

  return (
    <Card className="py-3">
      <Typography role="heading" variant="label" color="foregroundMuted">
        {t(`expenseEdit.${expenseType}.payerTitle`)}
      </Typography>
      <AllocationRow
        form={form}
        participantId={payerId}
        subtitle={t('expenseEdit.payers.remainder')}
        trailing={
          <Typography weight="semibold">
            {formatAmountMinor(Math.max(remainderMinor, 0), currency)}
          </Typography>
        }
      />
      {Object.entries(coPayerTexts).map(([participantId, text]) => {
        const name = form.names.getName(participantId);
        return (
          <AllocationRow
            key={participantId}
            form={form}
            participantId={participantId}
            errorCode={coPayments.errorCodes.get(participantId)}
            trailing={
              <>
                <AllocationInput
                  label={t(`expenseEdit.${expenseType}.coPayerAmount`, { name })}
                  prefix={getCurrencySymbol(currency)}
                  value={text}
                  onChangeText={(nextText) =>
                    form.changeMoney({
                      coPayerTexts: { ...coPayerTexts, [participantId]: nextText },
                    })
                  }
                  returnKeyType="done"
                />
                <IconButton
                  variant="plain"
                  color="foregroundMuted"
                  icon={XMarkIcon}
                  label={t('expenseEdit.payers.remove', { name })}
                  onPress={() =>
                    form.changeMoney({ coPayerTexts: omit(coPayerTexts, participantId) })
                  }
                  className="-mx-3"
                />
              </>
            }
          />
        );
      })}
      {remainderMinor < 0 && (
        <FieldError
          message={t('expenseEdit.payers.excess', {
            amount: formatAmountMinor(-remainderMinor, currency),
          })}
        />
      )}
    </Card>
  );
}
