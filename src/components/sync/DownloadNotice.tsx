import { useTranslation } from 'react-i18next';
import CloudArrowDownIcon from 'react-native-heroicons/outline/CloudArrowDownIcon';

import { Banner } from '@/components/common/Banner';
import type { TripData } from '@/domain/tripData';
import { useAccountState } from '@/hooks/useAccount';

/** Says that a trip's data is incomplete, unless its download is in progress. */
export function DownloadNotice({ tripData, className }: { tripData: TripData; className: string }) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const isActive = tripData.access === 'active';
  if (tripData.isDownloaded || (isActive && isOnline)) return null;

  return (
    <Banner
      icon={CloudArrowDownIcon}
      tone="accent"
      message={t(isActive ? 'sync.notices.notDownloaded' : 'sync.notices.incomplete')}
      className={className}
    />
  );
}
