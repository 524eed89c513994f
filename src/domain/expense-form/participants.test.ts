import { buildGuest, buildMember } from '@test/factories/documents';
import { buildExpense } from '@test/factories/records';

import { buildRoster } from '../roster';
import { buildEditValues } from './initialValues';
import { listFormParticipantIds, suggestShareTexts } from './participants';

const roster = buildRoster(
  [
    buildMember({ userId: 'user-a', joinedAt: 1 }),
    buildMember({ userId: 'user-b', joinedAt: 2, claimedGuestId: 'guest-b' }),
    buildMember({ userId: 'user-c', joinedAt: 3, status: 'left' }),
    buildMember({ userId: 'user-d', joinedAt: 50 }),
  ],
  [buildGuest({ id: 'guest-b', linkedUserId: 'user-b' })],
);

describe('listFormParticipantIds', () => {
  it.each([
    ['omits a member who left', ['user-a'], ['user-a', 'user-b', 'user-d']],
    [
      'keeps a member who left and has a share',
      ['user-c'],
      ['user-a', 'user-b', 'user-c', 'user-d'],
    ],
    ['lists a merged guest in place of the member', ['guest-b'], ['user-a', 'guest-b', 'user-d']],
  ])('%s', (_, participantIds, expectedIds) => {
    const { money } = buildEditValues(buildExpense({ participantIds }));

    expect(listFormParticipantIds(roster, money)).toEqual(expectedIds);
  });
});

describe('suggestShareTexts', () => {
  const expense = buildExpense({
    splitMode: 'shares',
    weights: [{ userId: 'guest-b', weight: 2 }],
    createdAt: 10,
  });

  it('starts at 1 in a trip with no split by shares', () => {
    expect(suggestShareTexts([], roster, ['user-a'])).toEqual({ 'user-a': '1' });
  });

  it.each([
    ["reuses the weight of a member's merged guest", 'user-b', '2'],
    ['keeps 0 for someone who was left out', 'user-a', '0'],
    ['gives 1 to someone who joined later', 'user-d', '1'],
  ])('%s', (_, participantId, expectedText) => {
    expect(suggestShareTexts([expense], roster, [participantId])).toEqual({
      [participantId]: expectedText,
    });
  });
});
