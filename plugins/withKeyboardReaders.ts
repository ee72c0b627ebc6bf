import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** A bin reader in keyboard mode has arrow keys, so Android would restart the screen as it wakes. */
const withKeyboardReaders: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults);
    const handled = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return android;
  });

export default withKeyboardReaders;
