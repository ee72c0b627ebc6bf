import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const CAP_MB = 256;

/** Android caps async-storage at 6 MB in all, which a week without signal would fill. */
const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAP_MB),
    );
    return gradle;
  });

export default withStorageCap;
