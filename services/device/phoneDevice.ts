import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { phoneAlerts } from './alerts/phoneAlerts';
import { phoneBattery } from './battery/phoneBattery';
import { phoneBluetooth } from './bluetooth/phoneBluetooth';
import { systemClock } from './clock/systemClock';
import type { Device } from './device';
import { phoneLifecycle } from './lifecycle/phoneLifecycle';
import { phoneLocale } from './locale/phoneLocale';
import { phoneLocation } from './location/phoneLocation';
import { createPhoneNetwork } from './network/phoneNetwork';
import { phoneNfc } from './nfc/phoneNfc';
import { phonePhotoFiles } from './photoFiles/phonePhotoFiles';
import { phoneSecrets } from './secrets/phoneSecrets';
import { phoneStorage } from './storage/phoneStorage';

function describePhone(): string {
  if (Platform.OS !== 'android') return `iPhone, iOS ${Platform.Version}`;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

export function createPhoneDevice(apiUrl: string): Device {
  return {
    description: describePhone(),
    newId: randomUUID,
    locale: phoneLocale,
    alerts: phoneAlerts,
    battery: phoneBattery,
    bluetooth: phoneBluetooth,
    clock: systemClock,
    lifecycle: phoneLifecycle,
    location: phoneLocation,
    network: createPhoneNetwork(apiUrl),
    nfc: phoneNfc,
    photoFiles: phonePhotoFiles,
    secrets: phoneSecrets,
    storage: phoneStorage,
  };
}
