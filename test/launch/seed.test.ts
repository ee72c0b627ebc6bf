import { DEMO_LOGINS } from '../../dev/demo/company';
import { seedCompany, seedRounds } from '../../dev/demo/seed';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { VEHICLE_TYPES } from '../../domain/records';
import { DAY } from '../../domain/time';
import { createCompany } from '../support/company';

// Half past midnight on 2 June in Leeds.
const FIRST_RUN = Date.parse('2027-06-01T23:30:00Z');

let backend: Awaited<ReturnType<typeof startScratchBackend>>;
beforeAll(async () => void (backend = await startScratchBackend()));
afterAll(() => backend.close());

it('has every type of vehicle, with work for all but the one that is off the road', async () => {
  const { office } = await createCompany(backend);
  const seeded = await seedCompany(office, DEMO_LOGINS);
  const tasks = await seedRounds(office, seeded.vehicles, FIRST_RUN);

  expect(new Set(seeded.vehicles.map(({ type }) => type))).toEqual(new Set(VEHICLE_TYPES));
  const idle = seeded.vehicles.filter(
    ({ id }) => !tasks.some((task) => task.assignedVehicleId === id),
  );
  expect(idle).toMatchObject([{ status: 'off_road' }]);
  expect(await seedCompany(office, DEMO_LOGINS)).toEqual(seeded);
});

it('books an order again on a later day, unless it is still open', async () => {
  const { office } = await createCompany(backend);
  const { vehicles } = await seedCompany(office, []);
  const [first] = await seedRounds(office, vehicles, FIRST_RUN);
  await office.post(`/tasks/${first!.id}/cancel`);

  expect(await seedRounds(office, vehicles, FIRST_RUN)).toEqual([]);
  expect(await seedRounds(office, vehicles, FIRST_RUN + DAY)).toMatchObject([
    { orderRef: first!.orderRef, scheduledDate: '2027-06-03' },
  ]);
});
