import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContactLabel } from '@/hooks/useContactLabel';
import { useSession } from '@/hooks/useStores';

/** Returns a press handler that asks first, with a warning if the outbox is not empty. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const contact = useContactLabel();
  const { store } = useAccount();
  const signOut = useSession((state) => state.signOut);

  function confirmSignOut(unsyncedCount: number) {
    if (unsyncedCount === 0) {
      return confirm({
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message', { contact }),
        confirmLabel: t('settings.signOut.confirm'),
      });
    }
    return confirm({
      title: t('settings.signOut.unsyncedTitle', { count: unsyncedCount }),
      message: t('settings.signOut.unsyncedMessage', { contact }),
      confirmLabel: t('settings.signOut.unsyncedConfirm'),
      isDestructive: true,
    });
  }

  return useAsyncAction(async () => {
    if (await confirmSignOut(store.getState().outbox.length)) await signOut();
  }).run;
}
