import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useBottomInsets } from '@/hooks/useBottomInsets';

/** The height of a day header and one row. */
const MIN_DAY_HEIGHT = 130;

interface PlanFooterProps {
  listHeight: number;
  hasActivities: boolean;
  onShare: () => void;
}

/**
 * Ends the list, and is tall enough for the last day to scroll to the top. It is a row because
 * FlashList's `scrollToIndex` does not count the height of a `ListFooterComponent`.
 */
export function PlanFooter({ listHeight, hasActivities, onShare }: PlanFooterProps) {
  const { t } = useTranslation();
  const { floatingInset } = useBottomInsets();
  const minHeight = Math.max(listHeight - MIN_DAY_HEIGHT, 0);

  return (
    <View style={{ minHeight, paddingBottom: floatingInset }}>
      {hasActivities ? (
        <EmptyState
          illustration="plan"
          title={t('itinerary.footer.title')}
          message={t('itinerary.footer.message')}
        >
          <Button
            variant="secondary"
            icon={ShareIcon}
            label={t('itinerary.share.plan')}
            onPress={onShare}
          />
        </EmptyState>
      ) : (
        <EmptyState
          illustration="plan"
          title={t('itinerary.footer.emptyTitle')}
          message={t('itinerary.footer.emptyMessage')}
        />
      )}
    </View>
  );
}
