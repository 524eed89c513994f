import { useTranslation } from 'react-i18next';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

import { Banner } from '@/components/common/Banner';
import type { Currency } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';
import { exceedsUpiDailyLimit, UPI_DAILY_LIMIT_MINOR } from '@/domain/settling/upi';

interface DailyLimitBannerProps {
  amountMinor: number;
  currency: Currency;
}

/** Renders nothing unless `amountMinor` exceeds UPI's daily limit. */
export function DailyLimitBanner({ amountMinor, currency }: DailyLimitBannerProps) {
  const { t } = useTranslation();
  if (!exceedsUpiDailyLimit(amountMinor, currency)) return null;

  const limit = formatAmountMinor(UPI_DAILY_LIMIT_MINOR, currency);
  return (
    <Banner
      tone="accent"
      icon={InformationCircleIcon}
      message={t('payments.dailyLimit', { limit })}
    />
  );
}
