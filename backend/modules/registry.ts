import type { Context } from '../core/context';
import type { Route } from '../core/route';
import { accountRoutes } from './accounts/accounts.routes';
import { addressRoutes } from './addresses/addresses.routes';
import { forgetOldAttempts } from './auth/auth.throttle';
import { authRoutes } from './auth/auth.routes';
import { changeRoutes } from './changes/changes.routes';
import { companyRoutes } from './companies/companies.routes';
import { correctionRoutes } from './corrections/corrections.routes';
import { diagnosticRoutes } from './diagnostics/diagnostics.routes';
import { flagRoutes } from './flags/flags.routes';
import { fleetRoutes } from './fleet/fleet.routes';
import { healthRoutes } from './health/health.routes';
import { officeKeyRoutes } from './officeKeys/officeKeys.routes';
import { outageRoutes } from './outages/outages.routes';
import { photoRoutes } from './photos/photos.routes';
import { positionRoutes } from './positions/positions.routes';
import { proofRoutes } from './proof/proof.routes';
import { proximityRoutes } from './proximity/proximity.routes';
import { trimRefusedWork } from './refusedWork/refusedWork.model';
import { refusedWorkRoutes } from './refusedWork/refusedWork.routes';
import { reportRoutes } from './reports/reports.routes';
import { shiftRoutes } from './shifts/shifts.routes';
import { trimFeed } from './feed/feed.model';
import { syncRoutes } from './sync/sync.routes';
import { taskRoutes } from './tasks/tasks.routes';
import { ticketRoutes } from './tickets/tickets.routes';
import { measureDueTracks } from './tracks/tracks.measure';
import { forgetOldPositions } from './tracks/tracks.retention';
import { trackRoutes } from './tracks/tracks.routes';
import { applyRetention } from './retention/retention.service';
import { sessionRoutes } from './tracks/tracks.sessions';
import { vehicleRoutes } from './vehicles/vehicles.routes';
import { visitRoutes } from './visits/visits.routes';
import { weighingRoutes } from './weighing/weighing.routes';

/** Express tries routes in order, so the busiest come first. */
export const routes = (context: Context): Route[] => [
  ...positionRoutes(context),
  ...syncRoutes,
  ...changeRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...diagnosticRoutes,
  ...addressRoutes,
  ...companyRoutes,
  ...officeKeyRoutes,
  ...accountRoutes,
  ...vehicleRoutes,
  ...fleetRoutes,
  ...outageRoutes,
  ...sessionRoutes,
  ...trackRoutes,
  ...visitRoutes,
  ...reportRoutes,
  ...shiftRoutes,
  ...correctionRoutes,
  ...flagRoutes,
  ...taskRoutes,
  ...proofRoutes,
  ...photoRoutes,
  ...weighingRoutes,
  ...ticketRoutes,
  ...proximityRoutes,
  ...refusedWorkRoutes,
];

/** Run at start and every hour, by every server process. */
export const housekeeping: ((context: Context) => Promise<unknown>)[] = [
  forgetOldPositions,
  applyRetention,
  trimFeed,
  trimRefusedWork,
  forgetOldAttempts,
];

/** Run at start and every few seconds, by every server process. */
export const frequentJobs: typeof housekeeping = [measureDueTracks];
