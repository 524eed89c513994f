import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { suggestShareTexts } from '@/domain/expense-form/participants';
import { SPLIT_MODES, type SplitMode } from '@/domain/expense-form/values';

import type { ExpenseForm } from '../hooks/useExpenseForm';
import { EvenSplit } from './EvenSplit';
import { TypedSplit } from './TypedSplit';

export function SplitCard({ form }: { form: ExpenseForm }) {
  const { t } = useTranslation();
  const { splitMode, splitTexts } = form.values.money;
  const { records, roster } = form.tripData;

  function changeMode(nextMode: SplitMode) {
    const shares =
      nextMode === 'shares' && isEmpty(splitTexts.shares)
        ? suggestShareTexts(records.expenses, roster, form.participantIds)
        : splitTexts.shares;
    form.changeMoney({ splitMode: nextMode, splitTexts: { ...splitTexts, shares } });
  }

  return (
    <Card className="gap-1.5 pb-2.5">
      <SegmentedControl
        options={SPLIT_MODES.map((value) => ({
          value,
          label: t(`expenseEdit.split.modes.${value}`),
        }))}
        value={splitMode}
        onChange={changeMode}
      />
      {splitMode === 'even' ? (
        <EvenSplit form={form} />
      ) : (
        <TypedSplit form={form} mode={splitMode} />
      )}
    </Card>
  );
}
