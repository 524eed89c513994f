import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/common/SectionLabel';
import { RecordHistory } from '@/components/history/RecordHistory';
import type { TripData } from '@/domain/tripData';

export function ExpenseHistory({ tripData, expenseId }: { tripData: TripData; expenseId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('history.title')} />
      <RecordHistory tripData={tripData} collection="expenses" recordId={expenseId} />
    </>
  );
}
