import { randomBytes, randomUUID } from 'node:crypto';

import { sortedBy, where } from '../../domain/collections';
import { messageEffect } from '../../domain/tickets';
import type { Task, Vehicle, YardWorkerTag } from '../../domain/records';
import { editedTask, newTask } from '../../domain/tasks';
import { toInstant } from '../../domain/time';
import { bridgeResultEffect } from '../../domain/weighing';
import type { TestDriver } from '../support/company';
import type { Emitter } from './emitter';
import type { Tables } from './tables';

/** What a dispatcher can do to the stand-in, with the events that each act fires. */
export function createStandInOffice(tables: Tables, emitter: Emitter, now: () => number) {
  const companyId = randomUUID();
  const at = () => toInstant(now());
  const driverOf = (vehicleId: string | null) =>
    tables.records.vehicles.get(vehicleId ?? '')?.holder?.operatorId;

  function saveTask(task: Task) {
    const { id, assignedVehicleId } = task;
    const wasOn = tables.records.tasks.get(id)?.assignedVehicleId ?? assignedVehicleId;
    tables.put('tasks', task);
    if (wasOn !== assignedVehicleId)
      emitter.fire('task:cancel', { id, reason: 'reassigned' }, driverOf(wasOn));
    if (task.cancelledAt)
      emitter.fire('task:cancel', { id, reason: 'cancelled' }, driverOf(assignedVehicleId));
    else emitter.fire('task:upsert', task, driverOf(assignedVehicleId));
    return task;
  }

  const editTask = async (id: string, fields: Partial<Task>) =>
    saveTask(
      editedTask(
        tables.records.tasks.get(id)!,
        { ...fields, updatedAt: at() },
        at(),
        at().slice(0, 10),
      ),
    );

  return {
    async addDriver(name = 'Driver One'): Promise<TestDriver> {
      const id = randomUUID();
      const login = { email: `${id}@example.test`, password: randomUUID() };
      tables.drivers.set(id, { id, companyId, name, active: true, ...login });
      return tables.drivers.get(id)!;
    },

    /** Deactivation and a new password cut off the driver's tokens. */
    async changeAccount(id: string, change: Partial<TestDriver> & { plannedVehicleId?: string }) {
      const { plannedVehicleId, ...fields } = change;
      if (plannedVehicleId) tables.plannedVehicleIds.set(id, plannedVehicleId);
      tables.drivers.set(id, { ...tables.drivers.get(id)!, ...fields });
      for (const [token, { driver, cutOffAt }] of tables.signIns) {
        if (driver.id === id && (fields.password || fields.active === false))
          tables.signIns.set(token, { driver, cutOffAt: cutOffAt ?? at() });
      }
      emitter.turnAwayStrangers();
      emitter.fire('sync:hint', {}, id);
    },

    async revokeSignIns(operatorId: string) {
      tables.endSignInsOf(operatorId, 'token_revoked');
      emitter.turnAwayStrangers();
    },

    addVehicle: async (fields: Partial<Vehicle> = {}) =>
      tables.put('vehicles', {
        id: randomUUID(),
        companyId,
        registration: `YX24 BN${tables.records.vehicles.size + 1}`,
        nfcTagUid: `04${randomBytes(6).toString('hex').toUpperCase()}`,
        type: 'skip_loader',
        status: 'available',
        odometerUnit: 'km',
        lastOdometer: null,
        holder: null,
        ...fields,
      }),

    async addTask(vehicle: Vehicle, fields: Partial<Task> = {}) {
      const site = { customerName: 'Aire Valley Joinery', address: '14 Kirkstall Road, Leeds' };
      const task = { id: randomUUID(), companyId, assignedVehicleId: vehicle.id, ...site };
      return saveTask(
        newTask({ ...task, source: 'office', type: 'skip_delivery', ...fields }, at()),
      );
    },
    editTask,
    cancelTask: (id: string) => editTask(id, { cancelledAt: at() }),

    async reply(ticketId: string, body: string) {
      const fields = { id: randomUUID(), ticketId, body, sentAt: at() };
      const message = tables.put('messages', { ...fields, author: 'office' });
      const ticket = tables.records.tickets.get(ticketId)!;
      tables.put('tickets', { ...ticket, ...messageEffect(ticket, message) });
      emitter.fire('ticket:message', message, ticket.operatorId);
      return message;
    },

    addWeighbridge: async (site: { siteName: string; lat: number; lng: number }) =>
      tables.put('weighbridges', { id: randomUUID(), active: true, ...site }),

    async giveWeight(weighId: string, result: { weightKg: number; ticketNo: string }) {
      const asked = tables.records.weighs.get(weighId)!;
      const weigh = tables.put('weighs', { ...asked, ...bridgeResultEffect(asked, result, at()) });
      emitter.fire('weigh:result', weigh, driverOf(weigh.vehicleId));
      return weigh;
    },

    addWorkerTag: async (tag: Omit<YardWorkerTag, 'id'>) =>
      tables.put('workerTags', { id: randomUUID(), ...tag }),

    async fixesOf(id: string) {
      const fixes = where(tables.fixes, ({ sessionId }) => sessionId === id).map(({ fix }) => fix);
      return sortedBy(fixes, (fix) => fix.at);
    },
    photoFile: async (id: string) => tables.photoFiles.get(id),
  };
}

export type Office = ReturnType<typeof createStandInOffice>;
