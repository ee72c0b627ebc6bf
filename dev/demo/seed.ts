import type { Operator, Task, Vehicle, Weighbridge, YardWorkerTag } from '../../domain/records';
import { isOpen } from '../../domain/tasks';
import type { Login } from '../desk/setup';
import type { OfficeClient } from '../office/officeClient';
import { DEMO_COMPANY, DEMO_VEHICLES, DEMO_WEIGHBRIDGES, DEMO_WORKER_TAGS } from './company';
import { DEMO_ROUNDS } from './rounds';

/** Adds whatever of the drivers and the demo fleet is missing, so it is safe to run again. */
export async function seedCompany(office: OfficeClient, logins: Login[]) {
  async function ensure<Item>(path: string, key: keyof Item, wanted: Partial<Item>[]) {
    const present = await office.list<Item>(path);
    return Promise.all(
      wanted.map(
        async (item) =>
          present.find((each) => each[key] === item[key]) ?? office.post<Item>(path, item),
      ),
    );
  }

  const inMiles = DEMO_VEHICLES.map((vehicle) => ({ ...vehicle, odometerUnit: 'mi' as const }));
  return {
    operators: await ensure<Operator>('/operators', 'email', logins),
    vehicles: await ensure<Vehicle>('/vehicles', 'registration', inMiles),
    weighbridges: await ensure<Weighbridge>('/weighbridges', 'siteName', DEMO_WEIGHBRIDGES),
    workerTags: await ensure<YardWorkerTag>('/worker-tags', 'tagId', DEMO_WORKER_TAGS),
  };
}

/** Books each standing order for today, unless it is booked already or still open from before. */
export async function seedRounds(office: OfficeClient, vehicles: Vehicle[], now: number) {
  // Swedish dates are written as ISO 8601 writes them.
  const today = new Date(now).toLocaleDateString('sv', { timeZone: DEMO_COMPANY.timeZone });
  const booked = (await office.list<Task>('/tasks'))
    .filter((task) => isOpen(task) || task.scheduledDate === today)
    .map(({ orderRef }) => orderRef);

  const added: Task[] = [];
  for (const { id: assignedVehicleId, registration } of vehicles) {
    for (const [sortOrder, order] of (DEMO_ROUNDS[registration] ?? []).entries()) {
      if (booked.includes(order.orderRef)) continue;
      const booking = { assignedVehicleId, sortOrder, scheduledDate: today };
      added.push(await office.post<Task>('/tasks', { ...order, ...booking }));
    }
  }
  return added;
}
