import nodeCrypto from 'node:crypto';
import net from 'node:net';
import { join, resolve } from 'node:path';

import { createCryptoService } from '@/services/device/crypto';
import { createTcpService } from '@/services/device/tcp';
import type { Services } from '@/services/services';

import { FakeAuthentication } from '../fake-authentication';
import type { FakeClock } from '../fake-clock';
import { FakeLifecycle } from '../fake-lifecycle';
import { FakeNetwork } from '../fake-network';
import { FakeNotifier } from '../fake-notifier';
import { FakeSystem } from '../fake-system';
import { SqlFaultInjector } from '../sql-fault-injector';
import { FakeAudio } from './fake-audio';
import { NodeFileStore } from './node-file-store';
import { NodePhotos } from './node-photos';
import { NodeSharing } from './node-sharing';
import { openNodeSqlConnection } from './node-sql';

export interface NodeServices extends Services {
  audio: FakeAudio;
  authentication: FakeAuthentication;
  clock: FakeClock;
  files: NodeFileStore;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifier: FakeNotifier;
  photos: NodePhotos;
  sharing: NodeSharing;
  system: FakeSystem;
  sqlFaults: SqlFaultInjector;
  /** Holds the database and the document directory. */
  directory: string;
  databasePath: string;
}

export function createNodeServices(directory: string, clock: FakeClock): NodeServices {
  const files = new NodeFileStore(resolve(directory, 'documents'));
  const sqlFaults = new SqlFaultInjector();
  const databasePath = join(directory, 'daystrand.db');
  return {
    openSqlConnection: async () => sqlFaults.wrapConnection(openNodeSqlConnection(databasePath)),
    audio: new FakeAudio(clock, files),
    authentication: new FakeAuthentication(),
    clock,
    crypto: createCryptoService(nodeCrypto, nodeCrypto.randomFillSync),
    files,
    lifecycle: new FakeLifecycle(),
    network: new FakeNetwork(),
    notifier: new FakeNotifier(clock),
    photos: new NodePhotos(files),
    sharing: new NodeSharing(files),
    system: new FakeSystem(),
    tcp: createTcpService(() => net),
    sqlFaults,
    directory,
    databasePath,
  };
}
