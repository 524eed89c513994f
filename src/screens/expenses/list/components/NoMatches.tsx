import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** Stays at the top of the list, clear of the add button. */
export function NoMatches() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View className="px-3 pt-3">
      <EmptyState
        illustration={isNarrow ? undefined : 'noMatches'}
        title={t('expenses.noMatches.title')}
        message={t('expenses.noMatches.message')}
      />
    </View>
  );
}
