import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { phoneAlerts } from './alerts/phoneAlerts';
import { phoneBattery } from './battery/phoneBattery';
import { createPhoneBluetooth } from './bluetooth/phoneBluetooth';
import { systemClock } from './clock/systemClock';
import { createWakingClock } from './clock/wakingClock';
import type { Device } from './device';
import { createPhoneLifecycle } from './lifecycle/phoneLifecycle';
import { phoneLinks } from './links/phoneLinks';
import { phoneLocale } from './locale/phoneLocale';
import { createPhoneLocation } from './location/phoneLocation';
import { lacksPlayServices } from './location/playServices';
import { createPhoneNetwork } from './network/phoneNetwork';
import { phoneNfc } from './nfc/phoneNfc';
import { phoneNotifications } from './notifications/phoneNotifications';
import { phonePhotoFiles } from './photoFiles/phonePhotoFiles';
import { phoneSecrets } from './secrets/phoneSecrets';
import { phoneStorage } from './storage/phoneStorage';

function describePhone(): string {
  if (Platform.OS !== 'android') return `iPhone, iOS ${Platform.Version}`;
  const { Manufacturer, Model, Release } = Platform.constants;
  return `${Manufacturer} ${Model}, Android ${Release}`;
}

/** Call it as the bundle loads: an event for a background task that is not defined unregisters it. */
export function createPhoneDevice(apiUrl: string): Device {
  const clock = createWakingClock(systemClock);
  return {
    description: describePhone(),
    newId: randomUUID,
    locale: phoneLocale,
    canShowMap: async () => !(await lacksPlayServices()),
    alerts: phoneAlerts,
    battery: phoneBattery,
    bluetooth: createPhoneBluetooth(clock),
    clock,
    lifecycle: createPhoneLifecycle(),
    links: phoneLinks,
    location: createPhoneLocation(clock),
    network: createPhoneNetwork(apiUrl),
    nfc: phoneNfc,
    notifications: phoneNotifications,
    photoFiles: phonePhotoFiles,
    secrets: phoneSecrets,
    storage: phoneStorage,
  };
}
