import { scanOnAnotherPhone } from '../../../dev/demo/otherDriver';
import { seedCompany, seedRounds } from '../../../dev/demo/seed';
import type { DeskSetup } from '../../../dev/desk/setup';
import type { DeskBackend } from '../../../dev/launch/deskBackend';
import { createCompany } from '../../support/company';
import { addQuickDriver } from '../../support/quickDriver';

/** A test company with two drivers, the demo's vehicles, weighbridges and worker tags, and no tasks. */
export async function createHaulier(backend: DeskBackend) {
  const company = await createCompany(backend);
  const { office, companyId, officeKey } = company;
  const [driver, otherDriver, { vehicles, weighbridges, workerTags }] = await Promise.all([
    addQuickDriver(backend.context.sql, companyId, 'Alex Carter'),
    addQuickDriver(backend.context.sql, companyId, 'Bea Okafor'),
    seedCompany(office, []),
  ]);
  const vehicle = vehicles[0]!;
  const setup: DeskSetup = {
    companyId,
    officeKey,
    logins: [driver, otherDriver],
    apiUrl: backend.url,
    clockUrl: backend.clockUrl,
  };

  return {
    ...company,
    setup,
    driver,
    otherDriver,
    vehicles,
    vehicle,
    otherVehicle: vehicles[1]!,
    offRoadVehicle: vehicles.find(({ status }) => status === 'off_road')!,
    weighbridges,
    workerTags,
    addDemoRounds: () => seedRounds(office, vehicles, backend.now()),
    otherDriverTakes: ({ id } = vehicle) => scanOnAnotherPhone(backend.url, otherDriver, id),
  };
}

export type Haulier = Awaited<ReturnType<typeof createHaulier>>;
