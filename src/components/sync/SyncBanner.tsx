import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import CloudArrowUpIcon from 'react-native-heroicons/outline/CloudArrowUpIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import { twMerge } from 'tailwind-merge';

import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { useSheet } from '@/hooks/useSheet';

import { OutboxSheet } from './OutboxSheet';
import { RetryChip } from './RetryChip';
import { useSyncStatus } from './useSyncStatus';

/**
 * Shows a banner, with `className`, for each of: no network, a push that is being retried, and
 * failed ops. An op that is on its first attempt shows none.
 */
export function SyncBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { isOnline, isRetrying, nextRetryAt, pendingOps, failedOps } = useSyncStatus();
  const outboxSheet = useSheet();

  return (
    <>
      {!isOnline && pendingOps.length === 0 && (
        <Banner icon={SignalSlashIcon} message={t('sync.offline')} className={className} />
      )}
      {!isOnline && pendingOps.length > 0 && (
        <PressableScale className={className} onPress={outboxSheet.open}>
          <Banner
            icon={SignalSlashIcon}
            message={t('sync.offlineChanges', { count: pendingOps.length })}
            trailing={<Icon glyph={ChevronRightIcon} size={14} color="warning" />}
            className="pr-2.5"
          />
        </PressableScale>
      )}
      {isRetrying && (
        <View className={twMerge('flex-row items-center rounded-2xl bg-warning-tint', className)}>
          <PressableScale className="flex-1" onPress={outboxSheet.open}>
            <Banner
              icon={CloudArrowUpIcon}
              message={t('sync.pendingChanges', { count: pendingOps.length })}
              className="pr-1.5"
            />
          </PressableScale>
          <RetryChip nextRetryAt={nextRetryAt} />
        </View>
      )}
      {failedOps.length > 0 && (
        <PressableScale className={className} onPress={outboxSheet.open}>
          <Banner
            icon={ExclamationCircleIcon}
            tone="error"
            message={t('sync.failedChanges', { count: failedOps.length })}
            trailing={<Icon glyph={ChevronRightIcon} size={14} color="error" />}
            className="pr-2.5"
          />
        </PressableScale>
      )}
      <OutboxSheet {...outboxSheet.controls} failedOps={failedOps} pendingOps={pendingOps} />
    </>
  );
}
