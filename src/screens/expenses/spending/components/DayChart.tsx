import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Typography } from '@/components/common/Typography';
import type { Currency } from '@/domain/currency';
import { parseLocalDate } from '@/domain/dates';
import { getCompactAmount } from '@/domain/spending/compactAmount';
import type { DayTotal } from '@/domain/spending/totals';
import { useColors } from '@/theme/ThemeProvider';

const CHART_HEIGHT = 96;
const BAR_GAP = 8;
const MIN_SLOT_WIDTH = 36;
const MAX_SLOT_WIDTH = 72;
const LABEL_LINE_HEIGHT = 19;
/** The chart has no room under its bars for larger text. */
const MAX_LABEL_SCALE = 1.3;

interface DayChartProps {
  days: DayTotal[];
  currency: Currency;
  width: number;
}

function ChartLabel({ text }: { text: string }) {
  return (
    <Typography
      variant="caption"
      color="foregroundMuted"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      className="text-center"
    >
      {text}
    </Typography>
  );
}

/** If the days overflow `width`, the last visible bar is cut in half to show that the chart scrolls. */
function getSlotWidth(width: number, dayCount: number, labelScale: number): number {
  const fittingCount = Math.max(1, Math.floor(width / (MIN_SLOT_WIDTH * labelScale)));
  return Math.min(
    width / (dayCount > fittingCount ? fittingCount - 0.5 : dayCount),
    MAX_SLOT_WIDTH,
  );
}

export function DayChart({ days, currency, width }: DayChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const labelScale = clamp(useWindowDimensions().fontScale, 1, MAX_LABEL_SCALE);
  const labelHeight = Math.ceil(LABEL_LINE_HEIGHT * labelScale);
  // In Hindi, Bengali and Punjabi the unit of an amount takes a second line.
  const amountLabelHeight = labelHeight * 2;
  const slotWidth = getSlotWidth(width, days.length, labelScale);

  function formatCompactAmount(amountMinor: number): string {
    const { value, unit } = getCompactAmount(amountMinor, currency);
    return unit ? t(`spending.compact.${unit}`, { value }) : String(value);
  }

  const maxMinor = Math.max(1, ...days.map((day) => day.totalMinor));
  const bars = days.map(({ date, totalMinor }) => ({
    // A day with more refunds than purchases keeps its negative label above an empty bar.
    value: (Math.max(totalMinor, 0) / maxMinor) * 100,
    frontColor: totalMinor > 0 ? colors.accent : colors.divider,
    labelComponent: () => <ChartLabel text={String(parseLocalDate(date).getDate())} />,
    topLabelComponent: () =>
      totalMinor !== 0 && <ChartLabel text={formatCompactAmount(totalMinor)} />,
  }));

  return (
    <BarChart
      data={bars}
      maxValue={100}
      width={width}
      height={CHART_HEIGHT}
      minHeight={4}
      barWidth={slotWidth - BAR_GAP}
      barBorderRadius={6}
      spacing={BAR_GAP}
      initialSpacing={BAR_GAP / 2}
      endSpacing={BAR_GAP / 4}
      xAxisLabelsHeight={labelHeight}
      yAxisExtraHeight={amountLabelHeight}
      topLabelContainerStyle={{
        top: -amountLabelHeight,
        left: -BAR_GAP / 2,
        width: slotWidth,
        height: amountLabelHeight,
      }}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideAxesAndRules
      disablePress
    />
  );
}
