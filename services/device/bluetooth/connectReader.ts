import { toByteArray } from 'base64-js';

import { SECOND } from '../../../domain/time';
import { bleManager } from './bleManager';
import type { Bluetooth, ReaderProfile } from './bluetooth';

/** Without one, iOS waits for ever for a reader that is switched off. */
const CONNECT_TIME_OUT = 10 * SECOND;

function hangUp(deviceId: string): void {
  // It rejects when the link is already down.
  bleManager()
    .cancelDeviceConnection(deviceId)
    .catch(() => undefined);
}

async function open(deviceId: string, profile: ReaderProfile): Promise<void> {
  const manager = bleManager();
  await manager.connectToDevice(deviceId, { timeout: CONNECT_TIME_OUT });
  try {
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const offered = await manager.characteristicsForDevice(deviceId, profile.serviceUuid);
    if (!offered.some(({ uuid }) => uuid === profile.characteristicUuid)) {
      throw new Error(`The reader has no characteristic ${profile.characteristicUuid}.`);
    }
  } catch (error) {
    hangUp(deviceId);
    throw error;
  }
}

export const connectReader: Bluetooth['connect'] = async (deviceId, profile, listeners) => {
  await open(deviceId, profile);
  let connected = true;

  function disconnect() {
    if (!connected) return;
    connected = false;
    link.remove();
    packets.remove();
    hangUp(deviceId);
  }

  // A lost link is reported by both subscriptions, and ending them is reported as an error too.
  function onLost() {
    if (!connected) return;
    disconnect();
    listeners.onDisconnect();
  }

  const link = bleManager().onDeviceDisconnected(deviceId, onLost);
  const packets = bleManager().monitorCharacteristicForDevice(
    deviceId,
    profile.serviceUuid,
    profile.characteristicUuid,
    (error, characteristic) => {
      if (error) onLost();
      else if (connected && characteristic?.value) {
        listeners.onPacket(toByteArray(characteristic.value));
      }
    },
  );
  return disconnect;
};
