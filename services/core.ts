import type { Stores } from '../stores/createStores';
import type { Api } from './api/api';
import type { Realtime } from './api/realtime';
import type { ReaderProfile } from './device/bluetooth/bluetooth';
import type { Device } from './device/device';
import type { OnError } from './device/errors/errors';
import type { ErrorLog } from './diagnostics/errorLog';
import type { StampClock } from './time/stampClock';

/** What an entry point hands in. */
export interface Platform {
  device: Device;
  api: Api;
  realtime: Realtime;
  /** For an RFID reader that does not speak Nordic UART. */
  readerProfile?: ReaderProfile;
  onError?: OnError;
}

/** What every service is built on. */
export interface Core extends Platform {
  stores: Stores;
  time: StampClock;
  errors: ErrorLog;
}
