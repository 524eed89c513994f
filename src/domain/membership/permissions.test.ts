import { buildTrip } from '@test/factories/documents';
import { buildMembership, type MembershipOverrides } from '@test/factories/membership';

import {
  listParticipantActions,
  listTripActions,
  type ParticipantAction,
  type TripAction,
} from './permissions';

const CLAIM = { rohan: { claimedGuestId: 'guest-d' } };
const LINK = { ...CLAIM, dadi: { ownerId: 'user-c', linkedUserId: 'user-b' } };

describe('listTripActions', () => {
  const readActions = ['viewSpending', 'viewPayments', 'viewRecentChanges', 'exportTrip'] as const;

  it.each<[string, string, MembershipOverrides, TripAction[]]>([
    ['a member', 'user-b', {}, [...readActions, 'leaveTrip']],
    [
      'the owner',
      'user-a',
      {},
      ['editTrip', ...readActions, 'archiveTrip', 'leaveTrip', 'deleteTrip'],
    ],
    [
      'the owner of an archived trip',
      'user-a',
      { trip: buildTrip({ status: 'archived' }) },
      ['editTrip', ...readActions, 'unarchiveTrip', 'leaveTrip', 'deleteTrip'],
    ],
    [
      'an owner without a successor',
      'user-a',
      { rohan: { status: 'left' }, mitali: { status: 'removed' } },
      ['editTrip', ...readActions, 'archiveTrip', 'deleteTrip'],
    ],
    ['a read-only copy', 'user-a', { access: 'deleted' }, [...readActions, 'removeLocalTrip']],
  ])('lists the actions for %s', (_description, userId, overrides, expected) => {
    expect(listTripActions(buildMembership(overrides), userId)).toEqual(expected);
  });
});

describe('listParticipantActions', () => {
  it.each<[string, string, string, MembershipOverrides, ParticipantAction[]]>([
    ['the owner on a member', 'user-a', 'user-b', {}, ['transferOwnership', 'removeParticipant']],
    ['the owner on a past member', 'user-a', 'user-b', { rohan: { status: 'left' } }, []],
    ['the owner of a deleted trip', 'user-a', 'user-b', { access: 'deleted' }, []],
    ["the owner on a member's guest", 'user-a', 'guest-d', { dadi: { ownerId: 'user-b' } }, []],
    ['a member on the owner', 'user-b', 'user-a', {}, []],
    ['a member on another member', 'user-b', 'user-c', {}, []],
    ['the owner on their guest', 'user-a', 'guest-d', {}, ['editGuest', 'removeParticipant']],
    [
      'a member on their guest',
      'user-b',
      'guest-d',
      { dadi: { ownerId: 'user-b' } },
      ['editGuest', 'removeParticipant'],
    ],
    [
      'the owner on their removed guest',
      'user-a',
      'guest-d',
      { dadi: { deleted: true } },
      ['restoreGuest'],
    ],
    [
      "a guest's owner on a claimant",
      'user-c',
      'user-b',
      { ...CLAIM, dadi: { ownerId: 'user-c' } },
      ['reviewClaim'],
    ],
    ['another member on a claimant', 'user-c', 'user-b', CLAIM, []],
    ["a guest's owner on the linked member", 'user-c', 'user-b', LINK, ['unlinkGuest']],
  ])('lists the actions of %s', (_description, userId, participantId, overrides, expected) => {
    const actions = listParticipantActions(buildMembership(overrides), userId, participantId);

    expect(actions).toEqual(['viewBalance', ...expected]);
  });

  it.each<[string, MembershipOverrides, ParticipantAction[]]>([
    ['no claimable guest', { dadi: { deleted: true } }, []],
    ['a claimable guest', {}, ['claimGuest']],
    ['an unconfirmed claim', CLAIM, ['withdrawClaim']],
    ['a confirmed claim', LINK, ['unlinkGuest']],
  ])("lists the user's own actions with %s", (_description, overrides, claimActions) => {
    const actions = listParticipantActions(buildMembership(overrides), 'user-b', 'user-b');

    expect(actions).toEqual([
      'viewBalance',
      'editProfile',
      'chooseDelegate',
      ...claimActions,
      'leaveTrip',
    ]);
  });
});
