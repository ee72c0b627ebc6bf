import { WORKER_TAG_ID } from './samples';
import { backendForTests } from './testBackend';

const backend = backendForTests();

test("a worker's tag reaches the phones, and its alerts reach the office", async () => {
  const company = await backend.addCompany();
  const driver = await company.signedInDriver();
  const { sessionId } = await driver.scans(await company.addVehicle());
  const fields = { tagId: '00112233445566778899-aabbccddeeff', workerName: 'Sam' };
  const tag = await company.office.post('/worker-tags', fields);
  await expect(company.office.post('/worker-tags', fields)).rejects.toThrow(/already has this tag/);
  const { cursor, changed } = await driver.pull();
  expect(changed.workerTags).toMatchObject([{ tagId: WORKER_TAG_ID, active: true }]);

  const heard = { tagId: WORKER_TAG_ID, rssi: -55, band: 'danger' };
  await driver.does('proximity.record', { sessionId, ...heard });
  expect(await company.office.list('/proximity-events', { sessionId })).toMatchObject([heard]);

  await company.office.patch(`/worker-tags/${tag.id}`, { active: false });
  expect((await driver.pull(cursor)).changed).toEqual({ workerTags: [{ ...tag, active: false }] });
});
