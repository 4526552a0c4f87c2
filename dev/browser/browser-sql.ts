import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlValue } from '@/services/sql';

import type { BlobStore } from './blob-store';

const DATABASE_KEY = 'daystrand.db';

// Metro cannot bundle sqlite-wasm, so index.html loads it with a script element.
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

// Its only warning is that OPFS, which the preview does not use, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let sqliteModule: Promise<Sqlite3Static> | undefined;

function loadImage({ capi, wasm }: Sqlite3Static, database: Database, image: Uint8Array): void {
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(image);
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, image.length, image.length, flags),
  );
}

/** Runs SQLite in memory. A statement that commits resolves once `store` has the new image. */
export async function openBrowserSqlConnection(store: BlobStore): Promise<SqlConnection> {
  const sqlite = await (sqliteModule ??= sqlite3InitModule());
  const database = new sqlite.oo1.DB(':memory:');
  const image = await store.get(DATABASE_KEY)?.arrayBuffer();
  if (image) loadImage(sqlite, database, new Uint8Array(image));

  let hasCommitted = false;
  function handleCommit(): number {
    hasCommitted = true;
    return 0;
  }
  sqlite.capi.sqlite3_commit_hook(database, handleCommit, 0);

  async function storeImageAfterCommit(): Promise<void> {
    if (!hasCommitted) return;
    const bytes = sqlite.capi.sqlite3_js_db_export(database);
    hasCommitted = false;
    await store.set(DATABASE_KEY, new Blob([bytes as BlobPart]));
  }

  return {
    async execute(sql) {
      database.exec(sql);
      await storeImageAfterCommit();
    },
    async query<Row>(sql: string, parameters: SqlValue[]) {
      const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
      await storeImageAfterCommit();
      return rows as Row[];
    },
    // The app and the seeding code share this connection, so it lives as long as the page.
    close: () => Promise.resolve(),
  };
}
