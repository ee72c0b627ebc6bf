import type { ChangeType } from '../../../domain/changes';
import type { ChangeHandlers } from '../../core/changeHandler';
import { fleetChanges } from '../fleet/fleet.changes';
import { photoChanges } from '../photos/photos.changes';
import { proofChanges } from '../proof/proof.changes';
import { proximityChanges } from '../proximity/proximity.changes';
import { taskChanges } from '../tasks/tasks.changes';
import { ticketChanges } from '../tickets/tickets.changes';
import { vehicleChanges } from '../vehicles/vehicles.changes';
import { weighingChanges } from '../weighing/weighing.changes';
import { workdayChanges } from '../workdays/workdays.changes';

export const CHANGE_TYPES: ChangeHandlers<ChangeType> = {
  ...workdayChanges,
  ...taskChanges,
  ...proofChanges,
  ...photoChanges,
  ...weighingChanges,
  ...ticketChanges,
  ...vehicleChanges,
  ...proximityChanges,
  ...fleetChanges,
};
