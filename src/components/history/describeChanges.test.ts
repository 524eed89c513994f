import { buildEntries } from '@/domain/history/entries';
import { buildRoster } from '@/domain/roster';
import type { Activity } from '@/domain/schemas/records';
import { createI18n } from '@/i18n/createI18n';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { createParticipantNames } from '@/i18n/participantNames';
import { buildGuest, buildMember, buildTrip } from '@test/factories/documents';
import { buildEdit } from '@test/factories/history';
import {
  buildActivity,
  buildCoPayer,
  buildExpense,
  buildOriginalAmount,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { describeChangesSince, describeEntry } from './describeChanges';
import type { HistoryContext } from './useHistoryContext';

type ExpenseFields = Parameters<typeof buildExpense>[0];

const { t } = createI18n('en');
const activity = buildRevision(buildActivity());
const roster = buildRoster(
  [
    buildMember({ userId: 'user-a', displayName: 'Asha' }),
    buildMember({ userId: 'user-b', displayName: 'Rohan', claimedGuestId: 'guest-rohan' }),
    buildMember({ userId: 'user-c', displayName: 'Mitali' }),
  ],
  [buildGuest({ id: 'guest-dadi' }), buildGuest({ id: 'guest-rohan', linkedUserId: 'user-b' })],
);
const context: HistoryContext = {
  t,
  dates: createDateFormatter(t, '2027-03-14'),
  names: createParticipantNames(t, roster, 'user-c'),
  trip: buildTrip(),
  access: 'active',
  roster,
  activities: [activity],
};

function describeExpenseEdit(before: ExpenseFields, after: ExpenseFields, authorId = 'user-a') {
  const base = buildRevision(buildExpense(before));
  const edit = buildEdit(base, { ...buildExpense({ ...before, ...after, id: base.id }), authorId });
  return buildEntries('expenses', [base, edit]).map((entry) => describeEntry(context, entry))[0];
}

function buildWeights(ashaWeight: number, rohanWeight: number): ExpenseFields {
  return {
    participantIds: ['user-a', 'user-b'],
    weights: [
      { userId: 'user-a', weight: ashaWeight },
      { userId: 'user-b', weight: rohanWeight },
    ],
  };
}

function buildNprAmount(
  exchangeRate: string | null,
  rateBaseCurrency: 'INR' | 'NPR',
): ExpenseFields {
  return { originalAmount: buildOriginalAmount({ exchangeRate, rateBaseCurrency }) };
}

describe('describeEntry', () => {
  it('states a new total without the even shares that follow from it', () => {
    expect(describeExpenseEdit({}, { amountMinor: 120_000 })).toEqual({
      headline: 'Asha changed ₹900 to ₹1,200',
      details: [],
    });
  });

  it('addresses the user in the second person', () => {
    expect(describeExpenseEdit({}, { title: 'Thali' }, 'user-c')?.headline).toBe('You edited this');
  });

  it.each<[string, ExpenseFields, ExpenseFields]>([
    ['Title: Dinner → Thali', {}, { title: 'Thali' }],
    ['Date: Sun 14 Mar → Mon 15 Mar', {}, { date: '2027-03-15' }],
    ['Category: Food → Stay', {}, { category: 'stay' }],
    ['Notes: With tip → None', { notes: 'With tip' }, { notes: null }],
    ['Activity: None → Key Monastery', {}, { activityId: activity.id }],
    ['Paid by: Asha → Dadi', {}, { payerId: 'guest-dadi' }],
    ['Paid by: Asha → Asha ₹600 + Rohan ₹300', {}, { coPayers: [buildCoPayer('user-b', 30_000)] }],
    ['Type: Expense → Refund', {}, { expenseType: 'refund' }],
    ['Received by: Asha → You', { expenseType: 'refund' }, { payerId: 'user-c' }],
    ['Your share: Even → None', {}, { participantIds: ['user-a', 'user-b'] }],
    ['Dadi’s share: None → Even', {}, { participantIds: ['guest-dadi'] }],
    ['Split: Even → Shares', {}, { splitMode: 'shares', ...buildWeights(1, 1) }],
    [
      'Asha’s share: 1 share → 2 shares',
      { splitMode: 'shares', ...buildWeights(1, 1) },
      buildWeights(2, 1),
    ],
    [
      'Rohan’s share: 50% → 66.67%',
      { splitMode: 'percent', ...buildWeights(5000, 5000) },
      buildWeights(3333, 6667),
    ],
    ['Asha’s share: ₹300 → ₹900', { splitMode: 'custom' }, { participantIds: ['user-a'] }],
    ['In another currency: None → NPR\u00A01,440', {}, buildNprAmount(null, 'INR')],
    [
      'Rate: 1 INR = 1.6 NPR → 1 NPR = 0.625 INR',
      buildNprAmount('1.6', 'INR'),
      buildNprAmount('0.625', 'NPR'),
    ],
    [
      'Asha’s share: NPR\u00A0720 → NPR\u00A0440',
      { splitMode: 'custom', ...buildNprAmount('1.6', 'INR'), ...buildWeights(72_000, 72_000) },
      buildWeights(44_000, 100_000),
    ],
  ])('describes the expense change "%s"', (expected, before, after) => {
    expect(describeExpenseEdit(before, after)?.details).toContain(expected);
  });

  it('treats a merged guest and their member as one person', () => {
    const description = describeExpenseEdit(
      { payerId: 'guest-rohan', participantIds: ['guest-rohan'] },
      { payerId: 'user-b', participantIds: ['user-b'] },
    );

    expect(description?.details).toEqual([]);
  });

  it.each<[string, Partial<Activity>]>([
    ['Date: Sun 14 Mar → Mon 15 Mar', { dayId: '2027-03-15' }],
    ['Starts: None → 09:30', { startTime: '09:30' }],
    ['Ends on: None → Mon 15 Mar', { endDayOffset: 1 }],
    ['Place: None → Key village', { place: 'Key village' }],
  ])('describes the activity change "%s"', (expected, changes) => {
    const entries = buildEntries('activities', [activity, buildEdit(activity, changes)]);

    expect(entries.flatMap((entry) => describeEntry(context, entry).details)).toEqual([expected]);
  });

  it('describes the cancellation of a payment', () => {
    const payment = buildRevision(buildSettlement());
    const entries = buildEntries('settlements', [
      payment,
      buildEdit(payment, { status: 'cancelled' }),
    ]);

    const details = entries.flatMap((entry) => describeEntry(context, entry).details);

    expect(details).toEqual(['Status: Confirmed → Cancelled']);
  });
});

describe('describeChangesSince', () => {
  it('states that the record is now deleted', () => {
    const entries = buildEntries('activities', [activity, buildEdit(activity, { deleted: true })]);

    const changes = entries.flatMap((entry) => describeChangesSince(context, entry));

    expect(changes).toEqual([{ label: 'Status', before: 'Kept', after: 'Deleted' }]);
  });
});
