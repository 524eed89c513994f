import type { TFunction } from 'i18next';

import type { Transfer } from '@/domain/balances';
import type { Currency } from '@/domain/currency';
import { formatAmountMinor } from '@/domain/money';
import type { ParticipantBalance } from '@/domain/settling/balanceGroups';
import type { ParticipantNames } from '@/i18n/participantNames';

export type BalanceText = ReturnType<typeof createBalanceText>;

/** The wording of one trip's nets and transfers. */
export function createBalanceText(t: TFunction, names: ParticipantNames, currency: Currency) {
  function formatAmount(amountMinor: number): string {
    return formatAmountMinor(Math.abs(amountMinor), currency);
  }

  function formatSignedAmount(netMinor: number): string {
    if (netMinor === 0) return formatAmount(0);
    return `${netMinor > 0 ? '+' : '−'}${formatAmount(netMinor)}`;
  }

  function getPosition({ participantId, netMinor }: ParticipantBalance) {
    if (netMinor === 0) return 'settled';
    if (names.isUser(participantId)) return netMinor > 0 ? 'ownCredit' : 'ownDebit';
    return netMinor > 0 ? 'credit' : 'debit';
  }

  function describeBalance(balance: ParticipantBalance, personCount = 1): string {
    const sentence = t(`balances.sentence.${getPosition(balance)}`, {
      name: names.getLabel(balance.participantId),
      amount: formatAmount(balance.netMinor),
    });
    return personCount > 1 ? t('balances.combinedSentence', { sentence, personCount }) : sentence;
  }

  function getDirection({ fromId, toId }: Transfer) {
    if (names.isUser(fromId)) return 'fromUser';
    return names.isUser(toId) ? 'toUser' : 'others';
  }

  return {
    ...names,
    /** `₹300`, without a sign. */
    formatAmount,
    /** `+₹300` or `−₹300` */
    formatSignedAmount,
    /** `Rohan owes ₹300` */
    describeBalance,
    /** `owes` */
    describePosition: (balance: ParticipantBalance) =>
      t(`balances.position.${getPosition(balance)}`),
    /** `Rohan pays Asha` */
    describeTransfer: (transfer: Transfer, stage: 'suggested' | 'paid' | 'unconfirmed') =>
      t(`balances.title.${stage}.${getDirection(transfer)}`, {
        from: names.getName(transfer.fromId),
        to: names.getName(transfer.toId),
      }),
  };
}
