import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The iCloud container and the Android package follow from this. */
const BUNDLE_ID = 'org.injuryrecoverytracker.app';
/** `ICLOUD_SYNC=0` removes iCloud and its entitlements, which the App Store's rules for health apps may require. */
const iCloud = process.env.ICLOUD_SYNC !== '0';

const LIGHT_BACKGROUND = '#F6F3ED';
const DARK_BACKGROUND = '#121615';
const ACCENT = '#14625A';

const config: ExpoConfig = {
  name: 'Recovery Tracker',
  slug: 'injury-recovery-tracker',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { iCloud },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: BUNDLE_ID,
    // Android's default sends the database and attachments to Google's backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...['STEPS', 'EXERCISE', 'RESTING_HEART_RATE', 'SLEEP', 'HEALTH_DATA_HISTORY'].map(
        (type) => `android.permission.health.READ_${type}`,
      ),
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECORD_AUDIO'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: process.env.BASE_PATH?.replace(/\/$/, '') },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, color: ACCENT, icon: './assets/notification-icon.png' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: 'Take a photo of a scan, a letter or an exercise to keep with your records.',
        photosPermission: 'Choose a photo of a scan, a letter or an exercise to keep with your records.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Shows your steps, active minutes, resting heart rate, sleep and walking speed beside what you log.',
        NSHealthUpdateUsageDescription: 'This app never writes to Health.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Unlocks the app, if you turn on its lock.' }],
    'react-native-health-connect',
    ...(iCloud ? ['react-native-cloud-storage'] : []),
  ],
};

export default config;
