import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { Transfer } from '@/domain/balances';
import { listBalanceGroups } from '@/domain/settling/balanceGroups';
import { getUpiPayment } from '@/domain/settling/upi';
import type { TripData } from '@/domain/tripData';
import { buildUpiLink } from '@/domain/upiLink';
import type { ParticipantNames } from '@/i18n/participantNames';

import { createBalanceText } from '../balanceText';

/** Text for the share sheet. Other people read it, so it names the user instead of saying "you". */
export function createSharedMessages(
  t: TFunction,
  tripData: TripData,
  getName: ParticipantNames['getName'],
) {
  const { trip, roster, balances, records } = tripData;
  const thirdPersonNames = { getName, getLabel: getName, isUser: () => false };
  const text = createBalanceText(t, thirdPersonNames, trip.currency);

  function formatField(label: string, value: string): string {
    return t('common.fieldValue', { label, value });
  }

  function formatTransfer(transfer: Transfer, stage: 'suggested' | 'unconfirmed'): string {
    const title = text.describeTransfer(transfer, stage);
    return formatField(title, text.formatAmount(transfer.amountMinor));
  }

  function buildSummary(): string {
    const balanceLines = listBalanceGroups(roster, balances).map((group) =>
      text.describeBalance(group, group.parts.length),
    );
    const transferLines = balances.transfers.map((transfer) =>
      compact([formatTransfer(transfer, 'suggested'), getUpiPayment(tripData, transfer)?.vpa]).join(
        ' · ',
      ),
    );
    const pendingLines = records.settlements
      .filter(({ status }) => status === 'pending')
      .map((settlement) => formatTransfer(settlement, 'unconfirmed'));

    return [
      { heading: t('balances.summary.heading', { tripName: trip.name }), lines: balanceLines },
      {
        heading: t('balances.transferCount', { count: transferLines.length }),
        lines: transferLines,
      },
      { heading: t('payments.status.pending'), lines: pendingLines },
    ]
      .filter(({ lines }) => lines.length > 0)
      .map(({ heading, lines }) => [heading, ...lines].join('\n'))
      .join('\n\n');
  }

  /** Spells out the VPA, because chat apps do not make a `upi://` link tappable. */
  function buildRequest(transfer: Transfer): string {
    const upiPayment = getUpiPayment(tripData, transfer);
    const request = t('balances.request.message', {
      from: getName(transfer.fromId),
      to: getName(transfer.toId),
      amount: text.formatAmount(transfer.amountMinor),
      tripName: trip.name,
    });
    if (!upiPayment) return request;
    const vpaLine = formatField(t('payments.vpa'), upiPayment.vpa);
    return [request, vpaLine, buildUpiLink(upiPayment)].join('\n');
  }

  function buildVpaRequest({ toId, amountMinor }: Transfer): string {
    return t('balances.missingVpa.message', {
      name: getName(toId),
      amount: text.formatAmount(amountMinor),
      tripName: trip.name,
    });
  }

  return { buildSummary, buildRequest, buildVpaRequest };
}
