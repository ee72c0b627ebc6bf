import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { invalid } from '../../backend/core/errors';
import { pausesTracking } from '../../domain/forgottenShift';
import type { Track } from '../../domain/position/track';
import type { VehicleSession } from '../../domain/records';
import { SECOND, toInstant } from '../../domain/time';
import { createMemoryDevice } from '../node/memoryDevice';
import { linkTo, type NodePhone, startNodePhone } from '../node/nodePhone';
import { createVirtualClock, type VirtualClock } from '../node/virtualClock';
import { createOfficeClient } from '../office/officeClient';
import { startScratchBackend } from '../server/loopbackBackend';
import { type Handover, timetableOf } from './timetable';
import type { TraceRow } from './trace';

const CAB_TAG = '04000000000001';

async function driveSession(phone: NodePhone, clock: VirtualClock, timetable: Handover[]) {
  // A request still under way when time leaps would look to both sides like a wrong clock.
  const waitUntil = async (time: number) => {
    await nextTurn();
    await phone.sync.idle();
    clock.advanceTo(time);
  };

  await waitUntil(timetable[0]!.time);
  const setback = await phone.tapTag(CAB_TAG);
  if (setback) throw new Error(`The scan did not start a session: ${setback.kind}`);
  for (const { time, clockErrorMs, readings } of timetable) {
    await waitUntil(time);
    phone.hardware.set({ clockErrorMs });
    if (readings.length > 0) await phone.deliver(...readings);
    const { records, activity } = phone.stores;
    if (pausesTracking(records.getState().workday, activity.getState(), phone.now())) {
      throw invalid(
        `By ${toInstant(time)} the phone has paused tracking, as it does for a forgotten shift. Split the file there.`,
      );
    }
  }
  await waitUntil(clock.now() + SECOND);
  await phone.shift.leaveVehicle();
  await waitUntil(clock.now());

  const { telemetryWaiting } = phone.stores.sync.getState();
  if (telemetryWaiting > 0) throw new Error(`${telemetryWaiting} items never left the phone`);
}

/** Plays a trace through the phone's services into a real backend, and gives the office's track. */
export async function replay(rows: TraceRow[]): Promise<Track> {
  const timetable = timetableOf(rows);
  const clock = createVirtualClock(timetable[0]!.time - SECOND);
  const backend = await startScratchBackend({ now: clock.now });
  let phone;
  try {
    const { officeKey } = await backend.addCompany('Replay', 'UTC');
    const office = createOfficeClient(backend.url, officeKey);
    const login = { email: 'driver@replay.test', password: randomUUID() };
    await office.post('/operators', { name: 'Replay', ...login });
    await office.post('/vehicles', { registration: 'REPLAY', type: 'roro', nfcTagUid: CAB_TAG });

    const device = createMemoryDevice(clock);
    phone = await startNodePhone(device, linkTo(backend.url, device));
    await phone.signIn(login.email, login.password);
    await driveSession(phone, clock, timetable);

    const [session] = await office.list<VehicleSession>('/sessions');
    return await office.get<Track>(`/sessions/${session!.id}/track`);
  } finally {
    await phone?.close();
    await backend.close();
  }
}
