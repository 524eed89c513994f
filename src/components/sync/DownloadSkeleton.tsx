import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Stands for a first download. Listeners report no network error, so a timeout offers the retry. */
export function DownloadSkeleton() {
  const { t } = useTranslation();
  const retryAction = useAsyncAction(useAccount().actions.syncNow);
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTimedOut(true), DOWNLOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isTimedOut) return <SkeletonList />;
  return (
    <EmptyState
      illustration="problem"
      title={t('sync.slowDownload.title')}
      message={t('sync.slowDownload.message')}
    >
      <Button
        label={t('common.retry')}
        isPending={retryAction.isPending}
        onPress={retryAction.run}
      />
    </EmptyState>
  );
}
