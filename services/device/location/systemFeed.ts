import type Geolocation from '@react-native-community/geolocation';

import type { Reading } from '../../../domain/position/reading';
import { SECOND } from '../../../domain/time';
import { reportingAs } from '../errors/phoneErrors';
import { toReading } from './toReading';

// Left out, these give the network's rough position, and only once it has moved 100 m.
const FROM_SATELLITES = { enableHighAccuracy: true, distanceFilter: 0 };
const ONE_FRESH_READING = { ...FROM_SATELLITES, maximumAge: 0, timeout: 30 * SECOND };

/**
 * Android's own location service: a reading each second, straight to JavaScript. It needs neither
 * Google Play services nor a job, but works in the background only beside the task feed's service.
 */
export function createSystemFeed(onReading: (reading: Reading) => void) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it is not linked on iOS, where importing it throws.
  const geolocation: typeof Geolocation = require('@react-native-community/geolocation').default;
  geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });
  let watch: number | undefined;

  function stop() {
    if (watch !== undefined) geolocation.clearWatch(watch);
    watch = undefined;
  }

  return {
    stop,
    start() {
      // A watch that began without precise location never looks for satellites again.
      stop();
      watch = geolocation.watchPosition(
        (position) => onReading(toReading(position)),
        reportingAs('location.systemFeed'),
        FROM_SATELLITES,
      );
    },
    current: () =>
      new Promise<Reading>((resolve, reject) =>
        geolocation.getCurrentPosition(
          (position) => resolve(toReading(position)),
          reject,
          ONE_FRESH_READING,
        ),
      ),
  };
}
