import compact from 'lodash/compact';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/common/IconCircle';
import { Typography } from '@/components/common/Typography';
import { RecordHeading } from '@/components/history/RecordHeading';
import { useAccount, useAccountState } from '@/hooks/useAccount';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createParticipantNames } from '@/i18n/participantNames';
import type { OutboxOp } from '@/sync/outboxOp';

import { describeFailure, describeOp, getOpAction } from './describeOp';

/** Says what `op` changes and, if it failed, why. Its children are the buttons that resolve it. */
export function OutboxRow({ op, children }: PropsWithChildren<{ op: OutboxOp }>) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { userId } = useAccount();
  const tripName = useAccountState(
    (state) => op.tripId && state.tripSummaries[op.tripId]?.trip.name,
  );
  const roster = useAccountState((state) =>
    op.tripId ? state.trips[op.tripId]?.roster : undefined,
  );
  const names = roster && createParticipantNames(t, roster, userId);
  const { title, amount, icon, tone } = describeOp({ t, dates, names }, op);
  const action = getOpAction(op);
  const captions = [t(`sync.actions.${action}`), tripName, dates.formatInstant(op.createdAt)];

  return (
    <View className="flex-row gap-3 py-3">
      <IconCircle icon={icon} tone={tone} diameter={40} />
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <RecordHeading title={title} amount={amount} isDeleted={action === 'deleted'} />
          <Typography variant="caption" weight="regular" color="foregroundMuted">
            {compact(captions).join(' · ')}
          </Typography>
          {op.failureReason !== null && (
            <Typography variant="detail" color="error">
              {describeFailure(t, op.failureReason)}
            </Typography>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
