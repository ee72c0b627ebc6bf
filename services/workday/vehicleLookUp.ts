import type { Vehicle } from '../../domain/records';
import { MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { findVehicle, type VehicleQuery } from '../../domain/vehicles';
import type { SyncState } from '../../stores/syncStore';
import type { Core } from '../core';
import type { Workspace } from '../sync/workspace';
import { resultWithin } from '../time/timers';

const FRESH_FOR = MINUTE;
/** For a vehicle that the phone knows, and can start without an answer. */
const SHORT_WAIT = SECOND;
const LONG_WAIT = 10 * SECOND;

export const hasNoSignal = ({ stores }: Core) =>
  ['offline', 'no_answer'].includes(stores.sync.getState().trouble ?? '');

/** The first pull also brings the driver's open shift, which a scan on a spare phone must join. */
async function waitForFirstPull({ device, stores }: Core) {
  const isOver = ({ lastPullAt, trouble }: SyncState) => (lastPullAt ?? trouble) !== null;
  if (isOver(stores.sync.getState())) return;
  let unsubscribe = () => {};
  const over = new Promise<void>((resolve) => {
    unsubscribe = stores.sync.subscribe((state) => isOver(state) && resolve());
  });
  await resultWithin(device.clock, LONG_WAIT, over);
  unsubscribe();
}

interface Finding {
  vehicle: Vehicle | null;
  /** From the server, or from a fresh list on a phone that would have heard of any change. */
  isCurrent: boolean;
}

/** The vehicle as well as it can be known now: from a fresh list, from the server, or as last seen. */
export async function lookUpVehicle(
  core: Core,
  workspace: Workspace,
  query: VehicleQuery,
): Promise<Finding> {
  const { api, device, errors, stores, time } = core;
  const listed = () => ({
    vehicle: findVehicle(stores.records.getState().vehicles, query) ?? null,
    isCurrent: false,
  });
  const ask = async () => ({
    vehicle: await workspace.outbox.credential.use((token) => api.findVehicle(token, query)),
    isCurrent: true,
  });

  await waitForFirstPull(core);
  const listedAt = () => stores.records.getState().holdings.vehiclesAt;
  const before = listedAt();
  const isFresh = before !== null && Math.abs(time.now() - toEpochMs(before)) <= FRESH_FOR;
  const known = listed();
  if (known.vehicle && hasNoSignal(core)) return known;
  if (known.vehicle && isFresh) return { ...known, isCurrent: !stores.sync.getState().trouble };

  const asking = ask().catch(errors.noting('vehicle.lookUp'));
  const answer = await resultWithin(device.clock, known.vehicle ? SHORT_WAIT : LONG_WAIT, asking);
  // A pull that ended meanwhile may be newer than the answer, and would not bring the vehicle again.
  if (answer?.vehicle && listedAt() === before)
    await workspace.keep({ vehicles: [answer.vehicle] });
  return answer ?? listed();
}
