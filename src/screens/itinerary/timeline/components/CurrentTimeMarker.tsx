import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import type { Connectors } from '@/domain/itinerary/timelineRows';

import { TimelineSlot } from './TimelineSlot';

export function CurrentTimeMarker({ time, ...connectors }: Connectors & { time: string }) {
  const { t } = useTranslation();
  return (
    <TimelineSlot
      {...connectors}
      times={
        <Typography
          aria-label={t('itinerary.currentTime', { time })}
          variant="caption"
          color="accent"
        >
          {time}
        </Typography>
      }
      node={<View className="h-3 w-3 rounded-full bg-accent" />}
      nodeOffset={3}
    >
      <View className="-ml-7 my-2 h-0.5 rounded-full bg-accent" />
    </TimelineSlot>
  );
}
