import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlConnection } from '@/services/sql';

import { FakeClock } from '../fake-clock';
import { createNodeServices, type NodeServices } from './create-node-services';

/** Wednesday 17 March 2027, 10:00 local time. */
export const DEFAULT_TEST_TIME = new Date(2027, 2, 17, 10).getTime();

export interface TestServicesOptions {
  /** The clock is frozen at this time until a test advances it. */
  now?: number | string | Date;
  /** The default is a new temporary directory. */
  directory?: string;
}

const temporaryDirectories: string[] = [];
const connections = new Map<SqlConnection, NodeServices>();

function removeTemporaryDirectories(): void {
  for (const connection of connections.keys()) void connection.close();
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
}

// Jest gives each test file a copy of `process` that never emits `exit`.
const { afterAll } = globalThis as { afterAll?: (callback: () => void) => void };
if (afterAll) afterAll(removeTemporaryDirectories);
else process.once('exit', removeTemporaryDirectories);

/** The directory is removed after the test file, or when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'daystrand-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function createTestServices({
  now = DEFAULT_TEST_TIME,
  directory = createTemporaryDirectory(),
}: TestServicesOptions = {}): NodeServices {
  const services = createNodeServices(directory, new FakeClock(new Date(now).getTime()));
  const { openSqlConnection } = services;
  services.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    connections.set(connection, services);
    return connection;
  };
  return services;
}

/**
 * Ends the app's process, which rolls back an open transaction, and returns the services of the
 * next launch. The files, the time, the notification permissions and pending notifications remain.
 */
export async function restartTestServices(previous: NodeServices): Promise<NodeServices> {
  for (const [connection, owner] of connections) {
    if (owner === previous) await connection.close();
  }
  const services = createTestServices({ now: previous.clock.now(), directory: previous.directory });
  services.notifier.permissions = { ...previous.notifier.permissions };
  previous.notifier.pending.forEach((notification) => services.notifier.addPending(notification));
  return services;
}
