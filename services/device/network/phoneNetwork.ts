import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

export function createPhoneNetwork(apiUrl: string): Network {
  // Left alone, iOS would poll Google. Configuring drops subscriptions, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping` });

  return {
    watch(listener) {
      let reported: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null is "not known yet". Changes of signal strength arrive here too.
        const connected = isConnected !== false && isInternetReachable !== false;
        if (connected === reported) return;
        reported = connected;
        listener(connected);
      });
    },
  };
}
