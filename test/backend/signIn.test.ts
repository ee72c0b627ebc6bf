import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';

import { DAY, HOUR, MINUTE } from '../../domain/time';
import { apiClient, refusal, type Target } from '../support/apiClient';
import { listen } from '../support/listener';
import { change, newScan, signInDriver, type WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company;
beforeEach(async () => {
  company = await backend.addCompany();
});

const signIn = (login: object, server: Target = backend) =>
  apiClient(server).post('/v1/sign-in', login);
const readStatus = async (driver: WireDriver) => (await driver.http.get('/v1/sync')).status;
const readError = async (driver: WireDriver) => (await driver.http.get('/v1/sync')).data.error.code;
const uploadStatus = async (driver: WireDriver) =>
  (await driver.http.post('/v1/changes', { changes: [] })).status;

describe('credentials', () => {
  test('case, spaces and the way an accent was typed do not matter', async () => {
    const fields = { name: 'Zoë', email: ' Zoe@Example.test', password: 'caf\u00e9 au lait' };
    const operator = await company.office.post('/operators', fields);

    const { data } = await signIn({ email: 'ZOE@example.TEST ', password: 'cafe\u0301 au lait ' });

    expect(operator).toEqual({
      ...data.operator,
      email: 'zoe@example.test',
      plannedVehicleId: null,
      lockedOutUntil: null,
    });
    expect(Object.keys(data.operator).sort()).toEqual([
      'active',
      'companyId',
      'email',
      'id',
      'name',
    ]);
  });

  test('an e-mail is unique across companies', async () => {
    const { email } = await company.addLogin();
    const fields = { name: 'Twin', email: email.toUpperCase(), password: 'long enough' };
    const answer = await (await backend.addCompany()).http.post('/v1/office/operators', fields);
    expect(answer).toMatchObject(refusal(409, /e-mail/));
  });

  test('an unknown e-mail gets the answer of a wrong password, after the same work', async () => {
    const { email } = await company.addDriver();
    const compare = jest.spyOn(bcrypt, 'compare');

    const wrong = await signIn({ email, password: 'not this' });
    const unknown = await signIn({ email: 'nobody@example.test', password: 'not this' });

    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(unknown.data).toEqual(wrong.data);
    const [real, standIn] = compare.mock.calls.map(([, hash]) => hash);
    expect(bcrypt.getRounds(standIn)).toBe(bcrypt.getRounds(real));
    // bcrypt gives up at once on a hash whose salt it cannot use.
    expect(await bcrypt.hash('', standIn)).toContain(standIn.slice(0, 29));
    compare.mockRestore();
  });

  test('the database holds no token, key or password', async () => {
    const { token, login } = await company.signedInDriver();
    const stored = JSON.stringify(
      await backend.sql(`select c::text from office_keys c union all
        select o::text from operators o union all select s::text from sign_ins s`),
    );
    for (const secret of [token, login.password, company.officeKey]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe('guessing', () => {
  async function guess(email: string, times: number) {
    const servers = [backend, await backend.secondServer()];
    const tries = Array.from({ length: times }, (_, index) =>
      signIn({ email, password: `guess ${index}` }, servers[index % 2]),
    );
    return (await Promise.all(tries)).map(({ status }) => status).sort();
  }

  test('an account gets ten tries in 15 minutes, however many servers are asked', async () => {
    const login = await company.addLogin();
    expect(await guess(login.email, 14)).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);

    backend.advance(5 * MINUTE);
    const locked = await signIn(login);
    expect(locked).toMatchObject(refusal(429, /Wait 10 min/));
    expect(locked.headers['retry-after']).toBe('600');
    expect((await signIn(await company.addLogin())).status).toBe(200);

    backend.advance(10 * MINUTE);
    expect((await signIn(login)).status).toBe(200);
  });

  test('a new password from the office lifts the wait', async () => {
    const { id, login } = await company.signedInDriver();
    await guess(login.email, 11);
    await company.office.patch(`/operators/${id}`, { password: 'a new password' });
    expect((await signIn({ ...login, password: 'a new password' })).status).toBe(200);
  });

  test('guesses from elsewhere leave a phone that the driver has used free, and show to the office', async () => {
    const login = await company.addLogin();
    const onOwnPhone = { ...login, deviceId: randomUUID() };
    const driver = await signInDriver(backend, onOwnPhone);
    await driver.http.post('/v1/sign-out');
    const lockedOutUntil = async () =>
      (await company.office.get(`/operators/${driver.id}`)).lockedOutUntil;

    await guess(login.email, 10);

    expect((await signIn({ ...login, deviceId: randomUUID() })).status).toBe(429);
    expect((await signIn(onOwnPhone)).status).toBe(200);
    expect((await signIn(login)).status).toBe(429);
    expect(await lockedOutUntil()).toBe(today('18:15'));
    backend.advance(15 * MINUTE);
    expect(await lockedOutUntil()).toBeNull();
  });

  test('a phone that the office revoked has no tries of its own', async () => {
    const onLostPhone = { ...(await company.addLogin()), deviceId: randomUUID() };
    const driver = await signInDriver(backend, onLostPhone);
    const [{ id }] = await company.office.list(`/operators/${driver.id}/sign-ins`);
    await company.office.post(`/sign-ins/${id}/revoke`);
    await guess(onLostPhone.email, 10);
    expect((await signIn(onLostPhone)).status).toBe(429);
  });

  test('200 drivers behind one address all get in, each after a slip', async () => {
    const logins = await Promise.all(Array.from({ length: 200 }, () => company.addLogin()));
    const statuses = await Promise.all(
      logins.map(async (login) => {
        await signIn({ ...login, password: 'cold hands' });
        return (await signIn(login)).status;
      }),
    );
    expect(statuses).toEqual(Array(200).fill(200));
  });
});

describe('a token', () => {
  const socketsOnBothServers = async ({ token }: WireDriver) => [
    await backend.listen(token),
    await listen(await backend.secondServer(), token),
  ];

  test('lasts 30 days from its last use', async () => {
    const driver = await company.signedInDriver();
    for (let month = 0; month < 2; month += 1) {
      backend.advance(30 * DAY - MINUTE);
      expect(await readStatus(driver)).toBe(200);
    }
    backend.advance(30 * DAY + MINUTE);
    expect([await readStatus(driver), await uploadStatus(driver)]).toEqual([401, 401]);
    expect(await readError(driver)).toBe('token_expired');

    await company.office.patch(`/operators/${driver.id}`, { password: 'a new password' });
    expect(await uploadStatus(driver)).toBe(401);
  });

  test.each([
    ['deactivation', { active: false }, 'account_deactivated'],
    ['a password reset', { password: 'a new password' }, 'password_changed'],
  ])(
    'after %s, only hands in up to a day more of work, flagged, for 30 days',
    async (_, edit, code) => {
      const driver = await company.signedInDriver();
      const scan = newScan(await company.addVehicle());
      const sockets = await socketsOnBothServers(driver);

      await company.office.patch(`/operators/${driver.id}`, edit);

      await Promise.all(sockets.map(({ dropped }) => dropped()));
      await expect(backend.listen(driver.token)).rejects.toThrow(/changed|deactivated/);
      expect(await readError(driver)).toBe(code);
      expect([await readStatus(driver), (await signIn(driver.login)).status]).toEqual([401, 401]);

      backend.advance(30 * DAY - HOUR);
      expect(
        await driver.upload([
          change('session.start', scan, '2027-06-15T17:59:00Z'),
          change('session.end', { sessionId: scan.sessionId }, '2027-06-15T18:01:00Z'),
        ]),
      ).toMatchObject([{ status: 'applied' }, { error: { code: 'sign_in_again' } }]);
      expect(await company.office.list('/sessions')).toMatchObject([
        { flags: expect.arrayContaining(['after_cut_off']) },
      ]);

      backend.advance(2 * HOUR);
      expect(await uploadStatus(driver)).toBe(401);
    },
  );

  test('stays cut off when its operator is made active again', async () => {
    const driver = await company.signedInDriver();
    await company.office.patch(`/operators/${driver.id}`, { active: false });
    await company.office.patch(`/operators/${driver.id}`, { active: true });
    expect([await readStatus(driver), (await signIn(driver.login)).status]).toEqual([401, 200]);
  });

  test('of a lost phone can do nothing once revoked, and the spare carries on', async () => {
    const login = await company.addLogin();
    const lost = await signInDriver(backend, { ...login, device: 'Lost' });
    const spare = await signInDriver(backend, { ...login, device: 'Spare' });
    const sockets = await socketsOnBothServers(lost);
    const spareSocket = await backend.listen(spare.token);

    const signIns = await company.office.list(`/operators/${lost.id}/sign-ins`);
    const { id } = signIns.find(({ device }) => device === 'Lost');
    await company.office.post(`/sign-ins/${id}/revoke`);

    await Promise.all(sockets.map(({ dropped }) => dropped()));
    expect([await readStatus(lost), await uploadStatus(lost)]).toEqual([401, 401]);
    expect(await readError(lost)).toBe('token_revoked');
    expect([await readStatus(spare), spareSocket.socket.connected]).toEqual([200, true]);
  });

  test('is revoked by signing out', async () => {
    const driver = await company.signedInDriver();
    expect((await driver.http.post('/v1/sign-out')).status).toBe(200);
    expect(await uploadStatus(driver)).toBe(401);
  });
});

test('a driver changes their own password, and only that phone stays signed in', async () => {
  const driver = await company.signedInDriver();
  const other = await signInDriver(backend, driver.login);
  const change = (currentPassword: string, newPassword: string) =>
    driver.http.post('/v1/password', { currentPassword, newPassword });

  expect(await change('not this', 'my own words')).toMatchObject(refusal(403, /current password/));
  expect(await change(driver.login.password, 'short')).toMatchObject(refusal(400, /at least 8/));
  expect((await change(driver.login.password, 'my own words')).status).toBe(200);

  expect([await readStatus(driver), await readError(other), await uploadStatus(other)]).toEqual([
    200,
    'password_changed',
    200,
  ]);
  expect((await signIn(driver.login)).status).toBe(401);
  expect((await signIn({ ...driver.login, password: 'my own words' })).status).toBe(200);
});
