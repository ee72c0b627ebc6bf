import { VERSION_HEADER } from '../../domain/access';
import { refusal } from '../support/apiClient';
import { backendForTests } from './testBackend';

const backend = backendForTests({ oldestAppVersion: '1.9.0' });
const from = (version: string) => ({ headers: { [VERSION_HEADER]: version } });

test('an app that is too old is told to update, and can still sign in and send its work', async () => {
  const company = await backend.addCompany();
  const driver = await company.signedInDriver();

  expect(await driver.http.get('/v1/sync')).toMatchObject(refusal(426, /1\.9\.0/));
  expect((await driver.http.get('/v1/sync', from('1.8.12'))).data.error.code).toBe(
    'update_required',
  );
  await driver.scans(await company.addVehicle());
  expect(await company.office.list('/sessions')).toHaveLength(1);

  expect((await driver.http.get('/v1/sync', from('1.10.0'))).status).toBe(200);
  expect(await company.office.list(`/operators/${driver.id}/sign-ins`)).toMatchObject([
    { appVersion: '1.10.0' },
  ]);
});
