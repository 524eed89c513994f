import { useTranslation } from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { Banner } from '@/components/common/Banner';
import type { TripData } from '@/domain/tripData';

export function ReadOnlyNotice({
  tripData: { access },
  className,
}: {
  tripData: TripData;
  className?: string;
}) {
  const { t } = useTranslation();
  if (access === 'active') return null;

  return (
    <Banner
      icon={LockClosedIcon}
      tone="other"
      message={t(`sync.notices.${access}`)}
      className={className}
    />
  );
}
