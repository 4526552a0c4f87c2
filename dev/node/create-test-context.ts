import { openAppContext, type AppContext } from '@/lib/app-context';

import type { NodeServices } from './create-node-services';
import {
  createTestServices,
  restartTestServices,
  type TestServicesOptions,
} from './create-test-services';

export interface TestContext extends AppContext {
  services: NodeServices;
}

async function openTestContext(services: NodeServices): Promise<TestContext> {
  return { ...(await openAppContext(services)), services };
}

/** Opens a migrated database on real SQLite, with the Node stand-ins. */
export function createTestContext(options?: TestServicesOptions): Promise<TestContext> {
  return openTestContext(createTestServices(options));
}

/** Closes `previous` and opens the same data again, as the next launch does. */
export async function restartTestContext(previous: TestContext): Promise<TestContext> {
  return openTestContext(await restartTestServices(previous.services));
}
