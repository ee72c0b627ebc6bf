import type { Vehicle, VehicleSession } from '../domain/records';

/** For a session that something other than this phone has ended. */
export function whySessionEnded(
  { endedBy, takenOverBy }: VehicleSession,
  { registration }: Vehicle,
) {
  if (endedBy === 'takeover') return `${takenOverBy ?? 'Another driver'} took over ${registration}`;
  if (endedBy === 'office') return `The office ended your session in ${registration}`;
  return endedBy === 'next_scan'
    ? 'You scanned a vehicle on another phone'
    : `You left ${registration} on another phone`;
}
