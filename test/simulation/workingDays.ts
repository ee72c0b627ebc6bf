import type { NodePhone } from '../../dev/node/nodePhone';
import { unansweredDoubt } from '../../domain/forgottenShift';
import type { Vehicle } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { MONDAY_MORNING, readingAt } from '../standIn/samples';
import * as deeds from './deeds';
import type { Driver, Firm } from './firm';
import type { FrailPhone } from './frailPhone';
import type { Ledger } from './ledger';
import type { World } from './world';

const STOPS_A_DAY = 2;
const DEEDS_A_STOP = 6;
const READINGS_A_LEG = 3;
const EVERYDAY_DEEDS = [
  ...Array<deeds.Deed>(8).fill(deeds.advanceTask),
  ...[deeds.startOrEndBreak, deeds.weigh].flatMap((deed) => [deed, deed]),
  deeds.addTask,
  deeds.failTask,
  deeds.scanBin,
  deeds.raiseTicket,
  deeds.replyToTicket,
];

/** All that is done with one phone, by whoever has it, and all that befalls it. */
export function workingDays(world: World, firm: Firm, ledger: Ledger, phone: FrailPhone) {
  const { clock, happens, pick, span } = world;
  const holders = new Set<Driver>();
  let metresNorth = 0;

  const signedInId = (app: NodePhone) => app.stores.account.getState().operator?.id;

  /** A refusal is words on the screen. Anything else that is thrown fails the seed. */
  const attempt = <T>(act: (app: NodePhone) => Promise<T>) =>
    phone.withApp(act).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'not_saved') world.count('failed writes shown');
    });

  const perform = (deed: deeds.Deed) =>
    attempt(async (app) => {
      const operatorId = signedInId(app);
      if (!operatorId) return;
      const { storageFull } = phone.disk.get();
      for (const receipt of await deed(app, ledger)) {
        ledger.accepted.push({ ...receipt, operatorId, at: clock.now(), madeBy: phone });
        if (storageFull) world.violations.push(`A full phone accepted ${receipt.type}`);
      }
    });

  const signOut = () => attempt((app) => app.shift.signOut());

  const signIn = (driver: Driver) =>
    attempt(async (app) => {
      const isAsked = app.stores.sync.getState().trouble === 'needs_password';
      if (signedInId(app) === driver.id && !isAsked) return;
      if (signedInId(app) !== driver.id) await app.shift.signOut();
      // In the order of their last sign-in.
      holders.delete(driver);
      holders.add(driver);
      await app.signIn(driver.email, driver.password);
    });

  const endOldShift: deeds.Deed = async (app) => {
    const { workday } = app.stores.records.getState();
    const doubt = unansweredDoubt(workday, app.stores.activity.getState(), app.now());
    return doubt ? deeds.endShift(app, ledger) : [];
  };

  /** Readings come far enough apart for every one of them to be due as a fix. */
  const takeReading = () =>
    phone.withApp(async (app) => {
      const sessionId = app.stores.records.getState().workday.session?.id;
      if (!sessionId || !app.stores.tracking.getState().started) return;
      const reading = readingAt(app.device.clock.now(), (metresNorth += 1500), 30);
      const entry = { sessionId, lat: reading.lat, at: clock.now(), saved: false, madeBy: phone };
      const { storageFull } = phone.disk.get();
      ledger.fixes.push(entry);
      await app.deliver(reading);
      const { started, cannotSave, problem } = app.stores.tracking.getState();
      entry.saved = !storageFull && problem !== 'paused';
      if (storageFull && started && !cannotSave)
        world.violations.push('A full phone gave no warning');
    });

  async function misfortune(driver: Driver) {
    if (happens(0.2))
      phone.setSignal(pick(['patchy', 'patchy', 'patchy', 'none', 'none', 'portal']));
    if (happens(0.08)) phone.dieAfterWrites(span(1, 12) - 1);
    phone.disk.set({ storageFull: happens(phone.disk.get().storageFull ? 0.5 : 0.04) });
    if (happens(0.01)) {
      world.count('token expiries');
      await firm.expireTokensOf(driver);
    }
  }

  async function stop(driver: Driver, vehicle: Vehicle) {
    const steps = [
      () => signIn(driver),
      () => perform(endOldShift),
      () => perform(deeds.scan(happens(0.25) ? pick(firm.vehicles) : vehicle)),
      ...Array.from({ length: DEEDS_A_STOP }, () => () => perform(pick(EVERYDAY_DEEDS))),
    ];
    if (happens(0.1)) steps.splice(3, 0, () => perform(deeds.undoScan), steps[2]);
    if (happens(0.15)) steps.push(() => perform(deeds.leaveVehicle));
    if (happens(0.1)) steps.push(signOut, () => signIn(driver));
    phone.wake();
    if (happens(0.5)) await firm.dispatch().then(phone.hearEvent);
    for (const step of steps) {
      await step();
      await misfortune(driver);
      await clock.sleep(span(10, 5 * SECOND));
    }
  }

  async function leaveAlone() {
    await phone.withApp(async (app) => app.proximity.setYardMode(false));
    phone.wake();
    if (world.hazards.includes('restore')) phone.comeToFront();
    await clock.sleep(4 * MINUTE);
  }

  function isWanted(app: NodePhone, { id }: Driver) {
    const { waitingWork } = app.stores.account.getState();
    const waiting = waitingWork.find(({ operatorId }) => operatorId === id);
    const mayHaveFailed = waiting && world.hazards.length > 0;
    return signedInId(app) === id || waiting?.needsSignIn || mayHaveFailed;
  }

  /** At the longest backoff, each item that always fails takes a few minutes to be set apart. */
  async function leaveFailed() {
    const isStillTrying = async (app: NodePhone) => app.stores.sync.getState().trouble === 'server';
    for (let waits = 0; waits < 5 && (await phone.withApp(isStillTrying)); waits += 1)
      await clock.sleep(4 * MINUTE);
    await attempt((app) => app.sync.leaveFailed());
    await clock.sleep(MINUTE);
  }

  return {
    async work(day: number, driver: Driver, vehicle: Vehicle) {
      await phone.rest(MONDAY_MORNING + day * DAY + span(SECOND, HOUR) - clock.now());
      if (day > 0) phone.setSignal('patchy');
      for (let count = 0; count < STOPS_A_DAY; count += 1) {
        // Now and then a colleague borrows the phone as a spare.
        await stop(happens(0.15) ? pick(firm.drivers) : driver, vehicle);
        for (let reading = 0; reading < READINGS_A_LEG; reading += 1) {
          await phone.rest(span(3 * MINUTE, 2 * HOUR));
          await misfortune(driver);
          await takeReading();
        }
      }
      if (happens(0.9)) await perform(deeds.endShift);
      if (happens(0.4)) await signOut();
    },

    /** The faults end. Nobody presses Retry, but drivers do what the screen asks of them. */
    async recover() {
      phone.setSignal('clear');
      phone.disk.set({ storageFull: false });
      phone.dieAfterWrites(Infinity);
      phone.spoilNoMoreItems();
      await leaveAlone();
      for (const driver of [...holders].reverse()) {
        if (!(await phone.withApp(async (app) => isWanted(app, driver)))) continue;
        await signIn(driver);
        await leaveAlone();
        if (world.hazards.length > 0) await leaveFailed();
      }
    },
  };
}
