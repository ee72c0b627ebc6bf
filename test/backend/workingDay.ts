import { randomUUID } from 'node:crypto';

import type { ChangeType } from '../../domain/changes';
import { asType } from '../support/apiClient';
import { change, newScan, signInDriver } from '../support/wireDriver';
import {
  fixAt,
  JPEG,
  LEEDS,
  newTicket,
  photoOf,
  signatureFor,
  WEIGHBRIDGE,
  WORKER_TAG_ID,
} from './samples';
import { today, type TestBackend } from './testBackend';

const TODAY = { from: '2027-06-14', to: '2027-06-15' };

const SITE = {
  type: 'bin_collection',
  customerName: 'Wharf Café',
  address: '2 Dock Street',
  ...LEEDS,
  containerSize: '1100 l',
  instructions: 'Back gate',
  orderRef: 'PO-7',
};

function oneOfEachChange(vehicleId: string, weighbridgeId: string): Record<ChangeType, object> {
  const scan = { ...newScan({ id: vehicleId }), method: 'manual' };
  const { sessionId, shiftId } = scan;
  const [taskId, breakId] = [randomUUID(), randomUUID()];
  const weigh = { weighId: randomUUID(), taskId, vehicleId, weighbridgeId, kind: 'gross' };
  const ticket = newTicket(taskId);
  return {
    'session.start': scan,
    'session.odometer': { sessionId, startOdometer: 1000 },
    'tracking.report': { sessionId, problem: null, batteryPercent: 80, batteryRestricted: false },
    'proximity.record': { sessionId, tagId: WORKER_TAG_ID, rssi: -70, band: 'near' },
    'task.create': { taskId, vehicleId, ...SITE },
    'task.start': { taskId },
    'task.arrive': { taskId },
    'task.noOneOnSite': { taskId, noOneOnSite: true },
    'bin.scan': { scanId: randomUUID(), taskId, chipCode: '00AB12', ...LEEDS },
    'bin.remove': { scanId: randomUUID(), taskId },
    'photo.remove': { photoId: randomUUID(), taskId },
    'signature.add': signatureFor(taskId),
    'task.fail': { taskId, reason: 'Blocked' },
    'task.complete': { taskId },
    'weigh.request': weigh,
    'weigh.cancel': { weighId: weigh.weighId },
    'weigh.manual': { ...weigh, weightKg: 18_400, ticketNo: 'W-1' },
    'ticket.create': ticket,
    'photo.add': photoOf('ticket', ticket.ticketId),
    'ticket.read': { ticketId: ticket.ticketId, upTo: today('06:00') },
    'ticket.reply': { messageId: randomUUID(), ticketId: ticket.ticketId, body: 'Still locked' },
    'break.start': { shiftId, breakId },
    'break.end': { shiftId, breakId },
    'shift.confirm': { shiftId },
    'session.end': { sessionId, endOdometer: 1100 },
    'session.undo': { sessionId },
    'shift.end': { shiftId, endOdometer: 1100, trueEnd: today('06:31') },
    'tag.sighting': { sightingId: randomUUID(), nfcTagUid: '04000000000003' },
  };
}

/** A company with a record of every kind, and a valid request for every route and change. */
export async function workingDay(backend: TestBackend) {
  const company = await backend.addCompany();
  const { office } = company;
  const [driver, vehicle] = [await company.signedInDriver(), await company.addVehicle()];
  const bridge = await office.post('/weighbridges', WEIGHBRIDGE);
  const tag = await office.post('/worker-tags', { tagId: WORKER_TAG_ID, workerName: 'Sam' });

  const data = oneOfEachChange(vehicle.id, bridge.id);
  const changes = Object.entries(data).map(([type, fields], index) =>
    change(type, fields, today(`06:${10 + index}`)),
  );
  expect((await driver.upload(changes)).filter(({ error }) => error)).toEqual([]);
  await driver.http.put(`/v1/photos/${data['photo.add'].photoId}/file`, JPEG, asType('image/jpeg'));
  const { sessionId, shiftId } = await driver.scans(vehicle, today('17:00'));
  await driver.does('tracking.report', { ...data['tracking.report'], sessionId });
  const fixes = {
    vehicleSessionId: sessionId,
    sentAt: today('18:00'),
    fixes: ['17:01', '17:03', '17:59'].map(today).map(fixAt),
  };
  await driver.http.post('/v1/fixes', fixes);

  const leftWork = {
    change: { type: 'fixes', data: {} },
    error: { code: 'held_back', message: 'Held.' },
  };
  const left = (await driver.http.post('/v1/refused-work', leftWork)).data;
  await driver.http.put(`/v1/refused-work/${left.id}/file`, JPEG, asType('image/jpeg'));

  // Routes that cut an operator off are tried on this one.
  const colleague = await company.signedInDriver();
  const passwordChanger = await company.signedInDriver();
  const [signIn] = await office.list(`/operators/${colleague.id}/sign-ins`);
  const key = await office.post('/keys', { name: 'Payroll', role: 'read_only' });
  await office.patch(`/sessions/${sessionId}`, { reason: 'Not typed', startOdometer: 1100 });
  const [flag] = await office.list('/flags');

  const operator = () => ({
    name: 'Kit',
    email: `${randomUUID()}@example.test`,
    password: randomUUID(),
    active: true,
  });
  const lorry = { registration: 'YX24 ABC', type: 'roro', odometerUnit: 'mi', status: 'available' };
  const task = {
    ...SITE,
    assignedVehicleId: vehicle.id,
    expectedBinChips: ['00AB12'],
    scheduledDate: '2027-06-14',
    sortOrder: 1,
  };

  return {
    company,
    driver,
    colleague,
    passwordChanger,
    vehicle,
    changes,
    anotherPhone: () => signInDriver(backend, driver.login, backend.now),
    /** By the part of a path that comes before `{id}`. */
    ids: {
      operators: colleague.id,
      'sign-ins': signIn.id,
      vehicles: vehicle.id,
      sessions: sessionId,
      shifts: shiftId,
      flags: flag.id,
      keys: key.id,
      tasks: data['task.create'].taskId,
      photos: data['photo.add'].photoId,
      weighbridges: bridge.id,
      'weigh-requests': data['weigh.request'].weighId,
      tickets: data['ticket.create'].ticketId,
      messages: data['ticket.reply'].messageId,
      'worker-tags': tag.id,
      'refused-work': left.id,
    } as Record<string, string>,
    /** For the routes that need one. */
    queries: {
      'get /v1/office/reports/hours': TODAY,
      'get /v1/office/reports/vehicle-days': TODAY,
      'get /v1/office/vehicles/{id}/track': TODAY,
      'get /v1/office/visits': { ...TODAY, ...LEEDS },
      'get /v1/vehicles': { id: vehicle.id },
    } as Record<string, object>,
    bodies: {
      'post /v1/office/keys': { name: 'Gatehouse', role: 'weighbridge' },
      'post /v1/password': {
        currentPassword: passwordChanger.login.password,
        newPassword: passwordChanger.login.password,
      },
      'post /v1/sign-in': { ...driver.login, device: 'Cab phone' },
      'post /v1/changes': { sentAt: today('18:00'), changes: changes.slice(0, 1) },
      'post /v1/fixes': fixes,
      'put /v1/errors': {
        errors: [
          {
            where: 'crash',
            name: 'Error',
            code: 'E1',
            stack: ['f@a.js:1:2'],
            count: 1,
            lastAt: today('17:00'),
          },
        ],
      },
      'put /v1/photos/{id}/file': JPEG,
      'post /v1/refused-work': leftWork,
      'put /v1/refused-work/{id}/file': JPEG,
      'patch /v1/office/company': {
        name: 'Aire Skips',
        timeZone: 'Europe/Dublin',
        positionRetentionDays: 90,
      },
      'post /v1/office/operators': operator(),
      'patch /v1/office/operators/{id}': operator(),
      'post /v1/office/vehicles': { ...lorry, nfcTagUid: '04000000000001' },
      'patch /v1/office/vehicles/{id}': {
        ...lorry,
        registration: 'YX24 DEF',
        nfcTagUid: '04000000000002',
        retired: false,
      },
      'post /v1/office/sessions/{id}/end': { at: today('18:00') },
      'post /v1/office/shifts/{id}/end': { at: today('18:00') },
      'patch /v1/office/shifts/{id}': {
        reason: 'From the time sheet',
        clockIn: today('17:00'),
        clockOut: today('18:00'),
        breaks: [{ start: today('17:20'), end: today('17:30') }],
        operatorId: driver.id,
      },
      'patch /v1/office/sessions/{id}': {
        reason: 'From the tachograph',
        startAt: today('17:00'),
        endAt: today('18:00'),
        vehicleId: vehicle.id,
        startOdometer: 1100,
        endOdometer: 1150,
        void: false,
      },
      'post /v1/office/sessions': {
        reason: 'Phone left at home',
        operatorId: driver.id,
        vehicleId: vehicle.id,
        startAt: today('03:00'),
      },
      'patch /v1/office/flags/{id}': { seen: true },
      'post /v1/office/tasks': task,
      'put /v1/office/tasks': { tasks: [{ ...task, externalId: 'JOB-1' }] },
      'patch /v1/office/tasks/{id}': { ...task, scheduledDate: null },
      'post /v1/office/tasks/{id}/reopen': {
        assignedVehicleId: vehicle.id,
        scheduledDate: '2027-06-15',
      },
      'post /v1/office/weighbridges': WEIGHBRIDGE,
      'patch /v1/office/weighbridges/{id}': { ...WEIGHBRIDGE, active: false },
      'post /v1/office/weigh-requests/{id}/result': { weightKg: 18_420, ticketNo: 'W-2' },
      'patch /v1/office/tickets/{id}': { status: 'closed' },
      'post /v1/office/tickets/{id}/messages': { body: 'Try the side gate' },
      'post /v1/office/worker-tags': { tagId: 'A'.repeat(32), workerName: 'Jo' },
      'patch /v1/office/worker-tags/{id}': {
        tagId: 'B'.repeat(32),
        workerName: 'Al',
        active: false,
      },
    } as Record<string, unknown>,
  };
}

export type WorkingDay = Awaited<ReturnType<typeof workingDay>>;
