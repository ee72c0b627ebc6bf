import type { ChangeType } from '../../../domain/changes';
import type { ChangeHandlers } from '../../core/changeHandler';
import { fleetChanges } from '../fleet/fleet.changes';
import { photoChanges } from '../photos/photos.changes';
import { proofChanges } from '../proof/proof.changes';
import { proximityChanges } from '../proximity/proximity.changes';
import { sessionChanges } from '../sessions/sessions.changes';
import { shiftChanges } from '../shifts/shifts.changes';
import { taskChanges } from '../tasks/tasks.changes';
import { ticketChanges } from '../tickets/tickets.changes';
import { vehicleChanges } from '../vehicles/vehicles.changes';
import { weighingChanges } from '../weighing/weighing.changes';

export const CHANGE_TYPES: ChangeHandlers<ChangeType> = {
  ...sessionChanges,
  ...shiftChanges,
  ...taskChanges,
  ...proofChanges,
  ...photoChanges,
  ...weighingChanges,
  ...ticketChanges,
  ...vehicleChanges,
  ...proximityChanges,
  ...fleetChanges,
};
