import { copyFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Metro cannot bundle sqlite-wasm, so the preview serves it from its public directory. */
export function copySqliteWasm(): void {
  const sourceDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
    copyFileSync(join(sourceDirectory, fileName), join('dev/public', fileName));
  }
}
