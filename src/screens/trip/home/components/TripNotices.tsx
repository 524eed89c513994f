import { useTranslation } from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { Banner } from '@/components/common/Banner';
import { DownloadNotice } from '@/components/sync/DownloadNotice';
import type { TripData } from '@/domain/tripData';

import { ReplacedEditNotice } from './ReplacedEditNotice';

export function TripNotices({ tripData }: { tripData: TripData }) {
  const { t } = useTranslation();
  return (
    <>
      {tripData.access === 'active' ? (
        <ReplacedEditNotice tripData={tripData} />
      ) : (
        <Banner
          icon={LockClosedIcon}
          tone="other"
          message={t(`sync.notices.${tripData.access}`)}
          className="mx-4 mt-3"
        />
      )}
      <DownloadNotice tripData={tripData} className="mx-4 mt-3" />
    </>
  );
}
