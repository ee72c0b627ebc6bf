import { randomUUID } from 'node:crypto';

import { backendForTests, today } from './testBackend';

const backend = backendForTests();

async function clockedInAtFive() {
  const company = await backend.addCompany();
  const [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
  return { ...company, driver, lorry, scan: await driver.scans(lorry, today('05:00')) };
}

test('the time between an end and the scan that reopens the shift is not paid', async () => {
  const {
    office,
    driver,
    lorry,
    scan: { shiftId },
  } = await clockedInAtFive();
  await office.post(`/shifts/${shiftId}/end`, { at: today('07:00') });
  await driver.scans(lorry, today('14:00'), { shiftId });
  expect(await office.post(`/shifts/${shiftId}/end`, { at: today('15:00') })).toMatchObject({
    workedMinutes: 180,
    breaks: [{ start: today('07:00'), end: today('14:00') }],
    flags: ['ended_by_office', 'reopened'],
  });
});

test('ending again with no time changes nothing, and with a time corrects the end', async () => {
  const { office, scan } = await clockedInAtFive();
  const end = (at?: string) => office.post(`/shifts/${scan.shiftId}/end`, { at });
  await end(today('13:00'));
  expect(await end()).toMatchObject({ workedMinutes: 480 });
  expect(await end(today('14:00'))).toMatchObject({ workedMinutes: 540 });
});

test('a session that the driver ended is not said to be ended by the office', async () => {
  const {
    office,
    driver,
    scan: { sessionId },
  } = await clockedInAtFive();
  await driver.does('session.end', { sessionId }, today('09:00'));
  for (const at of [undefined, today('10:00')]) {
    expect(await office.post(`/sessions/${sessionId}/end`, { at })).toMatchObject({
      endAt: today('09:00'),
      endedBy: 'driver',
      flags: [],
    });
  }
});

test('a shift left open does not take the hours of later ones', async () => {
  const { office, driver, lorry } = await clockedInAtFive();
  const { shiftId } = await driver.scans(lorry, today('09:00'));
  await driver.does('shift.end', { shiftId }, today('17:00'));
  expect(await office.list('/shifts')).toMatchObject([
    { workedMinutes: 240 },
    { workedMinutes: 480 },
  ]);
});

test('the same scan under a new change id is one session', async () => {
  const { office, driver, scan } = await clockedInAtFive();
  await driver.does('session.start', scan, today('05:01'));
  expect(await office.list('/sessions')).toMatchObject([{ startAt: today('05:00') }]);
});

test('a scan may carry the start reading', async () => {
  const { office, driver, lorry } = await clockedInAtFive();
  await driver.scans(lorry, today('06:00'), { startOdometer: 18_400 });
  expect(await office.get(`/vehicles/${lorry.id}`)).toMatchObject({ lastOdometer: 18_400 });
});

test('a new task may have nulls for what is left out, and fields that the server sets', async () => {
  const { addTask, companyId, lorry } = await clockedInAtFive();
  const nulls = {
    instructions: null,
    containerSize: null,
    expectedBinChips: null,
    failReason: null,
  };
  expect(await addTask(lorry, { ...nulls, companyId: randomUUID() })).toMatchObject({
    companyId,
    instructions: '',
    containerSize: '',
    expectedBinChips: [],
  });
});

test('a driver is not sent the place of a colleague’s scans and photos', async () => {
  const { addTask, signedInDriver, driver, lorry } = await clockedInAtFive();
  const { id: taskId } = await addTask(lorry);
  const place = { lat: 53.8, lng: -1.5 };
  await driver.does('bin.scan', { scanId: randomUUID(), taskId, chipCode: '01', ...place });
  await driver.does('photo.add', {
    photoId: randomUUID(),
    parentType: 'task',
    parentId: taskId,
    ...place,
  });
  const hidden = { lat: null, lng: null };
  expect((await driver.pull()).changed).toMatchObject({ binScans: [place], photos: [place] });
  expect((await (await signedInDriver()).pull()).changed).toMatchObject({
    binScans: [hidden],
    photos: [hidden],
  });
});

test('a weight typed without a ticket number keeps the bridge’s', async () => {
  const { office, addTask, driver, lorry } = await clockedInAtFive();
  const weighId = randomUUID();
  const typed = {
    weighId,
    taskId: (await addTask(lorry)).id,
    vehicleId: lorry.id,
    kind: 'gross',
    weightKg: 9000,
  };
  await driver.does('weigh.manual', typed);
  await office.post(`/weigh-requests/${weighId}/result`, { weightKg: 9020, ticketNo: 'WB-1' });
  await driver.does('weigh.manual', typed);
  expect(await office.list('/weigh-requests')).toMatchObject([
    { weightKg: 9000, bridgeWeightKg: 9020, ticketNo: 'WB-1' },
  ]);
});
