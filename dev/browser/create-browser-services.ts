import type { Services } from '@/services/services';
import type { SqlConnection } from '@/services/sql';

import { FakeAuthentication } from '../fake-authentication';
import { FakeClock } from '../fake-clock';
import { FakeLifecycle } from '../fake-lifecycle';
import { FakeNetwork } from '../fake-network';
import { FakeNotifier } from '../fake-notifier';
import { createRelayTcpService } from '../pc-link/relay-tcp-service';
import { getRelayPort } from '../ports';
import { SqlFaultInjector } from '../sql-fault-injector';
import type { BlobStore } from './blob-store';
import { BrowserAudio } from './browser-audio';
import { browserCrypto } from './browser-crypto';
import { BrowserFileStore } from './browser-file-store';
import { BrowserPhotos } from './browser-photos';
import { createBrowserSharing } from './browser-sharing';
import { BrowserSystem } from './browser-system';

export interface BrowserServices extends Services {
  audio: BrowserAudio;
  authentication: FakeAuthentication;
  clock: FakeClock;
  files: BrowserFileStore;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifier: FakeNotifier;
  photos: BrowserPhotos;
  system: BrowserSystem;
  sqlFaults: SqlFaultInjector;
}

export function createBrowserServices(
  store: BlobStore,
  connection: SqlConnection,
): BrowserServices {
  const clock = new FakeClock(Date.now(), true);
  const files = new BrowserFileStore(store);
  const sqlFaults = new SqlFaultInjector();

  const network = new FakeNetwork();
  window.addEventListener('online', () => network.setState({ isOnline: true }));
  window.addEventListener('offline', () => network.setState({ isOnline: false }));
  network.setState({ isOnline: navigator.onLine });

  return {
    openSqlConnection: async () => sqlFaults.wrapConnection(connection),
    audio: new BrowserAudio(clock, files),
    authentication: new FakeAuthentication(),
    clock,
    crypto: browserCrypto,
    files,
    lifecycle: new FakeLifecycle(),
    network,
    notifier: new FakeNotifier(clock),
    photos: new BrowserPhotos(files),
    sharing: createBrowserSharing(files),
    system: new BrowserSystem(),
    tcp: createRelayTcpService(`ws://127.0.0.1:${getRelayPort(Number(location.port))}`),
    sqlFaults,
  };
}
