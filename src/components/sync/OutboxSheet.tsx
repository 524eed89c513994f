import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TextButton } from '@/components/common/TextButton';
import { Sheet, type SheetControls } from '@/components/overlays/Sheet';
import { usePagination } from '@/hooks/usePagination';
import type { OutboxOp } from '@/sync/outboxOp';

import { BulkOpButtons, FailedOpButtons } from './FailedOpButtons';
import { OutboxRow } from './OutboxRow';
import { useFailedOpActions, type FailedOpActions } from './useFailedOpActions';

const PAGE_SIZE = 20;

interface OutboxSheetProps extends SheetControls {
  failedOps: readonly OutboxOp[];
  pendingOps: readonly OutboxOp[];
}

export function OutboxSheet({ failedOps, pendingOps, ...controls }: OutboxSheetProps) {
  const { t } = useTranslation();
  const actions = useFailedOpActions();
  const isEmpty = failedOps.length + pendingOps.length === 0;

  return (
    <Sheet
      {...controls}
      title={t(isEmpty ? 'sync.outbox.emptyTitle' : 'sync.outbox.title')}
      message={t(isEmpty ? 'sync.outbox.emptyMessage' : 'sync.outbox.message')}
    >
      {failedOps.length > 0 && <OutboxSection status="failed" ops={failedOps} actions={actions} />}
      {pendingOps.length > 0 && <OutboxSection status="pending" ops={pendingOps} />}
      <Button label={t('common.done')} variant="secondary" onPress={controls.onClose} />
    </Sheet>
  );
}

interface OutboxSectionProps {
  status: OutboxOp['status'];
  /** Oldest first. The section shows the newest first. */
  ops: readonly OutboxOp[];
  actions?: FailedOpActions;
}

function OutboxSection({ status, ops, actions }: OutboxSectionProps) {
  const { t } = useTranslation();
  const { visibleItems, hasNextPage, showNextPage } = usePagination([...ops].reverse(), PAGE_SIZE);

  return (
    <>
      <SectionHeading title={t(`sync.outbox.${status}`, { total: ops.length })} />
      {actions && ops.length > 1 && <BulkOpButtons ops={ops} actions={actions} />}
      <ListCard>
        {visibleItems.map((op) => (
          <OutboxRow key={op.id} op={op}>
            {actions && <FailedOpButtons op={op} actions={actions} />}
          </OutboxRow>
        ))}
        {hasNextPage && <TextButton label={t('history.showMore')} onPress={showNextPage} />}
      </ListCard>
    </>
  );
}
