import { toEpochMs, type Instant } from './time';

/** A phone keeps the unstarted tasks of this many vehicles, for a start with no signal. */
export const STANDBY_VEHICLES = 20;

/** The lists that a phone holds whole, as of its last pull. */
export interface Holdings {
  /** When the company's vehicles were listed. Null if the phone has no whole list. */
  vehiclesAt: Instant | null;
  /** The vehicles held in this shift: all their tasks, with proof. */
  heldVehicleIds: string[];
  /** Vehicles that the driver may take next: their unstarted tasks that are due before a time. */
  standby: { vehicleIds: string[]; dueBefore: Instant; listedAt: Instant } | null;
}

export const NO_HOLDINGS: Holdings = { vehiclesAt: null, heldVehicleIds: [], standby: null };

/** False while today's tasks for the vehicle have yet to come from the server. */
export const holdsTasksOf = (
  { heldVehicleIds, standby }: Holdings,
  vehicleId: string,
  now: number,
) =>
  heldVehicleIds.includes(vehicleId) ||
  (standby !== null &&
    standby.vehicleIds.includes(vehicleId) &&
    now < toEpochMs(standby.dueBefore));

/** When the vehicle's tasks were last brought up to date, if the phone has them. */
export function tasksListedAt(
  { heldVehicleIds, vehiclesAt, standby }: Holdings,
  vehicleId: string,
) {
  if (heldVehicleIds.includes(vehicleId)) return vehiclesAt;
  return standby?.vehicleIds.includes(vehicleId) ? standby.listedAt : null;
}

/** The vehicles whose tasks are no longer kept up to date, since others have taken their place. */
export function droppedFromStandby(before: Holdings, after: Holdings) {
  const kept = [...after.heldVehicleIds, ...(after.standby?.vehicleIds ?? [])];
  return before.standby?.vehicleIds.filter((id) => !kept.includes(id)) ?? [];
}
