import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const UP_TO_ANDROID_11 = { 'android:maxSdkVersion': '30' };

const ATTRIBUTES: Record<string, Record<string, string>> = {
  // A dependency of ble-plx merges in "neverForLocation", with which Android hides worker tags.
  'android.permission.BLUETOOTH_SCAN': { 'tools:remove': 'android:usesPermissionFlags' },
  'android.permission.BLUETOOTH': UP_TO_ANDROID_11,
  'android.permission.BLUETOOTH_ADMIN': UP_TO_ANDROID_11,
};

/** Corrects the Bluetooth permissions that ble-plx's own plugin declares. */
const withBeaconScanning: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(android.modResults);
    for (const { $: permission } of manifest['uses-permission'] ?? []) {
      Object.assign(permission, ATTRIBUTES[permission['android:name']]);
    }
    return android;
  });

export default withBeaconScanning;
