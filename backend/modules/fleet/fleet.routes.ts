import type { Route } from '../../core/route';

export const fleetRoutes: Route[] = [];
