import { randomUUID } from 'node:crypto';

import { backendForTests, today } from './testBackend';

const backend = backendForTests();

async function clockedInAtFive() {
  const company = await backend.addCompany();
  const [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
  return { ...company, driver, lorry, scan: await driver.scans(lorry, today('05:00')) };
}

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
  const colleague = await signedInDriver();
  await colleague.scans(lorry);
  const hidden = { lat: null, lng: null };
  expect((await driver.pull()).changed).toMatchObject({ binScans: [place], photos: [place] });
  expect((await colleague.pull()).changed).toMatchObject({
    binScans: [hidden],
    photos: [hidden],
  });
});
