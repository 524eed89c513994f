import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card } from '@/components/common/Card';
import { CategoryIcon } from '@/components/common/CategoryIcon';
import { StatTile } from '@/components/common/StatTile';
import { Typography } from '@/components/common/Typography';
import type { Currency } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';
import type { CategoryTotal, Spending } from '@/domain/spending/totals';
import { useColors } from '@/theme/ThemeProvider';

const OUTER_RADIUS = 96;
const INNER_RADIUS = 72;
/** The longest total that fits inside the ring in the `title` variant. */
const MAX_LARGE_TOTAL_LENGTH = 10;

function CategoryRing({ categories, total }: { categories: CategoryTotal[]; total: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const slices = categories
    .filter(({ totalMinor }) => totalMinor > 0)
    .map(({ category, totalMinor }) => ({ value: totalMinor, color: colors[category] }));

  return (
    <View className="items-center justify-center">
      <View aria-hidden className="pointer-events-none">
        <PieChart
          donut
          data={slices.length > 0 ? slices : [{ value: 1, color: colors.divider }]}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={3}
        />
      </View>
      <View accessible role="summary" className="absolute w-32 items-center">
        <Typography variant="caption" color="foregroundMuted" className="text-center">
          {t('expenses.tripTotal')}
        </Typography>
        <Typography
          variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'body' : 'title'}
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total}
        </Typography>
      </View>
    </View>
  );
}

export function CategoryCard({ spending, currency }: { spending: Spending; currency: Currency }) {
  const { t } = useTranslation();
  const { categories, ownPosition } = spending;

  return (
    <Card className="gap-3">
      <CategoryRing
        categories={categories}
        total={formatAmountMinor(spending.totalMinor, currency)}
      />
      <View role="list" className="gap-2">
        {categories.map(({ category, totalMinor, percent }) => (
          <View
            key={category}
            accessible
            role="listitem"
            className="flex-row flex-wrap items-center gap-x-3"
          >
            <CategoryIcon category={category} diameter={32} />
            <Typography className="grow">{t(`common.categories.${category}`)}</Typography>
            {percent !== null && (
              <Typography variant="detail" color="foregroundMuted">
                {percent === 0 ? '<1%' : `${percent}%`}
              </Typography>
            )}
            <Typography weight="medium" className="ml-auto min-w-20 text-right">
              {formatAmountMinor(totalMinor, currency)}
            </Typography>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={t('expenses.detail.ownPayment.purchase')}
          value={formatAmountMinor(ownPosition.paidMinor, currency)}
        />
        <StatTile
          label={t('expenses.yourShare')}
          value={formatAmountMinor(ownPosition.shareMinor, currency)}
        />
      </View>
    </Card>
  );
}
