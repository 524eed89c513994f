import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import WifiIcon from 'react-native-heroicons/outline/WifiIcon';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Icon, type Glyph } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import { useAccountState } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface Consequence {
  icon: Glyph;
  text: string;
}

interface ConsequenceSheetProps extends SheetControls {
  title: string;
  /** A `false` entry is skipped. */
  consequences: readonly (Consequence | false)[];
  warningMessage?: string;
  /** Why the action is not possible now. Disables the confirm button. */
  blockingMessage?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
  onConfirm: () => Promise<void>;
}

function ConsequenceRow({ icon, text }: Consequence) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon glyph={icon} color="foregroundMuted" />
      <Typography variant="detail" className="flex-1">
        {text}
      </Typography>
    </View>
  );
}

/** A confirmation that lists what will happen, and shows progress until `onConfirm` settles. */
export function ConsequenceSheet({
  consequences,
  warningMessage,
  blockingMessage,
  confirmLabel,
  isDestructive = false,
  isDisabled = false,
  requiresNetwork = false,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConsequenceSheetProps>) {
  const { t } = useTranslation();
  const isOnline = useAccountState((state) => state.isOnline);
  const isNetworkMissing = requiresNetwork && !isOnline;
  const confirmAction = useAsyncAction(() => onConfirm().finally(sheetProps.onClose));

  return (
    <Sheet {...sheetProps}>
      {warningMessage !== undefined && (
        <Banner icon={ExclamationTriangleIcon} message={warningMessage} />
      )}
      <View className="gap-3 rounded-2xl bg-surface-inset p-3.5">
        {consequences
          .filter((consequence) => consequence !== false)
          .map((consequence) => (
            <ConsequenceRow key={consequence.text} {...consequence} />
          ))}
        {requiresNetwork && isOnline && (
          <ConsequenceRow icon={WifiIcon} text={t('members.requiresNetwork')} />
        )}
      </View>
      {children}
      {isNetworkMissing && <Banner icon={SignalSlashIcon} message={t('errors.action.offline')} />}
      {blockingMessage !== undefined && (
        <Banner tone="error" icon={ExclamationCircleIcon} message={blockingMessage} />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isDisabled || isNetworkMissing || blockingMessage !== undefined}
        isPending={confirmAction.isPending}
        onPress={confirmAction.run}
      />
      <Button
        label={t(confirmAction.isPending ? 'common.close' : 'common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
