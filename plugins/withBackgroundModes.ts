import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

const MODES = [
  'audio', // The proximity alarm and the takeover chime, with the screen locked.
  'bluetooth-central', // Worker tags.
  'location', // Tracking.
  'processing', // Uploads left over after a shift.
];

/** Sets the whole list, since expo-task-manager adds a "fetch" mode that nothing here uses. */
const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (ios) => {
    ios.modResults.UIBackgroundModes = MODES;
    return ios;
  });

export default withBackgroundModes;
