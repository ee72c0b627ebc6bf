import { Linking, Platform } from 'react-native';

import { isPlaced } from '../../../domain/nearest';
import { Refusal } from '../../../domain/refusal';
import type { Links } from './links';

async function open(url: string, job: string) {
  await Linking.openURL(url).catch(() => {
    throw new Refusal('no_app', `This phone has no app for ${job}.`);
  });
}

export const phoneLinks: Links = {
  showDirections(to) {
    const place = isPlaced(to)
      ? `${to.lat.toFixed(6)},${to.lng.toFixed(6)}`
      : encodeURIComponent(to.address);
    // On Android any navigation app may answer, such as one that knows a lorry's height.
    const url =
      Platform.OS === 'android'
        ? `geo:0,0?q=${place}`
        : `https://maps.apple.com/?daddr=${place}&dirflg=d`;
    return open(url, 'directions');
  },
  dial: (number) => open(`tel:${number}`, 'calls'),
};
