import { createStore } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';

import type { BluetoothState } from '../../services/device/bluetooth/bluetooth';
import type { LocationAccess } from '../../services/device/location/location';
import type { NfcState } from '../../services/device/nfc/nfc';
import type { CameraState } from '../../services/device/views/views';

/** The state of the phone and its surroundings, as the desk and the tests set it. */
export interface Switches {
  offline: boolean;
  location: LocationAccess;
  noReadings: boolean;
  mockedLocation: boolean;
  nfc: NfcState;
  nfcSheet: boolean;
  batteryPercent: number;
  batterySaver: boolean;
  bluetooth: BluetoothState;
  bluetoothScanFails: boolean;
  readerInRange: boolean;
  /** Metres from the cab, by tag id; null is out of range. */
  workerDistances: Record<string, number | null>;
  camera: Exclude<CameraState, 'starting'>;
  storageFull: boolean;
  noMapKey: boolean;
  noPlayServices: boolean;
  notificationsRefused: boolean;
  /** The app is behind the lock screen, where notifications show. */
  locked: boolean;
  /** How far the phone's clock is ahead of the true time. */
  clockErrorMs: number;
}

export const HEALTHY_PHONE: Switches = {
  offline: false,
  location: 'granted',
  noReadings: false,
  mockedLocation: false,
  nfc: 'on',
  nfcSheet: false,
  batteryPercent: 86,
  batterySaver: false,
  bluetooth: 'on',
  bluetoothScanFails: false,
  readerInRange: true,
  workerDistances: {},
  camera: 'ready',
  storageFull: false,
  noMapKey: false,
  noPlayServices: false,
  notificationsRefused: false,
  locked: false,
  clockErrorMs: 0,
};

/** A store that survives a reload. */
export const createLastingStore = <State>(name: string, initial: State) =>
  createStore<State>()(subscribeWithSelector(persist(() => initial, { name })));

export type Hardware = ReturnType<typeof createLastingStore<Switches>>;
