import { sortedBy, where } from '../../domain/collections';
import type { Shift } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { dotted } from '../../utils/format';

/** Their registrations, in the order driven. */
export const useVehiclesDriven = (shifts: Pick<Shift, 'id'>[]) =>
  useAppStore('records', ({ sessions, vehicles }) => {
    const held = where(
      sessions,
      (each) => !each.void && shifts.some(({ id }) => id === each.shiftId),
    );
    const registrations = sortedBy(held, ({ startAt }) => startAt).map(
      ({ vehicleId }) => vehicles.get(vehicleId)?.registration,
    );
    return dotted(...new Set(registrations));
  });
