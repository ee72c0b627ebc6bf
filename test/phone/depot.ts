import { setImmediate as nextTurn } from 'node:timers/promises';

import { createMemoryDevice, type MemoryDevice } from '../../dev/node/memoryDevice';
import { startNodePhone, type Link, type NodePhone } from '../../dev/node/nodePhone';
import { createVirtualClock, type VirtualClock } from '../../dev/node/virtualClock';
import { SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { intercept } from '../standIn/intercept';
import { cameraUri, MONDAY_MORNING, newJpeg, readingAt, STROKES } from '../standIn/samples';
import type { Office } from '../standIn/standInOffice';
import { createStandInServer } from '../standIn/standInServer';

const running = new Set<NodePhone>();
afterEach(async () => {
  for (const phone of running) await phone.close();
  running.clear();
});

/** A driver, a vehicle and phones on a server. `quiet` waits for the work that the app has begun. */
export async function openDepot<Server extends Link & { office: Office }>(
  clock: VirtualClock,
  server: Server,
  quiet: (phones: NodePhone[]) => Promise<unknown>,
) {
  const { office, realtime } = server;
  const [driver, vehicle] = [await office.addDriver(), await office.addVehicle()];
  let metresNorth = 0;

  /** Lets time go by, with the app reacting to each timer in turn. */
  async function pass(ms = 0) {
    const until = clock.now() + ms;
    await quiet([...running]);
    while (clock.now() < until) {
      clock.advanceTo(Math.min(until, clock.nextDueAt()));
      await quiet([...running]);
    }
  }

  async function startPhone(memory: MemoryDevice = createMemoryDevice(clock)) {
    const { device, hardware } = memory;
    const api = intercept(server.api, async (_name, _args, proceed) => {
      if (!hardware.get().online) throw new ApiFailure('unreachable');
      return proceed();
    });
    const app = await startNodePhone(memory, { api, realtime });
    const { stores } = app;
    running.add(app);
    await pass();

    return {
      ...app,
      memory,
      records: stores.records.getState,
      workday: () => stores.records.getState().workday,
      status: stores.sync.getState,
      account: stores.account.getState,
      tracking: stores.tracking.getState,
      badge: () => stores.sync.getState().unsynced.length,
      toast: () => stores.toast.getState().toast?.text,
      takePhoto: (jpeg?: Uint8Array) => app.photos.keep(cameraUri(jpeg)),
      raiseTicket: (notes = 'Gate locked', photoIds: string[] = []) =>
        app.tickets.raise({ category: 'access', notes, taskId: null, photoIds }),
      /** From Start to Complete. Resolves to the photo that it took. */
      async doTask(taskId: string) {
        const jpeg = newJpeg();
        await app.tasks.start(taskId);
        await app.tasks.arrive(taskId);
        const photoId = await app.photos.keep(cameraUri(jpeg));
        await app.proof.addPhoto(taskId, photoId);
        await app.proof.addSignature(taskId, 'Site manager', STROKES);
        await app.tasks.complete(taskId);
        return { photoId, jpeg };
      },
      async set(switches: Partial<ReturnType<typeof hardware.get>>) {
        hardware.set(switches);
        await pass();
      },
      async comeToFront() {
        hardware.foregroundListeners.forEach((listener) => listener());
        await pass();
      },
      /** Heads north, with readings dated by the phone's own clock. */
      async drive(ms: number, { kmh = 36, everyMs = 5 * SECOND } = {}) {
        for (let driven = 0; driven < ms; driven += everyMs) {
          await pass(everyMs);
          metresNorth += (kmh * everyMs) / 3600;
          await app.deliver(readingAt(device.clock.now(), metresNorth, kmh));
        }
      },
    };
  }

  async function signedIn(who = driver, memory?: MemoryDevice) {
    const phone = await startPhone(memory);
    await phone.signIn(who.email, who.password);
    await pass();
    return phone;
  }

  return {
    clock,
    server,
    office,
    driver,
    vehicle,
    pass,
    startPhone,
    signedIn,
    async atWork(who = driver, memory?: MemoryDevice) {
      const phone = await signedIn(who, memory);
      expect(await phone.tapTag(vehicle.nfcTagUid, { takeOver: true })).toBeNull();
      await pass();
      return phone;
    },
    /** The app is closed for this long, and then opened again. */
    async restart(phone: NodePhone & { memory: MemoryDevice }, closedForMs = 0) {
      await phone.close();
      await pass(closedForMs);
      return startPhone(phone.memory);
    },
  };
}

export function standInDepot() {
  const clock = createVirtualClock(MONDAY_MORNING);
  return openDepot(clock, createStandInServer(clock), () => nextTurn());
}

/** The usual start: a driver in the cab, with one skip to deliver. */
export async function dayBegun() {
  const depot = await standInDepot();
  const task = await depot.office.addTask(depot.vehicle);
  const phone = await depot.atWork();
  const atOffice = () => depot.server.tables.records;
  return { ...depot, task, phone, atOffice, sessionId: phone.workday().session!.id };
}

export type TestPhone = Awaited<ReturnType<typeof dayBegun>>['phone'];

export const listOf = <T>(table: ReadonlyMap<string, T>) => [...table.values()];
