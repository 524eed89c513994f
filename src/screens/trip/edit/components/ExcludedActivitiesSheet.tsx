import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CategoryIcon } from '@/components/common/CategoryIcon';
import { ListRow } from '@/components/common/ListRow';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { Sheet } from '@/components/overlays/Sheet';
import { clampDate } from '@/domain/itinerary/reschedule';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import type { ExclusionPrompt } from '../hooks/usePlanChanges';

const MAX_PREVIEW_COUNT = 3;

/** Asks whether to move or delete the activities that the new dates leave outside the trip. */
export function ExcludedActivitiesSheet({ prompt }: { prompt: ExclusionPrompt }) {
  const { t } = useTranslation();
  const { formatMediumDate } = useDateFormatter();
  const { question, controls, submitAnswer } = prompt;
  if (!question) return null;

  const { activities, nextRange } = question;
  const count = activities.length;
  const previews = sortBy(activities, ['dayId', 'startTime']).slice(0, MAX_PREVIEW_COUNT);
  const [targetDate, otherTargetDate] = uniq(
    activities.map(({ dayId }) => clampDate(dayId, nextRange)),
  );
  const moveLabel =
    targetDate && !otherTargetDate
      ? t('itinerary.tripEdit.excluded.moveToDate', { date: formatMediumDate(targetDate) })
      : t('itinerary.tripEdit.excluded.moveToNearest');

  return (
    <Sheet
      {...controls}
      title={t('itinerary.tripEdit.excluded.title', { count })}
      message={t('itinerary.tripEdit.excluded.message')}
    >
      <View className="rounded-3xl bg-surface-inset px-4 py-1">
        {previews.map(({ id, title, dayId, category }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatMediumDate(dayId)}
            leading={<CategoryIcon category={category} diameter={36} />}
          />
        ))}
        {count > previews.length && (
          <Typography variant="label" color="foregroundMuted" className="pb-2.5 pl-12">
            {t('itinerary.tripEdit.excluded.more', { hiddenCount: count - previews.length })}
          </Typography>
        )}
      </View>
      <Button label={moveLabel} onPress={() => submitAnswer('move')} />
      <Button
        variant="destructive"
        label={t('itinerary.tripEdit.excluded.delete', { count })}
        onPress={() => submitAnswer('delete')}
      />
      <TextButton label={t('common.cancel')} onPress={controls.onClose} />
    </Sheet>
  );
}
