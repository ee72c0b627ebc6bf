import type { LoopbackBackend } from '../../dev/server/loopbackBackend';
import type { Task, Vehicle } from '../../domain/records';
import { createRealServer } from '../contract/realServer';
import { TIP } from '../standIn/samples';
import { addQuickDriver } from '../support/quickDriver';
import type { World } from './world';

const CREW = 3;

export type Backend = Pick<LoopbackBackend, 'url' | 'addCompany' | 'context'> & {
  databaseUrl: string;
};
export type Driver = { id: string; email: string; password: string };

/** One seed's company on the real backend, and what its office gets up to. */
export async function createFirm(backend: Backend, world: World) {
  const { sql } = backend.context;
  const { companyId, client, office, api } = await createRealServer(backend);
  const drivers: Driver[] = [];
  const vehicles: Vehicle[] = [];
  const tasks: Task[] = [];

  await office.addWeighbridge(TIP);
  for (let number = 1; number <= CREW; number += 1) {
    drivers.push(await addQuickDriver(sql, companyId, `Driver ${number}`));
    vehicles.push(await office.addVehicle());
    tasks.push(await office.addTask(vehicles.at(-1)!));
  }

  const { pick, really } = world;
  const dispatching = [
    async () => tasks.push(await office.addTask(pick(vehicles))),
    () => office.editTask(pick(tasks).id, { instructions: 'Use the back gate' }),
    () => office.editTask(pick(tasks).id, { assignedVehicleId: pick(vehicles).id }),
    () => office.cancelTask(pick(tasks).id),
    () => client.post(`/tasks/${pick(tasks).id}/reopen`, {}),
  ];

  return {
    companyId,
    sql,
    client,
    api,
    drivers,
    vehicles,
    /** The office may be turned down, as for a task that is finished or that a restore has lost. */
    dispatch: () => really<unknown>(pick(dispatching)).catch(() => world.count('office refusals')),
    async expireTokensOf(driver: Driver) {
      await really(() =>
        sql.rows(
          `update sign_ins set last_used_at = last_used_at - interval '31 days' where operator_id = $1`,
          [driver.id],
        ),
      );
    },
  };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;
