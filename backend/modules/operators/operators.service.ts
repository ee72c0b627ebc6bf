import { rooms } from '../../core/live';
import type { Call } from '../../core/route';
import { cutOffSignIns } from '../auth/auth.model';
import { hashPassword } from '../auth/auth.secrets';
import { clearAttempts } from '../auth/auth.throttle';
import { vehicleHeldBy } from '../sessions/sessions.model';
import { publish } from '../sync/sync.model';
import { operators } from './operators.model';
import type { OperatorFields } from './operators.validation';

// Hashing is slow, so both of these do it before they take the company's write lock.

export async function addOperator({ write, body }: Call<'office', OperatorFields>) {
  const { password, ...fields } = body;
  const passwordHash = await hashPassword(password);
  return write((tx) => operators.insert(tx, { ...fields, passwordHash }));
}

export async function editOperator({ write, id, body }: Call<'office', Partial<OperatorFields>>) {
  const { password, ...fields } = body;
  const passwordHash = password && (await hashPassword(password));
  return write(async (tx) => {
    const operator = await operators.update(tx, id, { ...fields, passwordHash });
    if (password) await clearAttempts(tx.sql, operator.email);
    if (password || fields.active === false) {
      await cutOffSignIns(tx, id);
      tx.announce((live) => live.disconnect(rooms.operator(id)));
    }
    // A vehicle's record names its holder.
    const vehicleId = await vehicleHeldBy(tx.sql, id);
    if (vehicleId) await publish(tx, 'vehicles', vehicleId);
    return operator;
  });
}
