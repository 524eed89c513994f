import { showToast } from '@/components/overlays/toast';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** Press handlers for the share sheet and the clipboard. */
export function useTextSharing() {
  const { textSharing } = useServices();
  const shareAction = useAsyncAction(textSharing.shareText);
  const copyAction = useAsyncAction(async (text: string, toastMessage: string) => {
    await textSharing.copyText(text);
    showToast({ message: toastMessage });
  });
  return { shareText: shareAction.run, copyText: copyAction.run };
}
