import { useTranslation } from 'react-i18next';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';

import { SectionHeading } from '@/components/common/SectionHeading';
import { TextButton } from '@/components/common/TextButton';
import type { TripData } from '@/domain/tripData';

import { useBalanceSharing } from '../hooks/useBalanceSharing';

export function TransferSectionHeading({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  const { shareSummary } = useBalanceSharing(tripData);
  return (
    <SectionHeading
      title={t('balances.transferCount', { count: tripData.balances.transfers.length })}
      trailing={<TextButton icon={ShareIcon} label={t('common.share')} onPress={shareSummary} />}
    />
  );
}
