import type { Vehicle, VehicleSession } from '../domain/records';

/** Why this phone is no longer in the cab, when the cause was not on this phone. */
export function whySessionEnded(
  { endedBy, takenOverBy }: VehicleSession,
  { registration }: Vehicle,
) {
  if (endedBy === 'takeover') return `${takenOverBy ?? 'Another driver'} took over ${registration}`;
  if (endedBy === 'office') return `The office ended your session in ${registration}`;
  return endedBy === 'driver'
    ? `You left ${registration} on another phone`
    : 'You scanned a vehicle on another phone';
}
