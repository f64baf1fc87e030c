import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** Takes back what libraries ask for by default and have no option to turn off. */
const withLeastAccess: ConfigPlugin = (config) => {
  const withoutBackgroundModes = withInfoPlist(config, (mod) => {
    // expo-task-manager adds background fetch, but the app's one task runs on Android.
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
  return withAndroidManifest(withoutBackgroundModes, (mod) => {
    // Up to Android 9, expo-image-picker won't open the camera without this. Nothing else needs it.
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? [])
      if ($['android:name'] === WRITE_STORAGE) Object.assign($, { 'android:maxSdkVersion': ANDROID_9 });
    return mod;
  });
};

export default withLeastAccess;
