import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import type { UnavailableReason } from '@/domain/settling/availability';

export function BalancesUnavailable({ reason }: { reason: UnavailableReason }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow px-4 pb-8">
      <EmptyState
        illustration="problem"
        title={t(`balances.unavailable.${reason}.title`)}
        message={t(`balances.unavailable.${reason}.message`)}
      />
    </ScrollView>
  );
}
