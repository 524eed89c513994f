import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import { twJoin } from 'tailwind-merge';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';
import { listDates, type DateRange } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';

/** Any Sunday-to-Saturday week, as the source of the weekday names. */
const WEEK_DATES = listDates({ startDate: '2023-01-01', endDate: '2023-01-07' });
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface DateRangeCalendarProps {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

/** The first tap selects one day, the second extends the range to it, and the third starts over. */
export function DateRangeCalendar({ value, onChange }: DateRangeCalendarProps) {
  const today = useToday();
  const [initialDate] = useState(value?.startDate ?? today);
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDay({ dateString }: DateData) {
    playSelectionHaptic();
    const isEndDate = anchorDate !== null && anchorDate <= dateString;
    setAnchorDate(isEndDate ? null : dateString);
    onChange({ startDate: isEndDate ? anchorDate : dateString, endDate: dateString });
  }

  const markedDates = Object.fromEntries(
    (value ? listDates(value) : []).map((date) => [
      date,
      {
        selected: true,
        startingDay: date === value?.startDate,
        endingDay: date === value?.endDate,
      },
    ]),
  );

  return (
    <Card className="px-1 py-1.5">
      <Calendar
        initialDate={initialDate}
        markingType="period"
        markedDates={markedDates}
        onDayPress={selectDay}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </Card>
  );
}

interface CalendarHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (monthOffset: number) => void;
}

function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday } = useDateFormatter();
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="plain"
          icon={ChevronLeftIcon}
          label={t('trips.form.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Typography accessibilityLiveRegion="polite" weight="semibold">
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </Typography>
        <IconButton
          variant="plain"
          icon={ChevronRightIcon}
          label={t('trips.form.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEK_DATES.map((date) => (
          <Typography
            key={date}
            variant="caption"
            color="foregroundMuted"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {formatWeekday(date)}
          </Typography>
        ))}
      </View>
    </>
  );
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; startingDay?: boolean; endingDay?: boolean };
  onPress?: (date: DateData) => void;
}

function CalendarDay({ date, state, marking = {}, onPress }: CalendarDayProps) {
  const { formatLongDate } = useDateFormatter();
  if (!date) return null;
  const { selected = false, startingDay, endingDay } = marking;
  const isEndpoint = startingDay || endingDay;

  return (
    <PressableScale
      aria-label={formatLongDate(date.dateString)}
      aria-selected={selected}
      onPress={() => onPress?.(date)}
      className={twJoin(
        'h-11 self-stretch',
        selected && 'bg-accent-tint',
        startingDay && 'rounded-l-full',
        endingDay && 'rounded-r-full',
      )}
    >
      <View
        // Android loses the radius of a flattened view that gains a background.
        collapsable={false}
        className={twJoin(
          'flex-1 items-center justify-center rounded-full',
          isEndpoint && 'bg-primary',
          state === 'today' && !selected && 'border border-accent',
        )}
      >
        <Typography
          weight={selected ? 'semibold' : 'regular'}
          color={isEndpoint ? 'onPrimary' : 'foreground'}
        >
          {date.day}
        </Typography>
      </View>
    </PressableScale>
  );
}
