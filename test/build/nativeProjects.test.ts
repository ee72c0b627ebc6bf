import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { BUILD_TIME_OUT, expo, ROOT } from './expoCli';

let project: string;
let manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];

const read = (file: string) => readFileSync(path.join(project, file), 'utf8');

beforeAll(async () => {
  project = mkdtempSync(path.join(tmpdir(), 'binnacle-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'services']) {
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');

  await expo(
    project,
    ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'],
    {
      BINNACLE_APP_ID: 'example.haulier.binnacle',
      GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
    },
  );
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
  ));
}, BUILD_TIME_OUT);

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  const permissions = () => manifest['uses-permission']!.map(({ $ }) => $);
  const namesWhere = (removed: boolean) =>
    permissions()
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''))
      .sort();

  test('opens for a cab tag but not a bank card, and uses the opening tag once', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
    const actions = activity['intent-filter']!.map(({ action }) => action![0].$['android:name']);
    expect(actions).toEqual(
      expect.arrayContaining(['android.intent.action.MAIN', 'android.nfc.action.TECH_DISCOVERED']),
    );
    const lists = read('android/app/src/main/res/xml/cab_tags.xml').split('<tech-list>').slice(1);
    expect(lists.map((list) => list.match(/(?<=android\.nfc\.tech\.)\w+/g)!.join('+'))).toEqual([
      'NfcA+Ndef',
      'NfcA+NdefFormatable',
      'NfcA+MifareUltralight',
      'NfcV',
    ]);
    expect(read('android/app/src/main/java/example/haulier/binnacle/MainActivity.kt')).toMatch(
      /onPause\(\) \{\s+intent\.removeExtra.+FROM_HISTORY.+removeExtra.+super\.onCreate/s,
    );
  });

  test('declares exactly the permissions that the app uses', () => {
    expect(namesWhere(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('blocks the ones that libraries could bring in', () => {
    expect(namesWhere(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('removes the flag that would hide worker tags', () => {
    expect(permissions()).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'tools:remove': 'android:usesPermissionFlags',
      }),
    );
  });

  test('requires Android 8, the first on which tracking gets its service', () => {
    expect(read('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });

  test('keeps its screen when a keyboard-mode reader wakes', () => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
    expect(activity['android:configChanges']!.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('requires neither NFC nor Bluetooth hardware', () => {
    expect(manifest['uses-feature']).toBeUndefined();
  });

  test('allows no backup, no plain HTTP and no media service', () => {
    const [application] = manifest.application!;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
    expect(application.service).toBeUndefined();
  });

  test('carries the app id, the map key and an icon for the tracking notice', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'example.haulier.binnacle'");
    expect(manifest.application![0]['meta-data']!.map(({ $ }) => $)).toEqual(
      expect.arrayContaining([
        { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-map-key' },
        expect.objectContaining({
          'android:name': 'expo.modules.location.foreground_service_icon',
        }),
      ]),
    );
  });

  test('raises the storage cap and leaves out the barcode scanner', () => {
    expect(read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'AsyncStorage_db_size_in_MB=256',
        'expo.camera.barcode-scanner-enabled=false',
      ]),
    );
  });
});

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/Binnacle/Info.plist'));

  test('has exactly the purpose texts that it needs, in its own words', () => {
    const purposes = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Binnacle .+\.$/);
    expect(Object.fromEntries(purposes)).toEqual({
      NFCReaderUsageDescription: ours,
      NSBluetoothAlwaysUsageDescription: ours,
      NSCameraUsageDescription: ours,
      NSLocationWhenInUseUsageDescription: ours,
      NSMotionUsageDescription: ours,
      // The development client's, which takes it out of a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has exactly the background modes that it needs', () => {
    expect(info()).toMatchObject({
      UIBackgroundModes: ['audio', 'bluetooth-central', 'location', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('starts from a scene, as the iOS 27 SDK requires', () => {
    expect(JSON.stringify(info().UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
    const appDelegate = read('ios/Binnacle/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('is entitled to read tags, and to nothing else', () => {
    expect(plist.parse(read('ios/Binnacle/Binnacle.entitlements'))).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  test('allows no plain HTTP, and does not require NFC hardware', () => {
    expect(info()).toMatchObject({
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      UIRequiredDeviceCapabilities: ['arm64'],
    });
  });

  test('carries the app id and Google Maps with its key', () => {
    expect(read('ios/Binnacle.xcodeproj/project.pbxproj')).toContain('example.haulier.binnacle');
    expect(read('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(read('ios/Binnacle/AppDelegate.swift')).toContain('provideAPIKey("ios-map-key")');
  });
});
