// Generates the native projects in a temporary directory and checks what they ask of the phone.
// It needs no SDK and no network. Manifests of Maven dependencies are not available to it.
import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

const ROOT_DIRECTORY = join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Daystrand/Info.plist';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture fails to start without it on Android 14.
  'DETECT_SCREEN_CAPTURE',
  // PC Link's listening socket, and images that a record links to.
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM up to API 32',
  'USE_BIOMETRIC',
  'USE_EXACT_ALARM',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API 28',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const FORBIDDEN_IOS_KEYS = [
  'UIBackgroundModes',
  // These two would show the database and attachments in the Files app.
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
];

const CLOUD_PACKAGE_PATTERN = /^expo-(updates|insights|observe)$|firebase|sentry|analytics/;

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const projectDirectory = mkdtempSync(join(tmpdir(), 'daystrand-prebuild-'));

function runCli(...commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function runAutolinking<Result>(command: string, platform: 'android' | 'apple'): Result {
  return JSON.parse(runCli('expo-modules-autolinking', command, '--platform', platform, '--json'));
}

function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readManifest(moduleDirectory: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(join(moduleDirectory, MANIFEST_PATH));
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  const manifest = await readManifest(join(projectDirectory, 'android/app'));
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

function listAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve', 'android');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config', 'android');
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap((dependency) => dependency.platforms.android ?? []),
  ].map((project) => project.sourceDir);
}

/** Merges as Gradle does: the app's own entry removes or replaces those of the libraries. */
async function listMergedPermissions(): Promise<string[]> {
  const directories = [...listAndroidLibraryDirectories(), join(projectDirectory, 'android/app')];
  const permissions = new Map<string, string>();
  for (const directory of directories.filter((path) => existsSync(join(path, MANIFEST_PATH)))) {
    const { manifest } = await XML.readXMLAsync({ path: join(directory, MANIFEST_PATH) });
    const entries = (manifest as Record<string, { $: Record<string, string> }[]>)[
      'uses-permission'
    ];
    for (const { $: attributes } of entries ?? []) {
      const name = String(attributes['android:name']).replace('android.permission.', '');
      const maxSdkVersion = attributes['android:maxSdkVersion'];
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.set(name, maxSdkVersion ? `${name} up to API ${maxSdkVersion}` : name);
    }
  }
  return [...permissions.values()].sort();
}

function listPlistKeys(path: string): string[] {
  return readProjectFile(path).match(/(?<=<key>)[^<]+/g) ?? [];
}

function getInfoPlistString(key: string): string {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>([^<]*)`);
  return pattern.exec(readProjectFile(INFO_PLIST_PATH))?.[1] ?? '';
}

before(() => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runCli('expo', 'prebuild', '--no-install');
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android requests only the expected permissions', async () => {
  assert.deepEqual(await listMergedPermissions(), EXPECTED_ANDROID_PERMISSIONS);
});

test('Android makes no cloud backup', async () => {
  const { $: attributes } = await readApplication();
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.match(
    readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<cloud-backup>\s*<exclude domain="root"/,
  );
});

test('Android requests no push token', async () => {
  const item = (await readApplication())['meta-data']?.find(
    ({ $: attributes }) => attributes['android:name'] === 'firebase_messaging_auto_init_enabled',
  );
  assert.equal(item?.$['android:value'], 'false');
});

test('iOS requests only the expected permissions', () => {
  const usageKeys = listPlistKeys(INFO_PLIST_PATH).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
});

test("no iOS permission text is a library's default", () => {
  assert.doesNotMatch(readProjectFile(INFO_PLIST_PATH), /Allow \$\(PRODUCT_NAME\)|Dev Launcher/);
});

test('iOS has no background modes and shares no files', () => {
  const keys = listPlistKeys(INFO_PLIST_PATH).filter((key) => FORBIDDEN_IOS_KEYS.includes(key));
  assert.deepEqual(keys, []);
});

test('iOS has no entitlements, such as push or iCloud', () => {
  assert.deepEqual(listPlistKeys('ios/Daystrand/Daystrand.entitlements'), []);
});

test('both platforms follow the system theme', () => {
  assert.equal(getInfoPlistString('UIUserInterfaceStyle'), 'Automatic');
  assert.match(
    readProjectFile('android/app/src/main/res/values/strings.xml'),
    /"expo_system_ui_user_interface_style"[^>]*>automatic</,
  );
});

// The text is English. Mirroring swaps `left` and `right` but not transforms or SVG coordinates,
// which breaks the photo viewer, the seek bar and the heatmap.
test('neither platform mirrors the layout for a right-to-left language', () => {
  assert.match(readProjectFile(INFO_PLIST_PATH), /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  assert.match(
    readProjectFile('android/app/src/main/res/values/strings.xml'),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

for (const platform of ['android', 'apple'] as const) {
  const listPackageNames = (): string[] =>
    runAutolinking<ExpoModules>('resolve', platform).modules.map((module) => module.packageName);

  test(`autolinking for ${platform} finds the local module`, () => {
    assert.ok(listPackageNames().includes('daystrand-device'));
  });

  test(`autolinking for ${platform} finds no update or analytics service`, () => {
    const cloudPackageNames = listPackageNames().filter((name) => CLOUD_PACKAGE_PATTERN.test(name));
    assert.deepEqual(cloudPackageNames, []);
  });
}
