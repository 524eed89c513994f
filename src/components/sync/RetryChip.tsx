import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { playSelectionHaptic } from '@/device/haptics';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';

/** Counts down to `nextRetryAt`, which is null during an attempt. A press skips the delay. */
export function RetryChip({ nextRetryAt }: { nextRetryAt: number | null }) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const isPushing = nextRetryAt === null;

  function retryNow() {
    playSelectionHaptic();
    // Not awaited: `syncNow` also waits for downloads, and the next countdown must stay pressable.
    void actions.syncNow();
  }

  return (
    <PressableScale
      aria-label={t(isPushing ? 'sync.syncing' : 'sync.retryNow')}
      disabled={isPushing}
      className="min-h-11 max-w-[50%] justify-center py-1.5 pr-1.5"
      onPress={retryNow}
    >
      <View className="min-h-8 min-w-[112px] flex-row items-center justify-center gap-1 rounded-xl bg-surface px-2">
        <Icon glyph={ArrowPathIcon} size={14} color="warning" />
        {isPushing ? (
          <ChipLabel text={t('sync.syncing')} />
        ) : (
          <Countdown key={nextRetryAt} endsAt={nextRetryAt} />
        )}
      </View>
    </PressableScale>
  );
}

function Countdown({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation();
  const remainingMs = endsAt - useNow(millisecondsInSecond);
  const seconds = Math.max(1, Math.ceil(remainingMs / millisecondsInSecond));
  return <ChipLabel text={t('sync.retryIn', { seconds })} />;
}

function ChipLabel({ text }: { text: string }) {
  return (
    <Typography variant="caption" color="warning" className="shrink">
      {text}
    </Typography>
  );
}
