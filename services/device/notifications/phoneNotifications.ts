import { Mutex } from 'async-mutex';
import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { SECOND } from '../../../domain/time';
import { reportingAs } from '../errors/phoneErrors';
import type { LocalNotification, Notifications } from './notifications';

// On Android the channel decides the sound, whatever the notification asks for.
const CHANNELS = {
  warnings: { name: 'Tracking warnings', importance: Expo.AndroidImportance.HIGH },
  reminders: { name: 'Quiet reminders', importance: Expo.AndroidImportance.LOW },
};

// Each takes several native calls, and a cancel must not overtake the schedule before it.
const calls = new Mutex();
async function inTurn(call: () => Promise<void>) {
  await calls.runExclusive(call).catch(reportingAs('notifications.set'));
}

async function schedule({ id, title, body, silent, repeats }: LocalNotification, delayMs: number) {
  const channelId = silent ? 'reminders' : 'warnings';
  if (Platform.OS === 'android')
    await Expo.setNotificationChannelAsync(channelId, CHANNELS[channelId]);
  const seconds = Math.ceil(delayMs / SECOND);
  // Android shows one with no delay without looking at those that are waiting.
  if (seconds <= 0) await Expo.cancelScheduledNotificationAsync(id);
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !silent, interruptionLevel: silent ? 'passive' : 'active' },
    trigger:
      seconds > 0
        ? { type: Expo.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, repeats, channelId }
        : { channelId },
  });
}

async function requestAccess() {
  // Android 13 says "denied" before it has ever asked, and any prompt pauses the app.
  const { status, canAskAgain } = await Expo.getPermissionsAsync();
  if (status === Expo.PermissionStatus.GRANTED || !canAskAgain) return;
  await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
}

export const phoneNotifications: Notifications = {
  areAllowed: async () =>
    (await Expo.getPermissionsAsync()).status === Expo.PermissionStatus.GRANTED,
  requestAccess: async () =>
    void (await requestAccess().catch(reportingAs('notifications.prompt'))),
  openSettings: () => Linking.openSettings(),
  schedule: (notification, delayMs = 0) => inTurn(() => schedule(notification, delayMs)),
  cancel: (id) =>
    inTurn(async () => {
      await Expo.cancelScheduledNotificationAsync(id);
      await Expo.dismissNotificationAsync(id);
    }),
};
