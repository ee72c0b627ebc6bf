import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { MINUTE } from '../../domain/time';
import { auditActions, auditFixes, auditPhone, auditPhotos, readCopies } from './audit';
import { createFirm, type Backend } from './firm';
import { createFrailPhone, type PlantedFaults } from './frailPhone';
import { createLedger } from './ledger';
import { workingDays } from './workingDays';
import { createWorld, type World } from './world';

/** A day or two of work by a small firm, and then the audit. Phones may change hands overnight. */
async function play(world: World, backend: Backend, planted: PlantedFaults) {
  const firm = await world.really(() => createFirm(backend, world));
  const { drivers, vehicles } = firm;
  const ledger = createLedger();
  const phones = drivers.map(() => createFrailPhone(world, backend.url, planted));
  const stories = phones.map((phone) => workingDays(world, firm, ledger, phone));
  const days = world.happens(0.25) ? [0, 1] : [0];
  const handedOn = world.pick([0, 1]);

  await Promise.all(
    stories.map(async ({ work }, index) => {
      for (const day of days)
        await work(day, drivers[(index + day * handedOn) % drivers.length], vehicles[index]);
      await phones[index].rest(0);
    }),
  );
  await Promise.all(stories.map(({ recover }) => recover()));
  await world.clock.sleep(3 * MINUTE);

  const copies = await world.really(() => readCopies(firm));
  for (const audit of [auditActions, auditPhotos, auditFixes])
    world.violations.push(...(await world.really(() => audit(firm, ledger, copies))));
  for (const phone of phones)
    await phone.withApp(async (app) => world.violations.push(...auditPhone(app, phone, copies)));

  world.count('actions accepted', ledger.accepted.length);
  world.count('photos', ledger.accepted.filter(({ type }) => type === 'photo.add').length);
  world.count('fixes', ledger.fixes.filter(({ saved }) => saved).length);
}

/** A real backend on a scratch database, which plays one seed at a time. */
export async function startSimulator() {
  let world = createWorld(0);
  const backend = await startScratchBackend({ now: () => world.clock.now() });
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
