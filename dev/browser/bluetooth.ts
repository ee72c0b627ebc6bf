import type { Advert, Bluetooth } from '../../services/device/bluetooth/bluetooth';
import type { Clock } from '../../services/device/clock/clock';
import { every } from '../../services/time/timers';
import type { Hardware, Switches } from './hardware';
import type { System } from './system';

// Written out here, not imported, so that a wrong UUID in the app finds nothing.
const EDDYSTONE = '0000feaa-0000-1000-8000-00805f9b34fb';
const NORDIC_UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const NORDIC_UART_TX = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

const ADVERT_INTERVAL_MS = 400;
const RSSI_AT_ONE_METRE = -55;
const LOSS_PER_TENFOLD_DISTANCE = 25;
/** Shorter than any chip code, so that every code is split. */
const PACKET_BYTES = 7;

const READER: Advert = {
  deviceId: 'C4:7F:51:0B:92:3E',
  name: 'Bin reader 923E',
  rssi: -48,
  serviceUuids: [NORDIC_UART],
  serviceData: {},
};

function workerAdvert(tagId: string, distanceM: number): Advert {
  const [uidFrame, txPower, reserved] = [0x00, 0xf2, [0, 0]] as const;
  const id = (tagId.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
  return {
    deviceId: `beacon-${tagId}`,
    name: null,
    rssi: Math.round(RSSI_AT_ONE_METRE - LOSS_PER_TENFOLD_DISTANCE * Math.log10(distanceM)),
    serviceUuids: [EDDYSTONE],
    serviceData: { [EDDYSTONE]: Uint8Array.of(uidFrame, txPower, ...id, ...reserved) },
  };
}

function advertsOnAir({ bluetooth, readerInRange, workerDistances }: Switches): Advert[] {
  if (bluetooth !== 'on') return [];
  const workers = Object.entries(workerDistances).flatMap(([tagId, distanceM]) =>
    distanceM === null ? [] : workerAdvert(tagId, distanceM),
  );
  return readerInRange ? [READER, ...workers] : workers;
}

const readerAnswers = ({ bluetooth, readerInRange }: Switches) =>
  bluetooth === 'on' && readerInRange;

export function createBluetooth(hardware: Hardware, system: System, clock: Clock) {
  let notify: ((bytes: Uint8Array) => void) | null = null;

  const bluetooth: Bluetooth = {
    watch: (listener) =>
      hardware.subscribe((switches) => switches.bluetooth, listener, { fireImmediately: true }),
    // Permission is either held or refused for good, so there is never a prompt to show.
    requestAccess: async () => {},
    openSettings: (problem) =>
      system.openSettings(problem === 'off' ? 'Turn Bluetooth on' : 'Allow nearby devices', {
        bluetooth: 'on',
      }),
    scan(serviceUuids, { onAdvert, onError }) {
      const stop = every(clock, ADVERT_INTERVAL_MS, () => {
        if (hardware.getState().bluetoothScanFails) {
          stop();
          return onError();
        }
        for (const advert of advertsOnAir(hardware.getState())) {
          const wanted = advert.serviceUuids.some((uuid) => serviceUuids.includes(uuid));
          if (wanted || serviceUuids.length === 0) onAdvert(advert);
        }
      });
      return stop;
    },
    async connect(deviceId, profile, { onPacket, onDisconnect }) {
      if (deviceId !== READER.deviceId || !readerAnswers(hardware.getState())) {
        throw new Error(`Device ${deviceId} did not answer.`);
      }
      if (profile.serviceUuid !== NORDIC_UART || profile.characteristicUuid !== NORDIC_UART_TX) {
        throw new Error(`Device ${deviceId} has no such characteristic.`);
      }
      const stopWatching = hardware.subscribe(readerAnswers, () => {
        disconnect();
        onDisconnect();
      });
      function disconnect() {
        stopWatching();
        if (notify === onPacket) notify = null;
      }
      notify = onPacket;
      return disconnect;
    },
  };

  /** The reader reads a bin's chip. False if the app is not connected to it. */
  function readChip(chipCode: string): boolean {
    if (!notify) return false;
    const line = new TextEncoder().encode(`${chipCode}\r\n`);
    for (let start = 0; start < line.length; start += PACKET_BYTES) {
      notify?.(line.slice(start, start + PACKET_BYTES));
    }
    return true;
  }

  return { bluetooth, readChip };
}
