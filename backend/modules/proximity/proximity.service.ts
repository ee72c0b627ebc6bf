import type { ChangeHandler } from '../../core/changeHandler';
import { drivenOrScannedBy, sessions } from '../sessions/sessions.model';
import { proximityEvents } from './proximity.model';

export const recordProximity: ChangeHandler<'proximity.record'> = async (
  write,
  { id, at, data },
  { operatorId },
) => {
  const { sessionId, ...heard } = data;
  await sessions.get(write, sessionId, drivenOrScannedBy(operatorId));
  await proximityEvents.insert(write, { ...heard, id, at, vehicleSessionId: sessionId });
};
