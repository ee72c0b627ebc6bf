import type { Alerts } from './alerts/alerts';
import type { Battery } from './battery/battery';
import type { Bluetooth } from './bluetooth/bluetooth';
import type { Clock } from './clock/clock';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { Links } from './links/links';
import type { Locale } from './locale/locale';
import type { Location } from './location/location';
import type { Network } from './network/network';
import type { Nfc } from './nfc/nfc';
import type { Notifications } from './notifications/notifications';
import type { PhotoFiles } from './photoFiles/photoFiles';
import type { Secrets } from './secrets/secrets';
import type { Storage } from './storage/storage';

/** Everything the app needs from the phone. An entry point hands it in. */
export interface Device {
  /** Make and system, to tell one phone from another in the office's list of sign-ins. */
  description: string;
  newId(): string;
  locale(): Locale;
  /** False on an Android phone without Google Play services. */
  canShowMap(): Promise<boolean>;
  alerts: Alerts;
  battery: Battery;
  bluetooth: Bluetooth;
  clock: Clock;
  lifecycle: Lifecycle;
  links: Links;
  location: Location;
  network: Network;
  nfc: Nfc;
  notifications: Notifications;
  photoFiles: PhotoFiles;
  secrets: Secrets;
  storage: Storage;
}
