import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { showToast } from '@/components/overlays/toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContactLabel } from '@/hooks/useContactLabel';
import { useSession } from '@/hooks/useStores';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const contact = useContactLabel();
  const deleteAccount = useSession((state) => state.deleteAccount);

  // Both outcomes are toasts, which still appear if the user leaves the screen during the request.
  const deleteAction = useAsyncAction(async () => {
    await deleteAccount();
    // At the bottom, the toast would cover the sign-in form.
    showToast({ message: t('settings.deletion.done') }, 'top');
  });

  const confirmAction = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { contact }),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.run();
  });

  return { requestDeletion: confirmAction.run, isDeleting: deleteAction.isPending };
}
