import './support/serverEnvironment';

import { getAuth } from 'firebase-admin/auth';
import { DocumentReference } from 'firebase-admin/firestore';

import {
  adminAuth,
  adminFirestore,
  createUser,
  readGuest,
  readMember,
  readTrip,
  writeGuest,
} from '@test/emulator';
import { buildGuest } from '@test/factories/documents';

import { deleteAccount } from '../../../functions/src/account/deletion';
import { database } from '../../../functions/src/database';
import { createAccount, findPersonalData, readNetBalances, type Account } from './support/account';
import { callAsUser, callSignedOut, createSignedInClient, getFailure } from './support/client';
import { createGroup, isPurged, obtainCode } from './support/fixtures';

describe("deleting an owner's account", () => {
  let account: Account;
  let originalDataPaths: string[];
  let originalBalances: ReadonlyMap<string, number>;

  beforeAll(async () => {
    account = await createAccount();
    originalDataPaths = await findPersonalData(account);
    originalBalances = await readNetBalances(account.sharedTrip.id);
    await callAsUser(account.user, 'deleteAccount');
  });

  it('leaves their contact, name and UPI ID in no document', async () => {
    // The profile, three member documents and the linked guest.
    expect(originalDataPaths).toHaveLength(5);
    expect(await findPersonalData(account)).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    await expect(adminAuth.getUser(account.user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('changes no net balance', async () => {
    expect(originalBalances.get(account.user.id)).toBe(60_000);
    expect(await readNetBalances(account.sharedTrip.id)).toEqual(originalBalances);
  });

  it('passes ownership to the earliest active member', async () => {
    const { sharedTrip, earliestMember } = account;

    expect((await readTrip(sharedTrip.id)).ownerId).toBe(earliestMember.id);
    expect((await readMember(sharedTrip.id, earliestMember.id)).role).toBe('owner');
  });

  it('ends their membership', async () => {
    const { sharedTrip, user } = account;

    expect((await readTrip(sharedTrip.id)).memberIds).not.toContain(user.id);
    expect(await readMember(sharedTrip.id, user.id)).toMatchObject({
      status: 'left',
      role: 'member',
    });
  });

  it('passes their guests to the new owner', async () => {
    const { sharedTrip, ownedGuest, earliestMember } = account;

    expect(await readGuest(sharedTrip.id, ownedGuest.id)).toEqual({
      ...ownedGuest,
      ownerId: earliestMember.id,
    });
  });

  it('purges a trip with no other active member', async () => {
    expect(await isPurged(account.soloTrip.id)).toBe(true);
  });
});

it('gives the contact a new account on its next sign-in', async () => {
  const user = await createUser();
  const contact = user.phoneOrEmail;
  await callAsUser(user, 'deleteAccount');

  const { profile } = await callSignedOut('verifyCode', {
    contact,
    code: await obtainCode(contact),
  });

  expect(profile.id).not.toBe(user.id);
});

it('keeps a guest whom the user claimed without confirmation', async () => {
  const { owner, member, tripId } = await createGroup();
  const guest = buildGuest({ ownerId: owner.id, upiVpa: 'dadi@examplebank' });
  await writeGuest(tripId, guest);
  await adminFirestore
    .doc(`trips/${tripId}/members/${member.id}`)
    .update({ claimedGuestId: guest.id });

  await callAsUser(member, 'deleteAccount');

  expect(await readGuest(tripId, guest.id)).toEqual(guest);
});

it('refuses a join with an ID token from before the deletion', async () => {
  const { member, code } = await createGroup();
  const { callFunction } = await createSignedInClient(member);
  await callFunction('deleteAccount');

  expect(await getFailure(callFunction('joinTrip', { code }))).toEqual({ reason: 'signedOut' });
});

it('erases a membership that another phone adds during the deletion', async () => {
  const { nonMember, tripId, code } = await createGroup();
  // The join commits just before the profile is deleted.
  jest.spyOn(DocumentReference.prototype, 'delete').mockImplementationOnce(async () => {
    await callAsUser(nonMember, 'joinTrip', { code });
    return database.doc(`users/${nonMember.id}`).delete();
  });

  await deleteAccount(nonMember.id);

  expect(await readMember(tripId, nonMember.id)).toMatchObject({
    displayName: null,
    status: 'left',
  });
});

describe('a retry', () => {
  const injectedError = new Error('injected failure');

  function failSecondTransaction() {
    const runTransaction = database.runTransaction.bind(database);
    jest
      .spyOn(database, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(injectedError);
  }

  it.each<[string, () => unknown]>([
    ['the second trip', failSecondTransaction],
    ['a purge', () => jest.spyOn(database, 'recursiveDelete').mockRejectedValueOnce(injectedError)],
    [
      'the Auth user',
      () => jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(injectedError),
    ],
    [
      'the profile',
      () => jest.spyOn(DocumentReference.prototype, 'delete').mockRejectedValueOnce(injectedError),
    ],
  ])('completes a deletion that failed at %s', async (_step, injectFailure) => {
    const account = await createAccount();
    injectFailure();
    await expect(deleteAccount(account.user.id)).rejects.toBe(injectedError);

    await deleteAccount(account.user.id);

    expect(await findPersonalData(account)).toEqual([]);
    expect(await isPurged(account.soloTrip.id)).toBe(true);
    expect((await adminAuth.getUsers([{ uid: account.user.id }])).users).toEqual([]);
  });

  it('succeeds after a complete deletion', async () => {
    const { member } = await createGroup();
    await deleteAccount(member.id);

    await expect(deleteAccount(member.id)).resolves.toBeNull();
  });
});
