import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/components/common/CategoryIcon';
import { Typography } from '@/components/common/Typography';
import { listOccurrenceTimes } from '@/domain/itinerary/occurrences';
import type { Connectors } from '@/domain/itinerary/timelineRows';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteActivity } from '@/hooks/useDeleteActivity';

import { ActivityCard, type ActivityCardProps } from './ActivityCard';
import { SwipeToDelete } from './SwipeToDelete';
import { TimelineSlot } from './TimelineSlot';

interface ActivityRowProps extends Connectors, Omit<ActivityCardProps, 'isDisabled' | 'onPress'> {
  tripId: string;
  isEditable: boolean;
}

export const ActivityRow = memo(function ActivityRow({
  tripId,
  isEditable,
  hasLineAbove,
  hasLineBelow,
  ...cardProps
}: ActivityRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteAction = useAsyncAction(useDeleteActivity(tripId));
  const { activity } = cardProps.occurrence;
  const [firstTime, secondTime] = listOccurrenceTimes(cardProps.occurrence);

  function editActivity() {
    navigation.navigate('ActivityEdit', { tripId, activityId: activity.id });
  }

  return (
    <TimelineSlot
      hasLineAbove={hasLineAbove}
      hasLineBelow={hasLineBelow}
      times={
        firstTime !== undefined && (
          <View accessible className="min-h-14 items-end justify-center">
            <Typography variant="label" weight="semibold">
              {firstTime}
            </Typography>
            {secondTime !== undefined && (
              <Typography variant="caption" color="foregroundMuted">
                {secondTime}
              </Typography>
            )}
          </View>
        )
      }
      node={
        <View accessible role="img" aria-label={t(`common.categories.${activity.category}`)}>
          <CategoryIcon category={activity.category} diameter={36} />
        </View>
      }
      nodeOffset={10}
    >
      <SwipeToDelete
        recordId={activity.id}
        isEnabled={isEditable}
        onDelete={() => deleteAction.run(activity)}
      >
        {(isSwiping) => (
          <ActivityCard
            {...cardProps}
            isDisabled={isSwiping}
            onPress={isEditable ? editActivity : undefined}
          />
        )}
      </SwipeToDelete>
    </TimelineSlot>
  );
});
