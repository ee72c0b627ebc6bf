import { backendForTests, today } from './testBackend';

const backend = backendForTests();
const ERROR = {
  where: 'screen.Task',
  name: 'TypeError',
  code: null,
  stack: ['TaskCard@index.android.bundle:1:52017'],
  count: 2,
  lastAt: today('17:00'),
};

test("the office's list of sign-ins shows a phone's latest errors, and no free text", async () => {
  const company = await backend.addCompany();
  const driver = await company.signedInDriver();
  const send = async (errors: object[]) => (await driver.http.put('/v1/errors', { errors })).status;

  expect(await send([{ ...ERROR, count: 1 }])).toBe(200);
  expect(await send([ERROR])).toBe(200);
  expect(await send([{ ...ERROR, name: 'Wharf Café' }])).toBe(400);
  expect(await send(Array(11).fill(ERROR))).toBe(400);

  expect(await company.office.list(`/operators/${driver.id}/sign-ins`)).toMatchObject([
    { recentErrors: [ERROR] },
  ]);
});
