import { buildRoster } from '@/domain/roster';
import { buildMember } from '@test/factories/documents';

import { createI18n } from './createI18n';
import { createParticipantNames } from './participantNames';

it.each([
  [['user-b'], ['Former member']],
  [
    ['user-b', 'user-c'],
    ['Former member 1', 'Former member 2'],
  ],
])('names the deleted accounts %j as %j', (userIds, expectedNames) => {
  const roster = buildRoster(
    userIds.map((userId) => buildMember({ userId, displayName: null })),
    [],
  );

  const { getName } = createParticipantNames(createI18n('en').t, roster, 'user-a');

  expect(userIds.map(getName)).toEqual(expectedNames);
});
