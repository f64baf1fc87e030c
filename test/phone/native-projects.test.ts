import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build as profiles } from '../../eas.json';
import { linkedSources, prebuild, readXml } from './prebuild';

const BUNDLE_ID = 'org.injuryrecoverytracker.app';

let project: Awaited<ReturnType<typeof prebuild>>;
let withoutICloud: typeof project;

beforeAll(async () => {
  [project, withoutICloud] = await Promise.all([prebuild(), prebuild(profiles['store-without-icloud'].env)]);
});
afterAll(() => [project, withoutICloud].forEach((each) => each?.remove()));

describe('iOS', () => {
  const ENTITLEMENTS = {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  };

  test('is entitled to Health, urgent reminders and one iCloud container', () => {
    expect(project.plist('RecoveryTracker.entitlements')).toEqual({
      ...ENTITLEMENTS,
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_ID}`],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_ID}`],
    });
  });

  test('built without iCloud loses iCloud and nothing else', () => {
    expect(withoutICloud.plist('RecoveryTracker.entitlements')).toEqual(ENTITLEMENTS);
    const { NSUbiquitousContainers, ...rest } = project.plist('Info.plist');
    expect(NSUbiquitousContainers).toBeDefined();
    expect(withoutICloud.plist('Info.plist')).toEqual(rest);
    const manifest = 'android/app/src/main/AndroidManifest.xml';
    expect(withoutICloud.text(manifest)).toBe(project.text(manifest));
  });

  test('asks for what the app uses, in the app’s own words', () => {
    const asked = Object.entries(project.plist('Info.plist')).filter(([key]) => key.includes('Usage'));
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: 'Take a photo of a scan, a letter or an exercise to keep with your records.',
      NSPhotoLibraryUsageDescription:
        'Choose a photo of a scan, a letter or an exercise to keep with your records.',
      NSFaceIDUsageDescription: 'Unlocks the app, if you turn on its lock.',
      NSHealthShareUsageDescription:
        'Shows your steps, active minutes, resting heart rate, sleep and walking speed beside what you log.',
      NSHealthUpdateUsageDescription: 'This app never writes to Health.',
      NSLocalNetworkUsageDescription: 'Syncs with your own WebDAV server, if it is on this network.',
    });
  });

  test('does not run in the background, show its files or allow plain HTTP', () => {
    const info = project.plist('Info.plist');
    for (const key of ['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])
      expect(info).not.toHaveProperty(key);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('keeps no request on disk, from before any code runs', () => {
    expect(project.text('ios/RecoveryTracker/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^}]*URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)[^}]*ReactNativeDelegate\(\)/,
    );
  });

  test('declares no tracking, no collected data, and each watched API that a linked library calls', async () => {
    const WATCHED = {
      ActiveKeyboards: /activeInputModes/,
      DiskSpace: /volume(Available|Total)Capacity|[sS]ystem(Free)?Size|\bf?statv?fs\(/,
      FileTimestamp: /(creation|[mM]odification)Date|getattrlist|\b[fl]?stat\(/,
      SystemBootTime: /systemUptime|mach_absolute_time|CategorySystemBootTime/,
      UserDefaults: /UserDefaults/,
    };
    const sources = [
      ...(await linkedSources('ios')).map((folder) => `${folder}/**/*.{swift,m,mm,c,cpp}`),
      'node_modules/react-native/ReactCommon/**/PrivacyInfo.xcprivacy',
    ]
      .flatMap((pattern) => globSync(pattern))
      .map((path) => readFileSync(path, 'utf8'));
    const used = Object.entries(WATCHED).filter(([, call]) => sources.some((source) => call.test(source)));

    const { NSPrivacyAccessedAPITypes: declared, ...rest } = project.plist('PrivacyInfo.xcprivacy');
    expect(declared.map((api) => api.NSPrivacyAccessedAPIType).sort()).toEqual(
      used.map(([category]) => `NSPrivacyAccessedAPICategory${category}`),
    );
    expect(rest).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Android', () => {
  test('has exactly these permissions once the libraries’ manifests are merged in', async () => {
    const libraries = (await linkedSources('android'))
      .flatMap((folder) => ['', 'New'].map((suffix) => join(folder, `src/main/AndroidManifest${suffix}.xml`)))
      .filter((path) => existsSync(path));
    const manifests = await Promise.all([...libraries.map(readXml), project.android('AndroidManifest.xml')]);
    // The app's own entry comes last, and so replaces a library's.
    const merged = new Map(
      manifests
        .flatMap((manifest) => [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []])
        .flat()
        .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
    );
    const kept = [...merged].filter(([, attributes]) => attributes['tools:node'] !== 'remove');

    expect(kept.map(([name]) => name).sort()).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_EXERCISE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
    expect(merged.get('WRITE_EXTERNAL_STORAGE')).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  test('has the app’s id, and starts at the first version with Health Connect', () => {
    expect(project.text('android/app/build.gradle')).toContain(`applicationId '${BUNDLE_ID}'`);
    expect(project.text('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('has an adaptive icon that can be themed', async () => {
    expect(Object.keys(await project.android('res/mipmap-anydpi-v26/ic_launcher.xml'))).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  test('backs up only the database, and only when the screen lock encrypts the backup', async () => {
    const [application] = (await project.android('AndroidManifest.xml')).application;
    const rules = (attribute: string, folder = 'xml') =>
      project.android(`res/${application.$[attribute].replace('@xml', folder)}.xml`);
    const attributesOf = (elements) => elements.map(({ $ }) => $);

    const [cloud] = (await rules('android:dataExtractionRules'))['cloud-backup'];
    expect(cloud.$).toEqual({ disableIfNoEncryptionCapabilities: 'true' });
    expect(attributesOf(cloud.include)).toEqual([{ domain: 'file', path: 'SQLite' }]);

    const fromAndroid9 = attributesOf((await rules('android:fullBackupContent', 'xml-v28')).include);
    expect(fromAndroid9.filter(({ requireFlags }) => requireFlags !== 'deviceToDeviceTransfer')).toEqual([
      { domain: 'file', path: 'SQLite', requireFlags: 'clientSideEncryption' },
    ]);

    const onAndroid8 = await rules('android:fullBackupContent');
    expect(onAndroid8.include).toBeUndefined();
    expect(attributesOf(onAndroid8.exclude)).toContainEqual({ domain: 'file', path: '.' });
  });

  test('turns both of Health Connect’s requests for the policy into the privacy link, running or not', async () => {
    const [{ activity, 'activity-alias': aliases }] = (await project.android('AndroidManifest.xml'))
      .application;
    const actions = [...activity, ...aliases]
      .flatMap((each) => each['intent-filter'])
      .map(({ action: [{ $ }] }) => $['android:name'])
      .filter((name) => name !== 'android.intent.action.MAIN');
    expect(actions).toEqual([
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
    ]);
    expect(aliases[0].$['android:targetActivity']).toBe('.MainActivity');

    const code = project.text(`android/app/src/main/java/${BUNDLE_ID.replaceAll('.', '/')}/MainActivity.kt`);
    for (const action of actions) expect(code).toContain(`intent.action == "${action}"`);
    expect(code).toContain(`Uri.parse("${BUNDLE_ID}://privacy")`);
    for (const entry of ['onCreate', 'onNewIntent'])
      expect(code).toMatch(
        new RegExp(`fun ${entry}\\([^}]*turnPolicyRequestIntoLink[^}]*super\\.${entry}\\(`),
      );
  });
});
