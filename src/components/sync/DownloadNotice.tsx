import { useTranslation } from 'react-i18next';
import CloudArrowDownIcon from 'react-native-heroicons/outline/CloudArrowDownIcon';

import { Banner } from '@/components/common/Banner';
import type { TripData } from '@/domain/tripData';
import { useAccountState } from '@/hooks/useAccount';

function getNoticeKey({ access, isDownloaded, isUpdateRequired }: TripData, isOnline: boolean) {
  if (isUpdateRequired) return 'updateRequired';
  if (isDownloaded) return null;
  if (access !== 'active') return 'incomplete';
  return isOnline ? null : 'notDownloaded';
}

/** Says why a trip's data is incomplete, unless its download is in progress. */
export function DownloadNotice({
  tripData,
  className,
}: {
  tripData: TripData;
  className?: string;
}) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const noticeKey = getNoticeKey(tripData, isOnline);
  if (noticeKey === null) return null;

  return (
    <Banner
      icon={CloudArrowDownIcon}
      tone="accent"
      message={t(`sync.notices.${noticeKey}`)}
      className={className}
    />
  );
}
