import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { getActiveParticipants, resolveParticipantId, type Roster } from '../roster';
import type { Expense } from '../schemas/records';
import type { MoneyInputs, ParticipantTexts } from './values';

/**
 * Returns the weights of the trip's latest split by shares. Someone who was left out of it gets
 * 0, and someone who joined after it gets 1.
 */
export function suggestShareTexts(
  expenses: readonly Expense[],
  roster: Roster,
  participantIds: readonly string[],
): ParticipantTexts {
  const latest = maxBy(
    expenses.filter(
      ({ splitMode, expenseType }) => splitMode === 'shares' && expenseType === 'purchase',
    ),
    (expense) => expense.createdAt,
  );

  function suggestWeight(participantId: string): number {
    const participant = roster.participantsById.get(participantId);
    if (!latest || !participant) return 1;
    const entry = latest.weights?.find(
      ({ userId }) => resolveParticipantId(roster, userId) === participant.id,
    );
    return entry?.weight ?? (participant.joinedAt > latest.createdAt ? 1 : 0);
  }
  return Object.fromEntries(participantIds.map((id) => [id, String(suggestWeight(id))]));
}

/**
 * Lists the form's rows in `joinedAt` order: everyone whom `inputs` name, and every other active
 * participant. A merged guest keeps the guest's id, so undoing the link restores their expenses.
 */
export function listFormParticipantIds(roster: Roster, inputs: MoneyInputs): string[] {
  const namedIds = union(
    [inputs.payerId],
    inputs.evenIds,
    ...[inputs.coPayerTexts, ...Object.values(inputs.splitTexts)].map((texts) =>
      Object.keys(texts),
    ),
  );
  const resolvedIds = namedIds.map((id) => resolveParticipantId(roster, id));
  const otherIds = getActiveParticipants(roster)
    .map(({ id }) => id)
    .filter((id) => !resolvedIds.includes(id));
  return sortBy([...namedIds, ...otherIds], (id) => roster.participantsById.get(id)?.joinIndex);
}
