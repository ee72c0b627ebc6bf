import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications asks for the push entitlement, which local notifications do not need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

export default withoutPush;
