import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/ConfirmProvider';
import { playSuccessHaptic } from '@/device/haptics';

/**
 * Asks before any navigation discards a form that `isDirty`. Returns `saveAndExit`, which awaits
 * `save` and then leaves without asking, by `exitAction` or by going back. A `save` that resolves
 * to false keeps the form open. After a successful save, further calls do nothing, so a tap during
 * the exit transition cannot save twice.
 */
export function useFormExit(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  async function confirmDiscard(action: NavigationAction) {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else void confirmDiscard(data.action);
  });

  return async function saveAndExit(
    save: () => Promise<boolean | void>,
    exitAction?: NavigationAction,
  ): Promise<void> {
    if (isSavedRef.current || (await save()) === false) return;
    isSavedRef.current = true;
    playSuccessHaptic();
    if (exitAction) navigation.dispatch(exitAction);
    else navigation.goBack();
  };
}
