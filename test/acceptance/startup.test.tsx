import { render, screen } from '@testing-library/react-native';

import { MissingSettingsScreen } from '@/screens/startup/missing-settings';

import { pressButton } from './support/actions';
import { advanceTime, launchSignedIn, seedTrip } from './support/app';

it('names each missing setting', async () => {
  render(<MissingSettingsScreen invalidNames={['EXPO_PUBLIC_LINK_ORIGIN']} />);
  await advanceTime();

  expect(screen.getByText('EXPO_PUBLIC_LINK_ORIGIN')).toBeOnTheScreen();
});

it('recovers from a render error with the trips intact', async () => {
  const { server, asha } = seedTrip();
  const services = await launchSignedIn(server, asha);
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services, 'createId').mockImplementation(() => {
    throw new Error('createId failed');
  });
  await pressButton('New trip');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Spiti Valley' })).toBeOnTheScreen();
});
