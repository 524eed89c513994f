import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { ActionFailure } from '@/domain/actionError';
import { FakeServer } from '@test/fakes/fakeServer';
import { createFakeServices } from '@test/fakes/fakeServices';

import { enterText, openTrip, pressButton, pressControl, signIn } from './support/actions';
import { advanceTime, launchApp, launchSignedIn, setOnline } from './support/app';
import { addExpense } from './support/expenses';
import { openExpenseListOffline, readExpenseTitles } from './support/offline';

const CONTACT = '90000 00001';

async function launchSignedOut() {
  const server = new FakeServer();
  const services = createFakeServices(server);
  await launchApp(services);
  return { server, services };
}

async function requestCode(contact = CONTACT) {
  await enterText('Phone number or e-mail', contact);
  await pressButton('Send code');
}

describe('Welcome', () => {
  it('applies a language at once', async () => {
    await launchSignedOut();

    await pressControl('radio', 'हिन्दी');

    expect(screen.getByRole('button', { name: 'कोड भेजें' })).toBeOnTheScreen();
  });

  it('explains an incomplete phone number', async () => {
    await launchSignedOut();

    await requestCode('90000');

    expect(screen.getByRole('alert')).toHaveTextContent(/10-digit mobile number/);
  });

  it.each<[ActionFailure, RegExp]>([
    [{ reason: 'rateLimited', retryAfterMs: 90_000 }, /Try again in 2 minutes/],
    [{ reason: 'unreachable' }, /can’t reach Kafila/],
  ])('explains the failure %j', async (failure, expectedMessage) => {
    const { services } = await launchSignedOut();
    services.backend.nextFailure = failure;

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('Code entry', () => {
  it('submits on the sixth digit', async () => {
    const { server } = await launchSignedOut();
    await requestCode();

    await enterText('Sign-in code', server.readLatestCode(CONTACT));

    expect(screen.getByRole('heading', { name: 'What should we call you?' })).toBeOnTheScreen();
  });

  it('accepts a code pasted with a space', async () => {
    const { server } = await launchSignedOut();
    await requestCode();

    await enterText('Sign-in code', server.readLatestCode(CONTACT).replace(/^.../, '$& '));

    expect(screen.getByRole('heading', { name: 'What should we call you?' })).toBeOnTheScreen();
  });

  it.each<[ActionFailure, RegExp]>([
    [{ reason: 'wrongCode', remainingAttemptCount: 4 }, /isn’t right. 4 tries left/],
    [{ reason: 'codeExpired' }, /has expired/],
    [{ reason: 'codeLocked' }, /Too many wrong tries/],
  ])('explains the failure %j', async (failure, expectedMessage) => {
    const { services } = await launchSignedOut();
    await requestCode();
    services.backend.nextFailure = failure;

    await enterText('Sign-in code', '123456');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('counts down from 30 s to the next code', async () => {
    await launchSignedOut();
    await requestCode();

    await advanceTime(10_000);

    expect(screen.getByText('Send a new code in 0:20')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    const { services } = await launchSignedOut();
    await requestCode();
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(services.backend.requestLog).toEqual(['requestCode', 'requestCode']);
  });
});

describe('Profile set-up', () => {
  async function submitProfile(upiVpa: string) {
    const server = new FakeServer();
    const profile = server.addUser({ displayName: null });
    await launchSignedIn(server, profile);
    await enterText('Your name', ' Asha ');
    await enterText('UPI ID (optional)', upiVpa);
    await pressButton('Continue');
    return server.readProfile(profile.id);
  }

  it('saves the name and a normalized UPI ID', async () => {
    expect(await submitProfile(' Asha @ExampleBank ')).toMatchObject({
      displayName: 'Asha',
      upiVpa: 'asha@examplebank',
    });
  });

  it('explains a malformed UPI ID', async () => {
    await submitProfile('asha');

    expect(screen.getByRole('alert')).toHaveTextContent(/name@bank/);
  });
});

describe('Expired session', () => {
  async function expireWithUnsyncedExpense() {
    const scenario = await openExpenseListOffline();
    await addExpense('Tea', '60');
    scenario.server.expireSessions(scenario.asha.id);
    await setOnline(scenario.services, true);
    await advanceTime(millisecondsInMinute);
    return scenario;
  }

  it('leads to sign-in', async () => {
    await expireWithUnsyncedExpense();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('pushes the outbox after the user signs in again', async () => {
    const scenario = await expireWithUnsyncedExpense();

    await signIn(scenario.server, scenario.asha);

    expect(readExpenseTitles(scenario)).toEqual(['Tea']);
  });

  it('shows another account none of the stored trips', async () => {
    const { server } = await expireWithUnsyncedExpense();

    await signIn(server, server.addUser({ displayName: 'Gurpreet' }));

    expect(screen.getByRole('button', { name: 'Create your first trip' })).toBeOnTheScreen();
  });

  it('neither shows nor pushes the outbox for another member of the trip', async () => {
    const scenario = await expireWithUnsyncedExpense();

    await signIn(scenario.server, scenario.rohan);
    await openTrip('Expenses');

    expect(screen.queryByText('Tea')).toBeNull();
    expect(readExpenseTitles(scenario)).toEqual([]);
  });
});
