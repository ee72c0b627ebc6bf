// Lets this file import other TypeScript files.
import 'tsx/cjs';

import assert from 'node:assert';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { NO_API_ADDRESS, parseApiAddress } from './services/device/buildSettings/apiAddress';
import { parseBluetoothUuid } from './services/device/buildSettings/bluetoothUuid';
import type { BuildExtra } from './services/device/buildSettings/buildSettings';

const setting = (value: string | undefined) => value?.trim() || undefined;

function readerProfile(): BuildExtra['readerProfile'] {
  const given = [process.env.RFID_SERVICE_UUID, process.env.RFID_CHARACTERISTIC_UUID];
  if (!given.some(setting)) return undefined;
  const [serviceUuid, characteristicUuid] = given.map(parseBluetoothUuid);
  assert(
    serviceUuid && characteristicUuid,
    "Set both RFID_SERVICE_UUID and RFID_CHARACTERISTIC_UUID from the reader's manual, as 4, 8 or 32 hex digits.",
  );
  return { serviceUuid, characteristicUuid };
}

const apiUrl = parseApiAddress(process.env.BINNACLE_API_URL);
// Expo prints a failed assertion without a stack trace.
assert(apiUrl, NO_API_ADDRESS);

const appId = setting(process.env.BINNACLE_APP_ID) ?? 'app.binnacle.driver';
const mapKeys = {
  android: setting(process.env.GOOGLE_MAPS_ANDROID_KEY),
  ios: setting(process.env.GOOGLE_MAPS_IOS_KEY),
};
const extra: BuildExtra = {
  apiUrl,
  readerProfile: readerProfile(),
  platformsWithMapKey: (['android', 'ios'] as const).filter((platform) => mapKeys[platform]),
};

const GROUND = '#020617';

const PURPOSES = {
  location:
    "Binnacle shares the vehicle's position with your office from when you scan the cab tag until you leave the vehicle, and adds it to photos, bin scans and tickets.",
  nfc: 'Binnacle reads the tag in the cab to clock you in and tell your office which vehicle you are driving.',
  bluetooth:
    'Binnacle uses Bluetooth to warn you when yard staff are close to the vehicle, and to connect to your bin reader.',
  camera:
    'Binnacle takes photos as proof of work, of weighbridge tickets, and for reports to your office.',
  motion: 'Binnacle does not ask for or read your motion and fitness activity.',
};

const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false };

const config: ExpoConfig = {
  name: 'Binnacle',
  slug: 'binnacle',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  extra,
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: [
      // Shows the tracking notice, and the warning when tracking stops.
      'android.permission.POST_NOTIFICATIONS',
      // Readings arrive as persisted jobs, and without this the first one crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Push, which expo-notifications brings with it.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // The first listed has the last word on a native file, so the corrections come first.
    './plugins/withBackgroundModes.ts',
    './plugins/withBeaconScanning.ts',
    './plugins/withCabTags.ts',
    './plugins/withKeyboardReaders.ts',
    './plugins/withStorageCap.ts',
    './plugins/withoutPush.ts',
    [
      'expo-build-properties',
      {
        // Below Android 8, expo-location starts no service, and tracking ends with the screen.
        android: { minSdkVersion: 26 },
        // Built with the iOS 27 SDK, an app without scenes crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#0369a1' }],
    // Android crops the splash picture to a circle 192 across, which this tile just fits.
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 128, backgroundColor: GROUND },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store refuses an upload without this text.
        motionUsagePermission: PURPOSES.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    'expo-background-task',
    ['react-native-nfc-manager', { nfcPermission: PURPOSES.nfc, includeNdefEntitlement: false }],
    ['react-native-ble-plx', { bluetoothAlwaysPermission: PURPOSES.bluetooth }],
    [
      'expo-camera',
      { ...NO_MICROPHONE, cameraPermission: PURPOSES.camera, barcodeScannerEnabled: false },
    ],
    // Android needs no media service for a few seconds of sound: tracking keeps the app running.
    ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The screens are in English, so they are not mirrored on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios },
    ],
  ],
};

export default config;
