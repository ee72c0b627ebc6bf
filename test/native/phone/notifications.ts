// expo-notifications, as its native side behaves.
import type { NotificationRequestInput } from 'expo-notifications';
import { AppState } from 'react-native';

import { SECOND } from '../../../domain/time';
import { isAndroid } from './system';

export { PermissionStatus } from 'expo-modules-core';
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

interface Waiting {
  request: NotificationRequestInput;
  dueAt: number;
  repeatMs: number | null;
}

const waiting = new Map<string, Waiting>();
const shown = new Map<string, NotificationRequestInput['content']>();
let sounds = 0;

function present({ identifier, content }: NotificationRequestInput) {
  // With no handler set, one that comes while the app is in front is dropped.
  if (AppState.currentState === 'active') return;
  shown.set(identifier!, content);
  if (content.sound) sounds += 1;
}

function passOverdue(onEach: (request: NotificationRequestInput) => void) {
  for (const [id, each] of waiting) {
    if (each.dueAt > Date.now()) continue;
    onEach(each.request);
    if (each.repeatMs === null) waiting.delete(id);
    else while (each.dueAt <= Date.now()) each.dueAt += each.repeatMs;
  }
}

export const notificationCentre = {
  waiting,
  titles: () => [...shown.values()].map(({ title }) => title),
  sounds: () => sounds,
  showOverdue: () => passOverdue(present),
  /** At boot, Android sets only those alarms again that are still to come. */
  boot() {
    shown.clear();
    passOverdue(isAndroid ? () => {} : present);
  },
  reset() {
    waiting.clear();
    shown.clear();
    sounds = 0;
  },
};

export const getPermissionsAsync = jest.fn(async () => ({ status: 'granted', canAskAgain: true }));
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const cancelScheduledNotificationAsync = async (id: string) => void waiting.delete(id);
export const dismissNotificationAsync = async (id: string) => void shown.delete(id);

export const scheduleNotificationAsync = jest.fn(async (request: NotificationRequestInput) => {
  const { seconds, repeats } = request.trigger as { seconds?: number; repeats?: boolean };
  if (seconds === undefined) return present(request);
  if (!isAndroid && seconds < (repeats ? 60 : 1)) throw new Error('Time interval is too short');
  const delayMs = seconds * SECOND;
  const repeatMs = repeats ? delayMs : null;
  waiting.set(request.identifier!, { request, dueAt: Date.now() + delayMs, repeatMs });
});
