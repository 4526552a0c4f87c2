// Writes the static copy of the preview that Playwright tests.
import { resolve } from 'node:path';

import { copySqliteWasm } from './copy-sqlite-wasm';
import { runExpo } from './run-expo';

copySqliteWasm();
void runExpo('export', '--platform', 'web', '--output-dir', resolve('build/preview'), 'dev');
