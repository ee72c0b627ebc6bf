import { Mutex } from 'async-mutex';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Reading } from '../../../domain/position/reading';
import { SECOND } from '../../../domain/time';
import { createListeners } from '../listeners';
import type { Location } from './location';
import { locationAccess, openLocationSettings, requestLocationAccess } from './locationAccess';

const TASK_NAME = 'binnacle.location';
const KMH_PER_METRE_PER_SECOND = 3.6;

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

function toReading({ coords, timestamp, mocked }: ExpoLocation.LocationObject): Reading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    time: timestamp,
    speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_METRE_PER_SECOND,
    heading: coords.heading,
    accuracyM: coords.accuracy,
    mocked: mocked ?? false,
  };
}

const handlers = createListeners<Reading[]>();

// Defined as the bundle loads: an event for a task that is not defined unregisters it.
defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  // iOS also calls with an error and no positions. Tracking health notices the silence.
  if (data?.locations?.length) await handlers.notify(data.locations.map(toReading));
});

// Stopping takes two calls, and a start that came between them would be undone.
const stream = new Mutex();

export const phoneLocation: Location = {
  access: locationAccess,
  requestAccess: requestLocationAccess,
  openSettings: openLocationSettings,
  onReadings: handlers.add,

  start: () => stream.runExclusive(() => ExpoLocation.startLocationUpdatesAsync(TASK_NAME, STREAM)),

  stop: () =>
    stream.runExclusive(async () => {
      if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
      }
    }),

  async current() {
    const position = await ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return toReading(position);
  },

  async lastKnown() {
    // It rejects without permission, which to the caller is the same as having no position.
    const position = await ExpoLocation.getLastKnownPositionAsync().catch(() => null);
    return position && toReading(position);
  },
};
