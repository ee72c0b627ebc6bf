import type { Page } from '@playwright/test';

import type { Switches } from '../../../dev/browser/hardware';
import type { Coordinates } from '../../../domain/records';
import type { NfcRead } from '../../../services/device/nfc/nfc';

/** Works the stand-in hardware directly, as the desk's controls do. */
export function hardwareOf(page: Page) {
  /** Waits until the app is reading. */
  async function endNfcRead(result: NfcRead) {
    await page.waitForFunction((read) => window.standInPhone.endNfcRead(read), result);
  }

  const now = () => page.evaluate(() => window.standInPhone.clock.now());
  /** Moves the phone's clock and the backend's together. For a wrong clock, set `clockErrorMs`. */
  const advanceClock = (byMs: number) =>
    page.evaluate((ms) => window.standInPhone.clock.advance(ms), byMs);

  return {
    set: (switches: Partial<Switches>) =>
      page.evaluate((changes) => void window.standInPhone.hardware.setState(changes), switches),

    endNfcRead,
    tapTag: (tag: string | { nfcTagUid: string | null }) =>
      endNfcRead({ outcome: 'tag', uid: typeof tag === 'string' ? tag : tag.nfcTagUid! }),

    now,
    advanceClock,
    advanceClockTo: async (instant: string) => advanceClock(Date.parse(instant) - (await now())),

    /** A route of `DEMO_ROUTES`, in real time. Advance the clock to cover ground at once. */
    drive: (routeId?: string) =>
      page.evaluate((id) => window.standInPhone.journey.drive(id), routeId),
    pullOver: () => page.evaluate(() => window.standInPhone.journey.pullOver()),
    parkAt: (place: Coordinates) =>
      page.evaluate((at) => window.standInPhone.journey.parkAt(at), place),
    isLocationRunning: () => page.evaluate(() => window.standInPhone.gps.stream.getState().running),

    /** Waits until the app is connected to the reader. */
    async readChip(chipCode: string) {
      await page.waitForFunction((code) => window.standInPhone.readChip(code), chipCode);
    },
    /** 1 m is danger, 4 m is near, 15 m is too weak to count and null is out of range. */
    placeWorker: ({ tagId }: { tagId: string }, metres: number | null) =>
      page.evaluate(
        (placed) =>
          void window.standInPhone.hardware.setState(({ workerDistances }) => ({
            workerDistances: { ...workerDistances, ...placed },
          })),
        { [tagId]: metres },
      ),

    /** How many of each since the page loaded. */
    alerts: () => page.evaluate(() => window.standInPhone.alertTally.getState()),
    bringToFront: () => page.evaluate(() => window.standInPhone.system.bringToFront()),
    grantBackgroundRun: () => page.evaluate(() => window.standInPhone.system.grantBackgroundRun()),
  };
}
