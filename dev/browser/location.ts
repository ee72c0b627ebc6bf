import { createStore } from 'zustand';

import type { Reading } from '../../domain/position/reading';
import { SECOND } from '../../domain/time';
import type { Clock } from '../../services/device/clock/clock';
import { createListeners } from '../../services/device/listeners';
import type { Location } from '../../services/device/location/location';
import type { Unsubscribe } from '../../services/device/unsubscribe';
import { every } from '../../services/time/timers';
import type { Hardware } from './hardware';
import type { Journey } from './journey';
import type { System } from './system';

/** What Android hands to an app that may only know the approximate location. */
const blurred = (reading: Reading): Reading => ({
  ...reading,
  lat: Number(reading.lat.toFixed(2)),
  lng: Number(reading.lng.toFixed(2)),
  speedKmh: null,
  heading: null,
  accuracyM: 2000,
});

export function createLocation(hardware: Hardware, system: System, clock: Clock, journey: Journey) {
  const handlers = createListeners<Reading[]>();
  const stream = createStore(() => ({ running: false }));
  let stopStream: Unsubscribe | undefined;
  let deliveredUpTo = 0;

  function canSeeSky(): boolean {
    const { location, noReadings } = hardware.getState();
    return !noReadings && (location === 'granted' || location === 'approximate_only');
  }

  function asReported(reading: Reading): Reading {
    const { location, mockedLocation } = hardware.getState();
    const seen = location === 'approximate_only' ? blurred(reading) : reading;
    return { ...seen, mocked: seen.mocked || mockedLocation };
  }

  async function deliver(readings: Reading[]) {
    const newest = readings.at(-1);
    if (!newest || !stream.getState().running) return;
    deliveredUpTo = Math.min(newest.time, clock.now());
    if (canSeeSky()) await handlers.notify(readings.map(asReported));
  }

  const location: Location = {
    access: async () => hardware.getState().location,
    async requestAccess() {
      if (hardware.getState().location === 'not_asked') {
        await system.ask({
          title: 'Allow Binnacle to use your location?',
          message: 'The phone asks this once.',
          answers: {
            'While using the app': { location: 'granted' },
            'Approximate only': { location: 'approximate_only' },
            'Do not allow': { location: 'permission_refused' },
          },
        });
      }
      return location.access();
    },
    openSettings: (problem) =>
      system.openSettings(
        problem === 'location_off' ? 'Turn location on' : 'Allow precise location',
        { location: 'granted' },
      ),
    async start() {
      if (stream.getState().running) return;
      stream.setState({ running: true });
      stopStream = every(clock, SECOND, () => void deliver(journey.readingsSince(deliveredUpTo)));
      clock.after(0, () => void deliver([{ ...journey.here(), time: clock.now() }]));
    },
    async stop() {
      stopStream?.();
      stream.setState({ running: false });
    },
    onReadings: handlers.add,
    async current() {
      // Under a roof a phone goes on looking for satellites without a word.
      if (hardware.getState().noReadings) return new Promise(() => {});
      if (!canSeeSky()) throw new Error('Location is not available.');
      return asReported(journey.here());
    },
  };

  return { location, stream };
}
