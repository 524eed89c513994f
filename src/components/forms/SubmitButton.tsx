import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';

import { FieldError } from './FieldError';

interface SubmitButtonProps {
  /** The result of `useAsyncAction` with inline errors. */
  action: { run: () => void; errorMessage: string | undefined };
  /** Defaults to "Save". */
  label?: string;
  isDisabled?: boolean;
}

/** A form's main button, under the error of its last attempt. */
export function SubmitButton({ action, label, isDisabled }: SubmitButtonProps) {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={action.errorMessage} />
      <Button label={label ?? t('common.save')} isDisabled={isDisabled} onPress={action.run} />
    </>
  );
}
