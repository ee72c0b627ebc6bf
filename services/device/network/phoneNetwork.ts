import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

export function createPhoneNetwork(apiUrl: string): Network {
  // Left alone, iOS would poll Google. Configuring drops subscriptions, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping` });

  return {
    watch(listener) {
      let reported: string | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // On iOS "reachable" is about our own server, so it is a reason to try and never "offline".
        const reach = isInternetReachable === false ? 'unreached' : 'up';
        // Null is "not known yet". Changes of signal strength arrive here too.
        const state = isConnected === false ? 'down' : reach;
        if (state !== reported) listener(state !== 'down');
        reported = state;
      });
    },
  };
}
