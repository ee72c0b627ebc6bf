import type { ChangeHandler } from '../../core/changeHandler';
import { takeReport } from '../outages/outages.service';
import { trackingReport } from '../outages/outages.validation';
import { drivenOrScannedBy, sessions } from '../sessions/sessions.model';
import { announceTracking } from './fleet.events';

export const reportTracking: ChangeHandler<'tracking.report'> = async (
  write,
  change,
  { operatorId },
) => {
  const { vehicleId } = await sessions.get(
    write,
    change.data.sessionId,
    drivenOrScannedBy(operatorId),
  );
  await takeReport(write.sql, change);
  await announceTracking(write, [vehicleId]);
};

export const fleetChanges = {
  'tracking.report': { data: trackingReport, apply: reportTracking },
};
