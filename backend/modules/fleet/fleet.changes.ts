import { ownedBy } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { sessions } from '../sessions/sessions.model';
import { saveReport } from './fleet.model';
import { trackingReport } from './fleet.validation';

export const reportTracking: ChangeHandler<'tracking.report'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const { sessionId, ...report } = data;
  await sessions.get(write, sessionId, ownedBy(operatorId));
  await saveReport(write, sessionId, { ...report, at });
};

export const fleetChanges = {
  'tracking.report': { data: trackingReport, apply: reportTracking },
};
