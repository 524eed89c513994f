import { buildMembership, type MembershipOverrides } from '@test/factories/membership';

import { getDelegateId, listDelegateCandidates, listDependants } from './delegates';

describe('listDelegateCandidates', () => {
  it.each<[string, MembershipOverrides, string[]]>([
    ['lists every other participant', {}, ['user-a', 'user-c', 'guest-d']],
    ['omits one who has a delegate', { dadi: { delegateId: 'user-a' } }, ['user-a', 'user-c']],
    ['omits a dependant', { dadi: { delegateId: 'user-b' } }, ['user-a', 'user-c']],
    ['omits a member who left', { mitali: { status: 'left' } }, ['user-a', 'guest-d']],
    [
      'omits one whose own delegate is ignored',
      { dadi: { delegateId: 'user-c' }, mitali: { delegateId: 'user-a' } },
      ['user-a'],
    ],
    [
      'keeps the delegate in effect after they left',
      { rohan: { delegateId: 'user-c' }, mitali: { status: 'left' } },
      ['user-a', 'user-c', 'guest-d'],
    ],
  ])('%s', (_description, overrides, expectedIds) => {
    const candidates = listDelegateCandidates(buildMembership(overrides), 'user-b');

    expect(candidates.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('agrees with the roster for every combination of delegates', () => {
    const participantIds = ['user-a', 'user-b', 'user-c', 'guest-d'];
    const choices = [null, 'unknown', ...participantIds].map((delegateId) => ({ delegateId }));
    const combinations = choices.flatMap((asha) =>
      choices.flatMap((mitali) => choices.map((dadi) => ({ asha, mitali, dadi }))),
    );

    for (const overrides of combinations) {
      const effectiveIds = participantIds.filter((delegateId) => {
        const { roster } = buildMembership({ ...overrides, rohan: { delegateId } });
        return getDelegateId(roster, 'user-b') === delegateId;
      });
      const candidates = listDelegateCandidates(buildMembership(overrides), 'user-b');

      expect(candidates.map(({ id }) => id)).toEqual(effectiveIds);
    }
  });
});

describe('listDependants', () => {
  it('lists the members and guests for whom the participant settles', () => {
    const delegation = { delegateId: 'user-a' };
    const { roster } = buildMembership({ rohan: delegation, dadi: delegation });

    expect(listDependants(roster, 'user-a').map(({ id }) => id)).toEqual(['user-b', 'guest-d']);
  });
});
