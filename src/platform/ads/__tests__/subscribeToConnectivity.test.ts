import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { subscribeToConnectivity } from '../subscribeToConnectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it('treats a network without internet access as offline', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  subscribeToConnectivity(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[false]]);
});

it('ignores an initial state that arrives after a change', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
  subscribeToConnectivity(listener);
  addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: true });
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[true]]);
});
