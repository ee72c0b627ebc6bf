import { toByteArray } from 'base64-js';
import { ActivityAction } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import { type Device, ScanMode } from 'react-native-ble-plx';

import type { WakingClock } from '../clock/wakingClock';
import { reportingAs } from '../errors/phoneErrors';
import { openSystemSettings } from '../openSystemSettings';
import { bleManager } from './bleManager';
import type { Advert, Bluetooth } from './bluetooth';
import { requestBluetoothAccess, watchBluetooth } from './bluetoothAccess';
import { connectReader } from './connectReader';

// By default iOS reports each tag once and Android listens only now and then; an alert needs two reads.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

function toAdvert(device: Device): Advert {
  const serviceData = Object.entries(device.serviceData ?? {});
  return {
    deviceId: device.id,
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: Object.fromEntries(serviceData.map(([uuid, data]) => [uuid, toByteArray(data)])),
  };
}

export const createPhoneBluetooth = (clock: WakingClock): Bluetooth => ({
  watch: watchBluetooth,
  requestAccess: requestBluetoothAccess,
  connect: connectReader,

  openSettings: (problem) =>
    problem === 'permission_refused'
      ? Linking.openSettings()
      : openSystemSettings(ActivityAction.BLUETOOTH_SETTINGS),

  scan(serviceUuids, listeners) {
    const manager = bleManager();
    let scanning = true;
    const fail = (error: unknown) => {
      if (!scanning) return;
      reportingAs('bluetooth.scan')(error);
      listeners.onError();
    };

    manager
      .startDeviceScan(serviceUuids, SCAN_OPTIONS, (error, device) => {
        if (error) fail(error);
        else if (device) listeners.onAdvert(toAdvert(device));
        clock.runOverdue();
      })
      .catch(fail);

    return () => {
      // A second call must not stop the scan that has taken the slot since.
      if (!scanning) return;
      scanning = false;
      manager.stopDeviceScan().catch(reportingAs('bluetooth.stopScan'));
    };
  },
});
