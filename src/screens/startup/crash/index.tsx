import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { FailureView } from '@/components/app/FailureView';
import { Button } from '@/components/common/Button';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <FailureView title={t('errors.crash.title')} message={t('errors.crash.message')}>
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
    </FailureView>
  );
}
