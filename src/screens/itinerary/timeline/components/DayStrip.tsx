import { memo, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';
import { parseLocalDate } from '@/domain/dates';
import type { ItineraryDay } from '@/domain/itinerary/itineraryDays';
import { useDateFormatter } from '@/hooks/useDateFormatter';

const TAB_WIDTH = 58;
const TAB_GAP = 8;
const GUTTER = 16;

interface DayStripProps {
  days: readonly ItineraryDay[];
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

/** A row of dates that keeps `selectedDate` centred. */
export function DayStrip({ days, selectedDate, today, onSelect }: DayStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedCenter = GUTTER + selectedIndex * (TAB_WIDTH + TAB_GAP) + TAB_WIDTH / 2;
  const scrollOffset = Math.max(selectedCenter - width / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <View className="pb-1.5 pt-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })
        }
        contentContainerStyle={{ gap: TAB_GAP, paddingHorizontal: GUTTER }}
      >
        {days.map(({ date, dayNumber }) => (
          <DayTab
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            isOutsideTrip={dayNumber === null}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface DayTabProps extends Pick<DayStripProps, 'onSelect'> {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isOutsideTrip: boolean;
}

const DayTab = memo(function DayTab({
  date,
  isSelected,
  isToday,
  isOutsideTrip,
  onSelect,
}: DayTabProps) {
  const { formatLongDate, formatWeekday } = useDateFormatter();
  const unselectedClasses = isOutsideTrip
    ? 'border-warning bg-warning-tint'
    : 'border-divider bg-surface';

  function selectDate() {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={formatLongDate(date)}
      onPress={selectDate}
      style={{ width: TAB_WIDTH }}
      className={twJoin(
        'items-center rounded-[20px] border pb-2.5 pt-2',
        isSelected ? 'border-accent bg-accent-tint' : unselectedClasses,
      )}
    >
      <Typography
        variant="caption"
        color={isSelected ? 'accent' : 'foregroundMuted'}
        numberOfLines={1}
      >
        {formatWeekday(date)}
      </Typography>
      <Typography variant="heading" color={isSelected ? 'accent' : 'foreground'}>
        {parseLocalDate(date).getDate()}
      </Typography>
      {isToday && <View className="absolute bottom-[5px] h-1 w-1 rounded-full bg-accent" />}
    </PressableScale>
  );
});
