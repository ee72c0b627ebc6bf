import { randomBytes, randomUUID } from 'node:crypto';

import { createOfficeClient } from '../../dev/office/officeClient';
import type { Operator, Task, Vehicle } from '../../domain/records';

const hex = (bytes: number) => randomBytes(bytes).toString('hex').toUpperCase();

export type TestDriver = Operator & { password: string };

interface Backend {
  url: string;
  addCompany(name: string, timeZone: string): Promise<{ companyId: string; officeKey: string }>;
}

/** A company of a test's own, with generated logins, made through the real office API. */
export async function createCompany(backend: Backend, timeZone = 'Europe/London') {
  const { companyId, officeKey } = await backend.addCompany('Test Haulage', timeZone);
  const office = createOfficeClient(backend.url, officeKey);

  return {
    companyId,
    officeKey,
    office,

    async addDriver(name = 'Driver One'): Promise<TestDriver> {
      const login = { email: `${randomUUID()}@example.test`, password: hex(8) };
      return { ...(await office.post<Operator>('/operators', { name, ...login })), ...login };
    },

    addVehicle: (fields: Partial<Vehicle> = {}) =>
      office.post<Vehicle>('/vehicles', {
        registration: `YX24 ${hex(2)}`,
        type: 'skip_loader',
        nfcTagUid: `04${hex(6)}`,
        ...fields,
      }),

    addTask: (vehicle: Vehicle, fields: Partial<Task> = {}) =>
      office.post<Task>('/tasks', {
        assignedVehicleId: vehicle.id,
        type: 'skip_delivery',
        customerName: 'Aire Valley Joinery',
        address: '14 Kirkstall Road, Leeds',
        containerSize: '8 yd',
        ...fields,
      }),
  };
}

export type TestCompany = Awaited<ReturnType<typeof createCompany>>;
