import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/common/SectionHeading';
import { RecordHistory } from '@/components/history/RecordHistory';
import type { TripData } from '@/domain/tripData';

export function ExpenseHistory({ tripData, expenseId }: { tripData: TripData; expenseId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('history.title')} />
      <RecordHistory tripData={tripData} collection="expenses" recordId={expenseId} />
    </>
  );
}
