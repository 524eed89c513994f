import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';
import Square2StackIcon from 'react-native-heroicons/outline/Square2StackIcon';
import { twJoin } from 'tailwind-merge';

import { Badge } from '@/components/common/Badge';
import { Icon, type Glyph } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { UnsyncedMarker } from '@/components/sync/UnsyncedMarker';
import type { Occurrence } from '@/domain/itinerary/occurrences';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useOpenMap } from '@/hooks/useOpenMap';
import { formatContinuation } from '@/i18n/planText';

const CONTENT_CLASSES = 'min-h-[54px] justify-center gap-0.5 px-3.5 py-2.5';
const NOTES_PREVIEW_LINE_COUNT = 2;

export interface ActivityCardProps {
  occurrence: Occurrence;
  /** Undefined if no expense is linked to the activity. */
  costText: string | undefined;
  isOverlapping: boolean;
  isUnsynced: boolean;
  isDisabled: boolean;
  /** Without it the card is read-only and shows the notes in full. */
  onPress?: () => void;
}

export function ActivityCard({
  occurrence,
  costText,
  isOverlapping,
  isUnsynced,
  isDisabled,
  onPress,
}: ActivityCardProps) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const continuation = formatContinuation(t, useDateFormatter(), occurrence);
  const { title, place, notes } = occurrence.activity;

  const content = (
    <>
      <View className={twJoin('flex-row items-center gap-1.5', place !== null && 'pr-6')}>
        <Typography weight="semibold" className="shrink">
          {title}
        </Typography>
        {isUnsynced && <UnsyncedMarker />}
      </View>
      {continuation !== null && <DetailLine icon={MoonIcon} text={continuation} />}
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        {place !== null && <DetailLine icon={MapPinIcon} text={place} />}
        {isOverlapping && (
          <Badge tone="warning" icon={Square2StackIcon} label={t('itinerary.activity.overlaps')} />
        )}
        {occurrence.isFirstDay && costText !== undefined && <Badge label={costText} />}
      </View>
      {occurrence.isFirstDay && notes !== null && (
        <Typography
          variant="detail"
          color="foregroundMuted"
          numberOfLines={onPress && NOTES_PREVIEW_LINE_COUNT}
        >
          {notes}
        </Typography>
      )}
    </>
  );

  return (
    <View className="rounded-3xl border border-divider bg-surface">
      {onPress ? (
        <PressableScale disabled={isDisabled} onPress={onPress} className={CONTENT_CLASSES}>
          {content}
        </PressableScale>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {place !== null && (
        <PressableScale
          role="link"
          disabled={isDisabled}
          aria-label={t('itinerary.activity.openMap', { place })}
          onPress={() => openMap(place)}
          className="absolute right-0 top-0 h-11 w-11 items-center pt-[11px]"
        >
          <Icon glyph={MapIcon} size={18} color="accent" />
        </PressableScale>
      )}
    </View>
  );
}

function DetailLine({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <View className="min-h-6 max-w-full grow flex-row items-center gap-1">
      <Icon glyph={icon} size={15} color="foregroundMuted" />
      <Typography variant="detail" color="foregroundMuted" numberOfLines={2} className="shrink">
        {text}
      </Typography>
    </View>
  );
}
