import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

const removeSubscription = jest.fn();
const addEventListener = jest
  .spyOn(AppState, 'addEventListener')
  .mockReturnValue({ remove: removeSubscription });

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on the app state %s, calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);

  addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('removes the native subscription on unsubscribe', () => {
  const unsubscribe = lifecycle.subscribeToForeground(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
