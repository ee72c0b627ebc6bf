import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { backUp } from '../support/backup';
import { keptLog } from '../support/keptLog';
import { auditOffice } from './auditOffice';
import { auditPhone, leftOvers, readCopies } from './auditPhones';
import { createFirm, type Backend } from './firm';
import { createFrailPhone, type PlantedFaults } from './frailPhone';
import { createLedger } from './ledger';
import { workingDays } from './workingDays';
import { createWorld, type World } from './world';

const DEADLOCK = '40P01';

/** Their rows would only slow the dump down. One of the server's regular jobs may be in the way. */
async function clearEarlierSeeds(backend: Backend): Promise<unknown> {
  return backend.context.sql
    .rows('truncate companies, feed, position_fixes cascade')
    .catch((error) =>
      error.code === DEADLOCK ? clearEarlierSeeds(backend) : Promise.reject(error),
    );
}

async function backUpAndRestore(
  { clock, span, really, count }: World,
  backend: Backend,
  days: number,
) {
  await clock.sleep(span(MINUTE, 4 * HOUR));
  const restore = await really(() => backUp(backend.databaseUrl));
  await clock.sleep(span(20 * MINUTE, 8 * HOUR + (days - 1) * DAY));
  await really(restore);
  count('restores');
}

/** A day or two of work by a small firm, and then the audit. Phones may change hands overnight. */
async function play(world: World, backend: Backend, planted: PlantedFaults) {
  if (world.hazards.includes('restore')) await world.really(() => clearEarlierSeeds(backend));
  const firm = await world.really(() => createFirm(backend, world));
  const { drivers, vehicles } = firm;
  const ledger = createLedger();
  const phones = drivers.map(() => createFrailPhone(world, ledger, backend.url, planted));
  const users = phones.map((phone) => workingDays(world, firm, ledger, phone));
  const days = world.happens(0.25) ? [0, 1] : [0];
  const handedOn = world.pick([0, 1]);

  await Promise.all([
    world.hazards.includes('restore') && backUpAndRestore(world, backend, days.length),
    ...users.map(async ({ work }, index) => {
      for (const day of days)
        await work(day, drivers[(index + day * handedOn) % drivers.length], vehicles[index]);
      await phones[index].rest(0);
    }),
  ]);
  await Promise.all(users.map(({ recover }) => recover()));
  await world.clock.sleep(3 * MINUTE);

  const copies = await world.really(() => readCopies(firm));
  world.violations.push(...(await world.really(() => auditOffice(world, firm, ledger, copies))));
  for (const phone of phones)
    await phone.withApp(async (app) => world.violations.push(...auditPhone(app, phone, copies)));

  await Promise.all(phones.map((phone) => phone.rest(2 * DAY + HOUR).then(phone.wake)));
  await world.clock.sleep(MINUTE);
  for (const phone of phones)
    await phone.withApp(async (app) =>
      world.violations.push(...leftOvers(app, phone, firm, ledger)),
    );

  world.count('actions accepted', ledger.accepted.length);
  world.count('photos', ledger.accepted.filter(({ type }) => type === 'photo.add').length);
  world.count('fixes', ledger.fixes.filter(({ saved }) => saved).length);
}

/** A real backend on a scratch database, which plays one seed at a time. */
export async function startSimulator() {
  let world = createWorld(0);
  const backend = await startScratchBackend({ now: () => world.clock.now(), log: keptLog() });
  return {
    close: backend.close,
    async play(seed: number, planted: PlantedFaults = {}) {
      world = createWorld(seed);
      await world.run(play(world, backend, planted));
      return world;
    },
  };
}

export type Simulator = Awaited<ReturnType<typeof startSimulator>>;
