import { createLocalValueKey } from '@/storage/localValueStorage';
import { getReceiptsKey } from '@/storage/receiptKeys';

import { buildExpense, buildRevision } from '../factories/records';
import { createFakeDataServices } from '../fakes/fakeDataServices';
import { FakeServer } from '../fakes/fakeServer';
import { Phone } from './phone';
import {
  flushTasks,
  installFakeTimers,
  launchSignedIn,
  listStoredKeys,
  setOnline,
  setUpOpenTrip,
  setUpUser,
  signIn,
} from './scenario';

beforeEach(installFakeTimers);

const draftKey = createLocalValueKey<string>('draft');

async function launchSignedOut(languageCodes = ['en']) {
  const server = new FakeServer();
  const services = { ...createFakeDataServices(server), getLanguageCodes: () => languageCodes };
  return { server, phone: await Phone.launch(services) };
}

async function setUpUnsyncedExpense() {
  const scenario = await setUpOpenTrip();
  await setOnline(scenario.ownerPhone, false);
  await scenario.ownerPhone.saveExpenses(scenario.tripId, buildExpense({ title: 'Taxi' }));
  return scenario;
}

describe('sign-in', () => {
  it('starts a new account without a display name', async () => {
    const { server, phone } = await launchSignedOut();

    await signIn(server, phone, 'new@example.com');

    expect(phone.state.profile.displayName).toBeNull();
  });

  it('rejects at once while offline', async () => {
    const { phone } = await launchSignedOut();
    await setOnline(phone, false);

    const request = phone.session.requestCode('new@example.com');

    await expect(request).rejects.toHaveProperty('failure.reason', 'offline');
  });

  it('keeps a pending invite code across a restart', async () => {
    const { phone } = await launchSignedOut();
    await phone.session.setPendingInviteCode('7KQM4XWD9R');

    await phone.restartApp();

    expect(phone.session.pendingInviteCode).toBe('7KQM4XWD9R');
  });
});

describe('an expired session', () => {
  const expiredState = { account: null, expiredContact: 'user-a@example.com' };

  async function setUpExpiry() {
    const scenario = await setUpUnsyncedExpense();
    scenario.server.expireSessions('user-a');
    await setOnline(scenario.ownerPhone, true);
    return scenario;
  }

  it('leads to sign-in with the user’s contact', async () => {
    const { ownerPhone } = await setUpExpiry();

    expect(ownerPhone.session).toMatchObject(expiredState);
  });

  it('is detected from a denied push alone', async () => {
    const { server, tripId, ownerPhone } = await setUpOpenTrip();
    ownerPhone.services.backend.setListenersPaused(true);
    server.expireSessions('user-a');

    await ownerPhone.saveExpenses(tripId, buildExpense());
    await flushTasks();

    expect(ownerPhone.session).toMatchObject(expiredState);
  });

  it('is detected on foreground', async () => {
    const { server, phone } = await setUpUser();
    phone.services.backend.setListenersPaused(true);
    server.expireSessions('user-a');

    phone.services.lifecycle.emitForeground();
    await flushTasks();

    expect(phone.session).toMatchObject(expiredState);
  });

  it('is still expired after a restart', async () => {
    const { ownerPhone } = await setUpExpiry();

    await ownerPhone.restartApp();

    expect(ownerPhone.session).toMatchObject(expiredState);
  });

  it('drains the outbox after the next sign-in', async () => {
    const { server, tripId, owner, ownerPhone, memberPhone } = await setUpExpiry();

    await signIn(server, ownerPhone, owner.phoneOrEmail);

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Taxi']);
  });
});

describe('another account on the same phone', () => {
  async function switchAccount() {
    const scenario = await setUpUnsyncedExpense();
    const { server, ownerPhone } = scenario;
    await ownerPhone.account.localValues.setValue(draftKey, 'Taxi');
    await ownerPhone.session.signOut();
    await setOnline(ownerPhone, true);
    await signIn(server, ownerPhone, 'other@example.com');
    return scenario;
  }

  it('sees none of the first account’s data', async () => {
    const { ownerPhone } = await switchAccount();

    expect([ownerPhone.state.tripSummaries, ownerPhone.state.outbox]).toEqual([{}, []]);
    expect(ownerPhone.account.localValues.getValue(draftKey)).toBeUndefined();
  });

  it('pushes none of the first account’s ops', async () => {
    const { ownerPhone } = await switchAccount();

    await ownerPhone.actions.syncNow();

    expect(ownerPhone.services.backend.requestLog).not.toContain('writeRevisions');
  });

  it('leaves the outbox for the first account’s next sign-in', async () => {
    const { server, tripId, owner, ownerPhone, memberPhone } = await switchAccount();
    await ownerPhone.session.signOut();

    await signIn(server, ownerPhone, owner.phoneOrEmail);

    expect(memberPhone.getExpenseTitles(tripId)).toEqual(['Taxi']);
  });
});

describe('deleteAccount', () => {
  it('removes every stored key of the user', async () => {
    const { ownerPhone } = await setUpOpenTrip({ expenses: [buildRevision(buildExpense())] });
    await ownerPhone.account.localValues.setValue(draftKey, 'Taxi');

    await ownerPhone.session.deleteAccount();
    await flushTasks();

    expect(listStoredKeys(ownerPhone, '')).toEqual(['kafila/v1/preferences']);
  });

  it('erases an account that was deleted elsewhere when its contact signs in again', async () => {
    const { server, tripId, memberPhone } = await setUpOpenTrip();
    const { receiptStore } = memberPhone.services;
    const receipt = {
      ...(await receiptStore.save('file:///a.jpg')),
      expenseId: 'taxi',
      addedAt: 1,
    };
    await memberPhone.account.localValues.setValue(getReceiptsKey(tripId), { taxi: [receipt] });
    const { phoneOrEmail } = memberPhone.state.profile;
    server.callFunction('user-b', 'deleteAccount', {});
    await flushTasks();

    await signIn(server, memberPhone, phoneOrEmail);

    expect([...listStoredKeys(memberPhone, 'user-b'), ...receiptStore.files.keys()]).toEqual([]);
  });

  it('does not report the session as expired', async () => {
    const { phone } = await setUpUser();

    await phone.session.deleteAccount();
    await flushTasks();

    expect(phone.session).toMatchObject({ account: null, expiredContact: null });
  });

  it('keeps the data if the server is unreachable', async () => {
    const { tripId, ownerPhone } = await setUpOpenTrip();
    ownerPhone.services.backend.isReachable = false;

    await expect(ownerPhone.session.deleteAccount()).rejects.toThrow('unreachable');

    expect(ownerPhone.getSummary(tripId)?.access).toBe('active');
  });

  it('removes the stored keys although the response is lost', async () => {
    const { ownerPhone } = await setUpOpenTrip();
    ownerPhone.services.backend.lostAcknowledgementCount = 1;

    await ownerPhone.session.deleteAccount();

    expect(listStoredKeys(ownerPhone, 'user-a')).toEqual([]);
  });

  it('keeps the data if the session had already expired', async () => {
    const { server, ownerPhone } = await setUpOpenTrip();
    ownerPhone.services.backend.setListenersPaused(true);
    server.expireSessions('user-a');

    await expect(ownerPhone.session.deleteAccount()).rejects.toThrow('signedOut');

    expect(listStoredKeys(ownerPhone, 'user-a/trips/')).toHaveLength(1);
  });
});

describe('preferences', () => {
  it.each([
    [['ta', 'bn', 'en'], 'bn'],
    [['fr'], 'en'],
  ])('maps the phone languages %j to the locale %s', async (languageCodes, expectedLocale) => {
    const { phone } = await launchSignedOut(languageCodes);

    expect(phone.stores.preferences.getState().locale).toBe(expectedLocale);
  });

  it('keeps the theme and the device id after a sign-out and a restart', async () => {
    const { phone } = await setUpUser();
    const { deviceId, setTheme } = phone.stores.preferences.getState();
    await setTheme('dark');
    await phone.session.signOut();

    await phone.restartApp();

    expect(phone.stores.preferences.getState()).toMatchObject({ theme: 'dark', deviceId });
  });

  it('follows a change on the user’s other phone', async () => {
    const { server, profile, phone } = await setUpUser();
    const otherPhone = await launchSignedIn(server, profile);

    await otherPhone.stores.preferences.getState().setLocale('pa');
    await flushTasks();

    expect(phone.stores.preferences.getState().locale).toBe('pa');
  });

  it('takes the profile’s values at sign-in, except one chosen while signed out', async () => {
    const { server, phone } = await launchSignedOut();
    const { phoneOrEmail } = server.addUser({ locale: 'bn', theme: 'dark' });
    await phone.stores.preferences.getState().setLocale('hi');

    await signIn(server, phone, phoneOrEmail);

    expect(phone.stores.preferences.getState()).toMatchObject({ locale: 'hi', theme: 'dark' });
  });
});
