import { Mutex } from 'async-mutex';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';

import type { Reading } from '../../../domain/position/reading';
import type { WakingClock } from '../clock/wakingClock';
import { createListeners } from '../listeners';
import { createFeedChoice } from './feedChoice';
import type { Location } from './location';
import { locationAccess, openLocationSettings, requestLocationAccess } from './locationAccess';
import { isPlayServicesRefusal } from './playServices';
import { createSystemFeed } from './systemFeed';
import { createTaskFeed } from './taskFeed';
import { toReading } from './toReading';

export function createPhoneLocation(clock: WakingClock): Location {
  const handlers = createListeners<Reading[]>();
  const choice = createFeedChoice(clock);
  // Stopping takes two calls, and a start that came between them would be undone.
  const switching = new Mutex();

  async function handOver(readings: Reading[], admitted: boolean) {
    const handled = admitted && handlers.notify(readings);
    clock.runOverdue();
    await handled;
  }

  const task = createTaskFeed((readings) => handOver(readings, choice.admitFromTask()));
  const system =
    Platform.OS === 'android'
      ? createSystemFeed((reading) => void handOver([reading], choice.admitFromSystem(reading)))
      : null;

  return {
    access: locationAccess,
    requestAccess: requestLocationAccess,
    openSettings: openLocationSettings,
    onReadings: handlers.add,

    // The task's start fails in a headless run, whose end would leave the system's feed running.
    start: () => switching.runExclusive(() => task.start().then(system?.start)),

    stop: () =>
      switching.runExclusive(() => {
        system?.stop();
        return task.stop();
      }),

    current: () =>
      getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }).then(
        toReading,
        (error: unknown) =>
          system && isPlayServicesRefusal(error) ? system.current() : Promise.reject(error),
      ),
  };
}
