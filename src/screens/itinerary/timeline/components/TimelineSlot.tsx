import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { Connectors } from '@/domain/itinerary/timelineRows';
import { MAX_FONT_SCALE } from '@/theme/typography';

const TIME_COLUMN_WIDTH = 42;

interface TimelineSlotProps extends Connectors {
  times: ReactNode;
  node: ReactNode;
  /** The distance from the top of the row to `node`. */
  nodeOffset: number;
}

/** The three columns of a timeline row: its times, a node on the vertical line, and its content. */
export function TimelineSlot({
  times,
  node,
  nodeOffset,
  hasLineAbove,
  hasLineBelow,
  children,
}: PropsWithChildren<TimelineSlotProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-2 px-4">
      <View
        className="items-end"
        style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
      >
        {times}
      </View>
      <View className="w-9 items-center">
        <View
          className={twJoin('w-0.5', hasLineAbove ? 'bg-border' : 'bg-transparent')}
          style={{ height: nodeOffset }}
        />
        {node}
        <View className={twJoin('w-0.5 flex-1', hasLineBelow ? 'bg-border' : 'bg-transparent')} />
      </View>
      <View className="flex-1 pb-2.5">{children}</View>
    </View>
  );
}
