import { createContext, useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSheet } from '@/hooks/useSheet';

import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const {
    value: request,
    isOpen,
    open,
    close,
  } = useSheet<Confirmation & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => open({ ...confirmation, resolve })),
    [open],
  );

  function submitAnswer(isConfirmed: boolean) {
    close();
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          isOpen={isOpen}
          onClose={() => submitAnswer(false)}
          title={request.title}
          message={request.message}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => submitAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks in a sheet and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
