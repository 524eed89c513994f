import type { TFunction } from 'i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import {
  describeRecord,
  type RecordDescription,
  type RecordTextContext,
} from '@/components/history/describeRecord';
import type { HistoryCollection, RecordVersion } from '@/domain/history/entries';
import {
  isRevisionOp,
  isTripDeletion,
  type FailureReason,
  type OutboxOp,
  type RevisionChange,
} from '@/sync/outboxOp';

function getRecordVersion<C extends HistoryCollection>(op: RevisionChange<C>): RecordVersion<C> {
  return { collection: op.entity, record: op.payload };
}

export function describeOp(
  context: RecordTextContext,
  op: OutboxOp,
): Omit<RecordDescription, 'kind'> {
  const { t, names } = context;
  switch (op.entity) {
    case 'profile':
    case 'member':
      return { title: t(`sync.entities.${op.entity}`), icon: UserIcon, tone: 'accent' };
    case 'newTrip':
    case 'trip':
      return { title: t(`sync.entities.${op.entity}`), icon: MapIcon, tone: 'accent' };
    case 'newGuest':
    case 'guest': {
      const name = op.payload.displayName ?? names?.getName(op.entityId);
      return { title: name ?? t('sync.entities.guest'), icon: UserIcon, tone: 'other' };
    }
    case 'receiptCounts':
      return { title: t('sync.entities.receiptCounts'), icon: PhotoIcon, tone: 'other' };
    default:
      return describeRecord(context, getRecordVersion<HistoryCollection>(op));
  }
}

export function getOpAction(op: OutboxOp) {
  if (isTripDeletion(op) || ('deleted' in op.payload && op.payload.deleted)) return 'deleted';
  if (isRevisionOp(op)) return op.payload.baseRevisionId === null ? 'added' : 'edited';
  return op.entity === 'newTrip' || op.entity === 'newGuest' ? 'added' : 'edited';
}

export function describeFailure(t: TFunction, reason: FailureReason): string {
  switch (reason) {
    case 'notMember':
    case 'removedFromTrip':
    case 'tripDeleted':
    case 'notOwner':
      return t(`sync.failures.${reason}`);
    default:
      return t('sync.failures.rejected');
  }
}
