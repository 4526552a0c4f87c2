import { getRandomValues } from 'expo-crypto';
import quickCrypto from 'react-native-quick-crypto';

import type { Services } from '../services';
import { createAudioService } from './audio';
import { createAuthenticationService } from './authentication';
import { createClock } from './clock';
import { createCryptoService } from './crypto';
import { createFileStore } from './files';
import { createLifecycleService } from './lifecycle';
import { createNetworkService } from './network';
import { createNotifier } from './notifier';
import { createPhotoService } from './photos';
import { createSharingService } from './sharing';
import { openSqlConnection } from './sql';
import { prepareStorage } from './storage';
import { createSystemService } from './system';
import { createTcpService } from './tcp';

export function createDeviceServices(): Services {
  // A failure must not keep users from their records. The next launch tries again.
  prepareStorage().catch((error: unknown) => console.error('prepareStorage failed', error));

  const lifecycle = createLifecycleService();
  return {
    openSqlConnection,
    audio: createAudioService(lifecycle),
    authentication: createAuthenticationService(),
    clock: createClock(lifecycle),
    // expo-crypto's `getRandomBytes` can fall back to `Math.random` in development.
    crypto: createCryptoService(quickCrypto, getRandomValues),
    files: createFileStore(),
    lifecycle,
    network: createNetworkService(),
    notifier: createNotifier(),
    photos: createPhotoService(),
    sharing: createSharingService(),
    system: createSystemService(),
    tcp: createTcpService(async () => (await import('react-native-tcp-socket')).default),
  };
}
