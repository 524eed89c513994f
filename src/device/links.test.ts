import { Linking } from 'react-native';

import { links } from './links';

const UPI_LINK = 'upi://pay?pa=asha@examplebank&pn=Asha%20Rao&am=300.00&cu=INR';
const INVITE_LINK = 'https://kafila.example/join/7KQM4XWD9R';

afterEach(() => jest.clearAllMocks());

it('passes a link to the system unchanged', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await links.openUrl(UPI_LINK);

  expect(openURL).toHaveBeenCalledWith(UPI_LINK);
});

it('rejects if no app handles the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));

  await expect(links.openUrl(UPI_LINK)).rejects.toThrow('no activity found');
});

it.each([true, false])('reports the canOpenURL result %s', async (canOpen) => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(canOpen);

  await expect(links.canOpenUrl(UPI_LINK)).resolves.toBe(canOpen);
});

it('returns the link that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(INVITE_LINK);

  await expect(links.getInitialUrl()).resolves.toBe(INVITE_LINK);
});

it('passes the URL of an incoming link to the listener', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  links.subscribe(listener);

  addEventListener.mock.lastCall?.[1]({ url: INVITE_LINK });

  expect(listener).toHaveBeenCalledWith(INVITE_LINK);
});

it('removes the subscription on unsubscribe', () => {
  const subscription = Linking.addEventListener('url', jest.fn());
  const remove = jest.spyOn(subscription, 'remove');
  jest.spyOn(Linking, 'addEventListener').mockReturnValueOnce(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await links.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
