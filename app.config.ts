import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The iCloud container and the Android package follow from this. */
const BUNDLE_ID = 'org.injuryrecoverytracker.app';
/** `ICLOUD_SYNC=0` removes iCloud and its entitlements, which the App Store's rules for health apps may require. */
const iCloud = process.env.ICLOUD_SYNC !== '0';

const LIGHT_BACKGROUND = '#F6F3ED';
const DARK_BACKGROUND = '#121615';
const ACCENT = '#14625A';

const POLICY_LINK = `${BUNDLE_ID}://privacy`;

/** Apple's codes for why the app's libraries use each API that it watches. */
const API_REASONS = {
  // Of the app's own files, iCloud's among them, and of files that the person picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // expo-file-system and SQLite, before they write.
  DiskSpace: ['E174.1'],
  // React Native's timers.
  SystemBootTime: ['35F9.1'],
  // The libraries' own settings.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Recovery Tracker',
  slug: 'injury-recovery-tracker',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { iCloud, policyLink: POLICY_LINK },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // Sync encrypts with the system's own AES and TLS.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Syncs with your own WebDAV server, if it is on this network.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...['STEPS', 'EXERCISE', 'RESTING_HEART_RATE', 'SLEEP', 'HEALTH_DATA_HISTORY'].map(
        (type) => `android.permission.health.READ_${type}`,
      ),
    ],
    // DETECT_SCREEN_CAPTURE is unused but has to stay: from Android 14, expo-screen-capture calls for it as it loads.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      // The system's pickers need neither.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      // Push messages and install tracking, whose libraries come with expo-notifications.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: {
    baseUrl: process.env.BASE_PATH?.replace(/\/$/, ''),
    // Otherwise code that two screens share is loaded before the first.
    chunking: { mode: 'granular' },
  },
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
        // Android crops the picture to a circle 192 wide.
        imageWidth: 144,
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
    ['./plugins/with-policy-link.ts', { link: POLICY_LINK }],
    './plugins/with-backup-rules.ts',
    './plugins/with-least-access.ts',
    './plugins/with-no-request-cache.ts',
    ...(iCloud ? ['react-native-cloud-storage'] : []),
  ],
};

export default config;
