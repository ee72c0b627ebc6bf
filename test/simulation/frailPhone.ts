import { Mutex } from 'async-mutex';
import axios from 'axios';

import { createMemoryDevice } from '../../dev/node/memoryDevice';
import { startNodePhone, type NodePhone } from '../../dev/node/nodePhone';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import type { Api } from '../../services/api/api';
import { createHttpApi } from '../../services/api/httpApi';
import type { Device } from '../../services/device/device';
import { createEmitter } from '../standIn/emitter';
import { badDisk } from './badDisk';
import { badItems } from './badItems';
import { badNetwork, type Signal } from './badNetwork';
import type { Ledger } from './ledger';
import { never, type World } from './world';

/** Defects put in on purpose, to show that the audit would notice them. */
export interface PlantedFaults {
  api?(api: Api): Api;
  device?(device: Device): Partial<Device>;
}

const DIED = Symbol('died');

/** A phone whose app can die at any write. Only what is on its disk outlives that. */
export function createFrailPhone(
  world: World,
  ledger: Ledger,
  url: string,
  planted: PlantedFaults,
) {
  const { clock, span } = world;
  const disk = createMemoryDevice(clock);
  disk.hardware.set({ clockErrorMs: world.pick([0, 0, 40 * SECOND, 3 * HOUR, -400 * DAY]) });
  const { storage, watching, damageOneValue, clockIsLost } = badDisk(world, ledger, disk);
  let faultsGoOn = true;
  const withBadItems = badItems(world, () => faultsGoOn);
  const ids = new Set<string>();
  let signal: Signal = 'clear';
  let writesLeft = Infinity;

  function launch() {
    let isDead = false;
    let announceDeath: (died: typeof DIED) => void;
    const death = new Promise<typeof DIED>((resolve) => (announceDeath = resolve));
    const controller = new Mutex();

    const write =
      <Args extends unknown[]>(operation: (...args: Args) => Promise<void>) =>
      (...args: Args) =>
        controller.runExclusive(async () => {
          await clock.sleep(span(1, 60));
          if (writesLeft-- > 0) return operation(...args);
          [isDead, writesLeft] = [true, Infinity];
          world.count('app deaths');
          // The write may reach the disk without the app ever hearing so.
          if (world.happens(0.5)) await operation(...args).catch(() => {});
          announceDeath(DIED);
          return never();
        });
    const frail = <T extends Device['secrets']>(store: T) => ({
      ...store,
      set: write(store.set),
      remove: write(store.remove),
    });

    const { device: fresh, hardware } = createMemoryDevice({
      now: clock.now,
      after: (delayMs, run) => clock.after(delayMs, () => isDead || run()),
    });
    const { secrets, photoFiles } = disk.device;
    const device: Device = {
      ...fresh,
      newId() {
        const id = fresh.newId();
        ids.add(id);
        return id;
      },
      secrets: frail(secrets),
      ...watching({
        storage: frail(storage),
        photoFiles: {
          ...photoFiles,
          keep: write(photoFiles.keep),
          remove: write(photoFiles.remove),
        },
      }),
    };
    hardware.set({ clockErrorMs: disk.hardware.get().clockErrorMs, online: signal !== 'none' });

    const network = badNetwork(world, () => signal);
    const adapter: typeof network = (config) => (isDead ? never() : network(config));
    const api = createHttpApi(url, axios.create({ adapter, proxy: false, maxRedirects: 0 }));
    const socket = createEmitter(() => 'anyone');
    const opening = startNodePhone(
      { device: { ...device, ...planted.device?.(device) }, hardware },
      { api: planted.api?.(api) ?? withBadItems(api), realtime: socket.realtime },
    );
    return { opening, death, hardware, socket };
  }

  let life = launch();

  /** Opens the app again first if it has died. */
  async function withApp<T>(act: (app: NodePhone) => Promise<T>): Promise<T | typeof DIED> {
    const app = await Promise.race([life.death, life.opening]);
    if (app !== DIED) return Promise.race([life.death, act(app)]);
    await clock.sleep(span(SECOND, 10 * MINUTE));
    if (world.hazards.includes('damage') && world.happens(0.6)) damageOneValue();
    life = launch();
    if (world.happens(0.2) && signal !== 'clear') writesLeft = span(1, 8) - 1;
    return withApp(act);
  }

  return {
    withApp,
    ids,
    clockIsLost,
    spoilNoMoreItems: () => void (faultsGoOn = false),
    disk: disk.hardware,
    dieAfterWrites: (count: number) => void (writesLeft = count),
    /** A socket event only prompts a pull, so here it comes at a seeded moment instead. */
    hearEvent: () => signal !== 'none' && life.socket.fire('sync:hint', {}, 'anyone'),
    setSignal(next: Signal) {
      signal = next;
      life.hardware.set({ online: signal !== 'none' });
    },
    /** In a pocket, with its timers stalled. */
    async rest(ms: number) {
      life.hardware.set({ timersStalled: true });
      await clock.sleep(ms);
    },
    comeToFront: () => life.hardware.foregroundListeners.forEach((listener) => listener()),
    wake: () => life.hardware.set({ timersStalled: false }),
  };
}

export type FrailPhone = ReturnType<typeof createFrailPhone>;
