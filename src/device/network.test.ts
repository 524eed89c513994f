import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkMonitor } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE_STATE = { isConnected: true, isInternetReachable: true };
const OFFLINE_STATE = { isConnected: false, isInternetReachable: false };

async function startMonitor(initialState: NetworkState) {
  jest.mocked(addNetworkStateListener).mockClear();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const monitor = createNetworkMonitor();
  await getNetworkStateAsync();
  const listener = jest.fn<void, [boolean]>();
  return { monitor, listener, unsubscribe: monitor.subscribe(listener) };
}

function emitState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

it.each([
  [ONLINE_STATE, true],
  [OFFLINE_STATE, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true }, true],
  [{}, false],
])('reports the state %j as isOnline %s', async (state, expected) => {
  const { listener } = await startMonitor(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('reports each change of connectivity once', async () => {
  const { listener } = await startMonitor(ONLINE_STATE);

  [OFFLINE_STATE, OFFLINE_STATE, ONLINE_STATE].forEach(emitState);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('stops calling a listener that unsubscribed', async () => {
  const { listener, unsubscribe } = await startMonitor(ONLINE_STATE);

  unsubscribe();
  emitState(OFFLINE_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('registers one native listener for all subscriptions', async () => {
  const { monitor, unsubscribe } = await startMonitor(ONLINE_STATE);

  unsubscribe();
  monitor.subscribe(jest.fn());

  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
});
