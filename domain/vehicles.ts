import { where } from './collections';
import { registrableTagUid } from './input/codes';
import type { Vehicle } from './records';

export type VehicleQuery = { id: string } | { nfcTagUid: string };

export const inService = (vehicles: ReadonlyMap<string, Vehicle>) =>
  where(vehicles, ({ retiredAt }) => !retiredAt);

export const findVehicle = (vehicles: ReadonlyMap<string, Vehicle>, query: VehicleQuery) =>
  'id' in query
    ? vehicles.get(query.id)
    : where(vehicles, ({ nfcTagUid }) => nfcTagUid === query.nfcTagUid)[0];

/** False for what no cab could have, like the random UID of another phone. */
export function isRegistrableTag(uid: string): boolean {
  try {
    return Boolean(registrableTagUid(uid));
  } catch {
    return false;
  }
}

/** The lengths at which a decimal number passes for a UID in hex. */
const UID_LENGTHS = [8, 14, 20];

/** What desk readers show for this UID: either byte order, whole or cut, in hex or in decimal. */
export function misreadingsOf(uid: string): string[] {
  const reversed = (hex: string) => hex.match(/../g)!.reverse().join('');
  const forms = [uid, uid.slice(0, 8), uid.slice(-8)].flatMap((hex) => [hex, reversed(hex)]);
  const decimals = forms
    .map((hex) => BigInt(`0x${hex}`).toString())
    .flatMap((decimal) => UID_LENGTHS.map((length) => decimal.padStart(length, '0')));
  return [...new Set([...forms, ...decimals])];
}
