import { useTranslation } from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ReceiptRefundIcon from 'react-native-heroicons/outline/ReceiptRefundIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/layout/Screen';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { ExpenseHistory } from './components/ExpenseHistory';
import { ExpenseNotes } from './components/ExpenseNotes';
import { ExpensePayers, ExpenseSplit } from './components/ExpensePortions';
import { ExpenseReceipts } from './components/ExpenseReceipts';
import { ExpenseSummary } from './components/ExpenseSummary';
import { useExpenseDetail } from './hooks/useExpenseDetail';

export function ExpenseDetailScreen({ navigation, route }: ScreenProps<'ExpenseDetail'>) {
  const { tripId, expenseId } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const { expense, deleteExpense } = useExpenseDetail(tripData, expenseId);

  if (!expense) {
    return (
      <ScrollScreen title={t('expenses.detail.title.purchase')}>
        <EmptyState
          illustration="problem"
          title={t('expenses.detail.missing.title')}
          message={t('expenses.detail.missing.message')}
        />
      </ScrollScreen>
    );
  }

  const isEditable = tripData.access === 'active' && !expense.deleted;
  return (
    <ScrollScreen
      title={t(`expenses.detail.title.${expense.expenseType}`)}
      actions={
        isEditable && (
          <>
            <IconButton
              icon={TrashIcon}
              label={t('common.delete')}
              onPress={() => deleteExpense(expense)}
            />
            <IconButton
              icon={PencilIcon}
              label={t('common.edit')}
              onPress={() => navigation.navigate('ExpenseEdit', { tripId, expenseId })}
            />
          </>
        )
      }
    >
      {expense.deleted && (
        <Banner tone="error" icon={TrashIcon} message={t('expenses.detail.deletedNotice')} />
      )}
      <ExpenseSummary tripData={tripData} expense={expense} />
      {expense.notes !== null && <ExpenseNotes notes={expense.notes} />}
      <ExpensePayers expense={expense} roster={tripData.roster} />
      <ExpenseSplit expense={expense} roster={tripData.roster} />
      <ExpenseReceipts tripData={tripData} expenseId={expenseId} />
      {isEditable && expense.expenseType === 'purchase' && (
        <Button
          variant="secondary"
          icon={ReceiptRefundIcon}
          label={t('expenses.detail.addRefund')}
          onPress={() =>
            navigation.navigate('ExpenseEdit', { tripId, refundedExpenseId: expenseId })
          }
        />
      )}
      <ExpenseHistory tripData={tripData} expenseId={expenseId} />
    </ScrollScreen>
  );
}
