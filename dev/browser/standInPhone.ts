import type { Device } from '../../services/device/device';
import type { Locale } from '../../services/device/locale/locale';
import { createAlerts } from './alerts';
import { createBluetooth } from './bluetooth';
import { createNetwork } from './connection';
import { openDisk, openPhotoFiles } from './disk';
import { createLastingStore, HEALTHY_PHONE, type Switches } from './hardware';
import { createJourney } from './journey';
import { createLocation } from './location';
import { createNfc } from './nfc';
import { createNotifications } from './notifications';
import type { SharedClock } from './sharedClock';
import { createSystem } from './system';

const ROADS_IN_MILES = ['GB', 'US', 'LR', 'MM'];

export function browserLocale(): Locale {
  const { region = '' } = new Intl.Locale(navigator.language).maximize();
  return {
    languageTag: navigator.language,
    usesMiles: ROADS_IN_MILES.includes(region),
    uses24HourClock: null,
  };
}

/** A phone made of browser parts: `device` is for the app, and the rest for the desk and tests. */
export function createStandInPhone(
  phoneId: string,
  clock: SharedClock,
  firstSwitches?: Partial<Switches>,
) {
  const named = (part: string) => `binnacle.${phoneId}.${part}`;
  const hardware = createLastingStore(named('switches'), { ...HEALTHY_PHONE, ...firstSwitches });
  const system = createSystem(hardware);
  const journey = createJourney(named('journey'), clock);
  const { alerts, tally } = createAlerts();
  const { bluetooth, readChip } = createBluetooth(hardware, system, clock);
  const { location, ...gps } = createLocation(hardware, system, clock, journey);
  const { nfc, endRead, touchTag } = createNfc(hardware, system, clock);
  const { notifications, tray } = createNotifications(hardware, system, clock);

  const device: Device = {
    description: 'Stand-in phone in a browser',
    newId: () => crypto.randomUUID(),
    locale: browserLocale,
    canShowMap: async () => !hardware.getState().noPlayServices,
    alerts,
    battery: {
      async state() {
        const { batteryPercent, batterySaver } = hardware.getState();
        return { percent: batteryPercent, restricted: batterySaver };
      },
      openSettings: () => system.openSettings('Turn battery saver off', { batterySaver: false }),
    },
    bluetooth,
    clock: { now: () => clock.now() + hardware.getState().clockErrorMs, after: clock.after },
    lifecycle: system.lifecycle,
    links: system.links,
    location,
    network: createNetwork(hardware),
    nfc,
    notifications,
    photoFiles: openPhotoFiles(named('photos'), hardware),
    secrets: openDisk<string>(named('secrets'), hardware),
    storage: openDisk<string>(named('storage'), hardware),
  };

  return {
    device,
    hardware,
    system,
    clock,
    journey,
    gps,
    alertTally: tally,
    notificationTray: tray,
    endNfcRead: endRead,
    touchTag,
    readChip,
  };
}

export type StandInPhone = ReturnType<typeof createStandInPhone>;
