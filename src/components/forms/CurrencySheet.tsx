import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { SheetControls } from '@/components/overlays/Sheet';
import { CURRENCY_CODES, type Currency } from '@/domain/currency';

interface CurrencySheetProps extends SheetControls {
  selectedValue: Currency;
  onSelect: (currency: Currency) => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  const { t } = useTranslation();
  const choices = CURRENCY_CODES.map((currency) => ({
    value: currency,
    label: t(`common.currencies.${currency}`),
    leading: (
      <View className="min-h-8 min-w-14 items-center justify-center rounded-full bg-surface-inset">
        <Typography variant="caption">{currency}</Typography>
      </View>
    ),
  }));
  return <ChoiceSheet title={t('common.currency')} choices={choices} {...props} />;
}
