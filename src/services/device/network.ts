import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { DaystrandDevice } from '../../../modules/daystrand-device';
import type { NetworkService } from '../network';

export function createNetworkService(): NetworkService {
  return {
    // expo-network's `getIpAddressAsync` returns 0.0.0.0 when the phone is the hotspot.
    getNetworkInterfaces: () => DaystrandDevice.getNetworkInterfaces(),

    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,

    // It follows the default network only, so turning the hotspot on or off may not be reported.
    addChangeListener(listener) {
      const subscription = addNetworkStateListener(() => listener());
      return () => subscription.remove();
    },
  };
}
