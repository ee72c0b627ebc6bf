import { type FleetEntry, trackingState } from '../../../domain/position/fleet';
import type { Context, Scope } from '../../core/context';
import type { Page } from '../../core/table';
import { operators } from '../operators/operators.model';
import { sessions } from '../sessions/sessions.model';
import { lastKnownOf } from '../tracks/tracks.answers';
import { vehicles } from '../vehicles/vehicles.model';
import { whereaboutsOf } from './fleet.model';

async function finderFor<T extends { id: string }>(records: Promise<T[]>) {
  const byId = new Map((await records).map((record) => [record.id, record]));
  return (id = '') => byId.get(id) ?? null;
}

export async function listFleet(
  context: Context,
  scope: Scope,
  cursor?: string,
): Promise<Page<FleetEntry>> {
  const page = await vehicles.page(scope, cursor);
  const inService = page.items.filter(({ retiredAt, holder }) => !retiredAt || holder);
  const vehicleIds = inService.map(({ id }) => id);
  const holders = inService.flatMap(({ holder }) => holder ?? []);
  const sessionIds = holders.map(({ sessionId }) => sessionId);
  const operatorIds = holders.map(({ operatorId }) => operatorId);
  const [findSession, findOperator, findWhereabouts, lastKnown] = await Promise.all([
    finderFor(sessions.withIds(scope, sessionIds)),
    finderFor(operators.withIds(scope, operatorIds)),
    finderFor(whereaboutsOf(scope.sql, vehicleIds)),
    lastKnownOf(context, vehicleIds),
  ]);

  const items = inService.map((vehicle): FleetEntry => {
    const session = findSession(vehicle.holder?.sessionId);
    const { position = null, report = null } = findWhereabouts(vehicle.id) ?? {};
    const tracking = trackingState({ session, position, report }, scope.now);
    return {
      vehicle,
      operator: findOperator(session?.operatorId),
      session,
      position,
      tracking,
      report,
      lastKnown: lastKnown.get(vehicle.id) ?? null,
    };
  });
  return { items, next: page.next };
}
