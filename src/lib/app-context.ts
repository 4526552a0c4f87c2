import type { Services } from '@/services/services';

import { openDatabase, type Database } from './database/database';
import { createEmitter, type Emitter } from './emitter';

/** `time` is a change that writes nothing: a resume, midnight, or a capsule's release. */
interface DataChange {
  cause: 'write' | 'draft' | 'settings' | 'time';
}

/** The first parameter of every `lib/` function that reads or writes data. */
export interface AppContext {
  services: Services;
  database: Database;
  changes: Emitter<DataChange>;
  /** The paths of each unreleased `FileLease`. */
  leasedPathSets: Set<ReadonlySet<string>>;
}

export async function openAppContext(services: Services): Promise<AppContext> {
  const database = await openDatabase(await services.openSqlConnection());
  return { services, database, changes: createEmitter(), leasedPathSets: new Set() };
}
