import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkService } from '../network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('../../../../modules/daystrand-device', () => ({
  DaystrandDevice: {
    getNetworkInterfaces: async () => [{ name: 'bridge100', address: '172.20.10.1' }],
  },
}));

const network = createNetworkService();

describe('network service', () => {
  it("returns the hotspot's interface from the local module", async () => {
    expect(await network.getNetworkInterfaces()).toEqual([
      { name: 'bridge100', address: '172.20.10.1' },
    ]);
  });

  it.each([
    [{ isConnected: true }, true],
    [{ isConnected: false }, false],
    [{}, false],
  ])('for the state %j, isOnline is %s', async (state, isOnline) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
    expect(await network.isOnline()).toBe(isOnline);
  });

  it('removes the native subscription with the listener', () => {
    const subscription = { remove: jest.fn() };
    jest.mocked(addNetworkStateListener).mockReturnValue(subscription);
    const removeListener = network.addChangeListener(jest.fn());
    removeListener();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
