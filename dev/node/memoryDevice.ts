import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import type { Reading } from '../../domain/position/reading';
import type { BatteryState } from '../../services/device/battery/battery';
import type { Bluetooth, BluetoothState } from '../../services/device/bluetooth/bluetooth';
import type { Clock } from '../../services/device/clock/clock';
import { createWakingClock } from '../../services/device/clock/wakingClock';
import type { Device } from '../../services/device/device';
import type { LocationAccess } from '../../services/device/location/location';
import type { NfcRead, NfcState } from '../../services/device/nfc/nfc';
import type { Storage } from '../../services/device/storage/storage';
import { createNotificationCentre } from '../notificationCentre';

interface Switches {
  online: boolean;
  /** How far the phone's clock is from the true time. */
  clockErrorMs: number;
  /** As on Android in the background: timers that fall due wait for a reading, or until this is off. */
  timersStalled: boolean;
  /** The app is behind the lock screen, where notifications show. */
  locked: boolean;
  /** The system has started the app with no screen. */
  headless: boolean;
  storageFull: boolean;
  location: LocationAccess;
  nfc: NfcState;
  bluetooth: BluetoothState;
  battery: BatteryState;
}

function memoryStorage(values: Map<string, string>, needRoom: () => void): Storage {
  return {
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      needRoom();
      values.set(key, value);
    },
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

function register<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone's hardware in memory: `device` is the app's side of it, and `hardware` the world's. */
export function createMemoryDevice(clock: Clock) {
  const switches = createStore<Switches>(() => ({
    online: true,
    clockErrorMs: 0,
    timersStalled: false,
    locked: false,
    headless: false,
    storageFull: false,
    location: 'granted',
    nfc: 'on',
    bluetooth: 'on',
    battery: { percent: 80, restricted: false },
  }));
  const timers = createWakingClock({
    now: clock.now,
    after: (delayMs, run) => clock.after(delayMs, () => switches.getState().timersStalled || run()),
  });
  const isInFront = () => !switches.getState().locked && !switches.getState().headless;
  const hardware = {
    set: switches.setState,
    get: switches.getState,
    stored: new Map<string, string>(),
    secrets: new Map<string, string>(),
    photos: new Map<string, Uint8Array>(),
    alerts: [] as string[],
    notifications: createNotificationCentre(clock, isInFront),
    runOverdueTimers: timers.runOverdue,
    screenKeptOn: false,
    streaming: false,
    lastReading: null as Reading | null,
    readingHandlers: new Set<(readings: Reading[]) => Promise<void>>(),
    tagReaders: new Set<(read: NfcRead) => void>(),
    tapListeners: new Set<(uid: string) => void>(),
    foregroundListeners: new Set<() => void>(),
    backgroundHandlers: new Set<() => Promise<void>>(),
    scans: new Set<Parameters<Bluetooth['scan']>[1]>(),
    readerLinks: new Set<Parameters<Bluetooth['connect']>[2]>(),
  };

  function watch<K extends keyof Switches>(name: K, listener: (value: Switches[K]) => void) {
    listener(hardware.get()[name]);
    return switches.subscribe((now, before) => now[name] !== before[name] && listener(now[name]));
  }

  function needRoom() {
    if (hardware.get().storageFull) throw new Error('The disk is full');
  }

  watch('timersStalled', (stalled) => stalled || timers.runOverdue());

  const noSettingsHere = async () => {};
  const device: Device = {
    description: 'Phone under Node',
    newId: randomUUID,
    locale: () => ({ languageTag: 'en-GB', usesMiles: true, uses24HourClock: true }),
    canShowMap: async () => true,
    clock: { now: () => clock.now() + hardware.get().clockErrorMs, after: timers.after },
    storage: memoryStorage(hardware.stored, needRoom),
    secrets: memoryStorage(hardware.secrets, needRoom),
    network: { watch: (listener) => watch('online', listener) },
    battery: { state: async () => hardware.get().battery, openSettings: noSettingsHere },
    notifications: {
      areAllowed: async () => true,
      requestAccess: noSettingsHere,
      openSettings: noSettingsHere,
      schedule: hardware.notifications.schedule,
      cancel: hardware.notifications.cancel,
    },
    lifecycle: {
      isHeadless: () => hardware.get().headless,
      onForeground: (listener) => register(hardware.foregroundListeners, listener),
      onBackgroundRun: (handler) => register(hardware.backgroundHandlers, handler),
    },
    alerts: {
      haptic: (kind) => hardware.alerts.push(kind),
      chime: () => hardware.alerts.push('chime'),
      alarm: () => hardware.alerts.push('alarm'),
      keepScreenOn: (on) => (hardware.screenKeptOn = on),
    },
    links: { showDirections: async () => {}, dial: async () => {} },
    location: {
      access: async () => hardware.get().location,
      requestAccess: async () => hardware.get().location,
      openSettings: noSettingsHere,
      start: async () => void (hardware.streaming = true),
      stop: async () => void (hardware.streaming = false),
      onReadings: (handler) => register(hardware.readingHandlers, handler),
      current: () =>
        new Promise((resolve) => hardware.lastReading && resolve(hardware.lastReading)),
    },
    nfc: {
      readsInSheet: false,
      state: async () => hardware.get().nfc,
      onStateChange: (listener) => switches.subscribe(listener),
      onTap: (listener) => register(hardware.tapListeners, listener),
      openSettings: noSettingsHere,
      read: (signal) =>
        new Promise((resolve) => {
          const finish = (read: NfcRead) => hardware.tagReaders.delete(finish) && resolve(read);
          hardware.tagReaders.add(finish);
          signal.addEventListener('abort', () => finish({ outcome: 'cancelled' }));
        }),
    },
    bluetooth: {
      watch: (listener) => watch('bluetooth', listener),
      requestAccess: noSettingsHere,
      openSettings: noSettingsHere,
      scan: (_services, listeners) => register(hardware.scans, listeners),
      connect: async (_id, _profile, listeners) => register(hardware.readerLinks, listeners),
    },
    photoFiles: {
      // This camera's addresses are data URLs.
      async keep(id, uri) {
        needRoom();
        hardware.photos.set(id, Buffer.from(uri.split(',')[1]!, 'base64'));
      },
      uri: async (id) => (hardware.photos.has(id) ? `memory:${id}` : null),
      read: async (id) => hardware.photos.get(id) ?? null,
      remove: async (id) => void hardware.photos.delete(id),
      list: async () => [...hardware.photos.keys()],
      hasRoom: async () => !hardware.get().storageFull,
    },
  };
  return { device, hardware };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;
