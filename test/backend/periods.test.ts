import { refusal } from '../support/apiClient';
import { backendForTests } from './testBackend';

const backend = backendForTests();

test("a plain date is that midnight in the company's time zone", async () => {
  const company = await backend.addCompany('Australia/Brisbane');
  const driver = await company.signedInDriver();
  await driver.scans(await company.addVehicle(), '2027-06-13T14:30:00Z');
  const count = async (query: string) => (await company.office.list(`/sessions?${query}`)).length;

  expect([await count('from=2027-06-14&to=2027-06-15'), await count('to=2027-06-14')]).toEqual([
    1, 0,
  ]);
  expect(await company.http.get('/v1/office/sessions?from=2027-02-30')).toMatchObject(
    refusal(400, /"from".*date like/),
  );
});
