import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { FieldError } from '@/components/forms/FieldError';
import { showToast } from '@/components/overlays/toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useStores';

interface ResendControlProps {
  contact: string;
  resendAt: number;
  onResent: (nextResendAt: number) => void;
}

export function ResendControl({ contact, resendAt, onResent }: ResendControlProps) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const requestCode = useSession((state) => state.requestCode);
  const remainingSeconds = Math.ceil(
    (resendAt - useNow(millisecondsInSecond)) / millisecondsInSecond,
  );
  const resendAction = useAsyncAction(async () => {
    const { resendDelayMs } = await requestCode(contact);
    onResent(getNow() + resendDelayMs);
    showToast({ message: t('auth.code.resent') });
  }, 'inline');

  if (remainingSeconds > 0) {
    const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
    return (
      <Typography variant="detail" color="foregroundMuted" className="text-center">
        {t('auth.code.resendIn', { time })}
      </Typography>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('auth.code.resend')}
        isPending={resendAction.isPending}
        onPress={resendAction.run}
      />
      <FieldError message={resendAction.errorMessage} />
    </>
  );
}
