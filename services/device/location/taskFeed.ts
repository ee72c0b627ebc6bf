import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Reading } from '../../../domain/position/reading';
import { SECOND } from '../../../domain/time';
import { type Position, toReading } from './toReading';

const TASK_NAME = 'binnacle.location';

// Android cannot change the rate from the background, so there is one stream, thinned by the app.
const STREAM: ExpoLocation.LocationTaskOptions = {
  accuracy: ExpoLocation.Accuracy.High,
  timeInterval: 5 * SECOND,
  // Left out, each of these two silences a parked vehicle: the first on Android, the second on iOS.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  // The automotive type assumes a road, and yards and tips are off it.
  activityType: ExpoLocation.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position',
    notificationBody: 'The office can see this vehicle until you leave it or end your shift.',
    notificationColor: '#0369a1',
    killServiceOnDestroy: false,
  },
};

/** expo-location's background task. On Android it also holds the service that keeps the app alive. */
export function createTaskFeed(onReadings: (readings: Reading[]) => Promise<void>) {
  defineTask<{ locations?: Position[] } | null>(TASK_NAME, async ({ data }) => {
    // iOS also calls with an error and no positions. Tracking health notices the silence.
    if (data?.locations?.length) await onReadings(data.locations.map(toReading));
  });

  return {
    async start() {
      // Android would cancel the running request and make no new one, so switching on would not help.
      if (!(await ExpoLocation.hasServicesEnabledAsync())) throw new Error('Location is off.');
      await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, STREAM);
    },
    async stop() {
      if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
