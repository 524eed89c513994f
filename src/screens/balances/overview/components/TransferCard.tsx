import { twMerge } from 'tailwind-merge';

import { Card } from '@/components/common/Card';

import { TransferHeading } from '../../components/TransferHeading';
import { useBalanceText } from '../../hooks/useBalanceText';
import { PendingNote } from './PendingNote';
import { TransferActions, type TransferActionsProps } from './TransferActions';

export function TransferCard(props: TransferActionsProps) {
  const { tripData, transfer } = props;
  const text = useBalanceText(tripData);
  const title = text.describeTransfer(transfer, 'suggested');
  const involvesUser = text.isUser(transfer.fromId) || text.isUser(transfer.toId);
  const hasActions = tripData.access === 'active' && !transfer.isAwaitingConfirmation;

  return (
    <Card
      role="group"
      aria-label={title}
      className={twMerge('mb-3 gap-3', involvesUser && 'border-accent')}
    >
      <TransferHeading tripData={tripData} transfer={transfer} title={title} />
      {transfer.pendingSettlements.length > 0 && (
        <PendingNote tripData={tripData} transfer={transfer} />
      )}
      {hasActions && <TransferActions {...props} />}
    </Card>
  );
}
