import type { Unsubscribe } from '../unsubscribe';

export type BluetoothState = 'on' | 'off' | 'permission_refused' | 'unsupported';

/** UUIDs are in their full lower-case form. */
export interface Advert {
  deviceId: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
}

export interface ReaderProfile {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface Bluetooth {
  /** Calls back with the present state, then on each change. */
  watch(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Shows the system's prompt if it still can be shown; `watch` reports the result. */
  requestAccess(): Promise<void>;
  openSettings(problem: BluetoothState): Promise<void>;
  /** The radio has one scan slot: stop a scan before starting the next. */
  scan(
    serviceUuids: string[],
    listeners: { onAdvert(advert: Advert): void; onError(): void },
  ): Unsubscribe;
  /** Connects and subscribes to notifications. The result disconnects, without `onDisconnect`. */
  connect(
    deviceId: string,
    profile: ReaderProfile,
    listeners: { onPacket(bytes: Uint8Array): void; onDisconnect(): void },
  ): Promise<Unsubscribe>;
}
