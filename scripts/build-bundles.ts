// Writes the Hermes bundles for Android and iOS, and fails if one contains a file from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS = ['android', 'ios'];
// Expo distributes the Hermes compiler for Linux on x86-64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Returns the bundled files, each as `/` followed by its path in the repository. */
function listBundleSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), '').replaceAll('\\', '/'));
}

function checkBundle(platform: string): void {
  const sources = listBundleSources(platform);
  if (!sources.includes('/index.ts')) {
    throw new Error(`${platform} source map does not list /index.ts, so its paths are unknown`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains files from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

async function buildBundles(): Promise<void> {
  await runExpo(
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  );
  PLATFORMS.forEach(checkBundle);
}

void buildBundles();
