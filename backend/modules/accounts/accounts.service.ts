import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import type { Call } from '../../core/route';
import { cutOffSignIns, forgetDeviceOf } from '../auth/auth.model';
import { hashPassword } from '../auth/auth.passwords';
import { revokeSignIn } from '../auth/auth.service';
import { liftLockOuts } from '../auth/auth.throttle';
import { endShiftsOfDeactivated } from '../corrections/corrections.shifts';
import { publish } from '../feed/feed.model';
import { operators } from '../operators/operators.model';
import { vehicleHeldBy } from '../sessions/sessions.model';
import { vehicles } from '../vehicles/vehicles.model';
import { accounts } from './accounts.model';
import type { AccountFields } from './accounts.validation';

// Hashing is slow, so both of these do it before they take the company's write lock.

export async function addAccount({ write, body }: Call<'office', AccountFields>) {
  const { password, ...fields } = body;
  const passwordHash = await hashPassword(password);
  return write(async (tx) => {
    if (fields.plannedVehicleId) await vehicles.get(tx, fields.plannedVehicleId);
    const { id } = await operators.insert(tx, { ...fields, passwordHash });
    return accounts.get(tx, id);
  });
}

export async function editAccount(call: Call<'office', Partial<AccountFields>>) {
  const { write, office, id, body } = call;
  const { password, ...fields } = body;
  const passwordHash = password && (await hashPassword(password));
  return write(async (tx) => {
    if (fields.plannedVehicleId) await vehicles.get(tx, fields.plannedVehicleId);
    const { email } = await operators.update(tx, id, { ...fields, passwordHash });
    if (password) await liftLockOuts(tx.sql, email);
    if (password || fields.active === false) await cutOffSignIns(tx, id);
    if (fields.active === false) await endShiftsOfDeactivated(tx, id, office.keyName);
    // A vehicle's record names its holder.
    const vehicleId = await vehicleHeldBy(tx.sql, id);
    if (vehicleId) await publish(tx, 'vehicles', vehicleId);
    tx.announce((live) => live.hint(rooms.operator(id)));
    return accounts.get(tx, id);
  });
}

export async function revokeLostPhone(write: Write, signInId: string) {
  const signIn = await revokeSignIn(write, signInId);
  await forgetDeviceOf(write, signIn.id);
  return signIn;
}
