import { screen } from '@testing-library/react-native';

import { COLORS_BY_SCHEME } from '@/theme/tokens';

import { enterText, pressButton, pressControl, signIn } from './support/actions';
import { applyEvent, launchSignedIn, restartApp, seedTrip, setOnline } from './support/app';

async function openSettings() {
  const group = seedTrip();
  const services = await launchSignedIn(group.server, group.asha);
  await pressControl('tab', 'Settings');
  return { ...group, services };
}

async function chooseBengaliAndDark() {
  await pressControl('radio', 'বাংলা');
  await pressControl('tab', 'ডার্ক');
}

async function saveProfileField(label: string, text: string) {
  await pressButton(/^Edit profile/);
  await enterText(label, text);
  await pressButton('Save');
}

describe('Language and theme', () => {
  it('check 11: Bengali and the dark theme apply to other screens at once', async () => {
    await openSettings();

    await chooseBengaliAndDark();
    await pressButton('গোপনীয়তা');

    expect(screen.getByRole('heading', { name: 'এই ফোনে' })).toHaveStyle({
      color: COLORS_BY_SCHEME.dark.foreground,
    });
  });

  it('check 11: Bengali and the dark theme persist after a restart, offline too', async () => {
    const { services } = await openSettings();
    await setOnline(services, false);
    await chooseBengaliAndDark();

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'আপনার ট্রিপ' })).toBeOnTheScreen();
    expect(screen.getByText('Spiti Valley')).toHaveStyle({
      color: COLORS_BY_SCHEME.dark.foreground,
    });
  });

  it('reports a choice that cannot be stored', async () => {
    const { services } = await openSettings();
    services.keyValueStore.isFull = true;

    await pressControl('radio', 'বাংলা');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shows an offline edit at once', async () => {
    const { services } = await openSettings();
    await setOnline(services, false);

    await saveProfileField('Your name', 'Asha Rao');

    expect(screen.getByRole('button', { name: /^Edit profile: Asha Rao/ })).toBeOnTheScreen();
  });

  it('sends an offline edit to every trip on reconnection', async () => {
    const { server, services, asha } = await openSettings();
    await applyEvent(() => server.addTrip([asha], { name: 'Goa' }));
    await setOnline(services, false);
    await saveProfileField('UPI ID (optional)', 'asha@newbank');

    await setOnline(services, true);

    const ownerVpas = server.readTrips().map(({ id }) => server.readMembers(id)[0]?.upiVpa);
    expect(ownerVpas).toEqual(['asha@newbank', 'asha@newbank']);
  });

  it('prompts for a UPI ID after it is removed', async () => {
    await openSettings();

    await saveProfileField('UPI ID (optional)', '');

    expect(screen.getByText('Add your UPI ID')).toBeOnTheScreen();
  });

  it('rejects an invalid UPI ID', async () => {
    await openSettings();

    await saveProfileField('UPI ID (optional)', 'asha');

    expect(screen.getByText('A UPI ID looks like name@bank.')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await openSettings();
    await pressButton(/^Edit profile/);
    await enterText('Your name', 'Asha Rao');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  it("opens the policy in the app's language", async () => {
    const { services } = await openSettings();
    await pressControl('radio', 'বাংলা');
    await pressButton('গোপনীয়তা');

    await pressButton('গোপনীয়তা নীতি ও যোগাযোগ');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://kafila.example/privacy?lang=bn');
  });
});

describe('Sign-out', () => {
  async function requestSignOutWithUnsyncedChange() {
    const group = await openSettings();
    await setOnline(group.services, false);
    await pressControl('tab', 'Dark');
    await pressButton('Sign out');
    return group;
  }

  it('returns to sign-in after confirmation', async () => {
    await openSettings();
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('stays signed in after cancellation', async () => {
    await openSettings();
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('warns about unsynced changes', async () => {
    await requestSignOutWithUnsyncedChange();

    expect(screen.getByRole('heading', { name: '1 change hasn’t synced' })).toBeOnTheScreen();
  });

  it('syncs the kept changes after the next sign-in', async () => {
    const { server, services, asha } = await requestSignOutWithUnsyncedChange();
    await pressButton('Sign out anyway');
    await setOnline(services, true);

    await signIn(server, asha);

    expect(server.readProfile(asha.id)?.theme).toBe('dark');
  });
});
