import type { NfcRead } from '../../services/device/nfc/nfc';
import { listOf, standInDepot } from './depot';

export const UNKNOWN_TAG = '04FFFFFFFFFFFF';

/** A driver who has signed in, and has yet to scan. */
export async function atTheCab() {
  const depot = await standInDepot();
  const phone = await depot.signedIn();
  return {
    ...depot,
    phone,
    scan: phone.stores.scan.getState,
    sessions: () => listOf(depot.server.tables.records.sessions),
    async openScreen() {
      const close = phone.scanner.open();
      await depot.pass();
      return close;
    },
    async read(result: NfcRead) {
      [...phone.hardware.tagReaders].forEach((finish) => finish(result));
      await depot.pass();
    },
  };
}
