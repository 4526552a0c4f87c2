import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const MAX_SDK_VERSIONS: Record<string, number> = {
  // From Android 13, USE_EXACT_ALARM replaces it and is granted at installation.
  'android.permission.SCHEDULE_EXACT_ALARM': 32,
  // expo-image-picker refuses to open the camera without it before Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE': 28,
};

/** Declares the permissions that only older Android versions need. app.json has no such option. */
const withLegacyAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !(permission.$['android:name'] in MAX_SDK_VERSIONS),
    );
    const legacyPermissions = Object.entries(MAX_SDK_VERSIONS).map(([name, maxSdkVersion]) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': String(maxSdkVersion),
        'tools:node': 'replace',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...legacyPermissions];
    return modConfig;
  });

export default withLegacyAndroidPermissions;
