import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { dayBegun, listOf, standInDepot } from './depot';

describe('signing in', () => {
  const tooMany = { code: 'too_many_tries', message: 'Too many tries. Wait 15 min.' };
  const deactivated = { code: 'account_deactivated', message: 'This account is deactivated.' };

  test.each([
    [new ApiFailure('unauthorised'), 'The e-mail or password is wrong.'],
    [new ApiFailure('unreachable'), 'The server is not answering.'],
    [new ApiFailure('server_trouble'), 'The server is having trouble. Try again in a moment.'],
    [new ApiFailure('unauthorised', deactivated), deactivated.message],
    [new ApiFailure('throttled', tooMany), tooMany.message],
  ])('each failure has its own message: %#', async (failure, message) => {
    const { startPhone, server, driver } = await standInDepot();
    const phone = await startPhone();
    server.trouble.fail = () => failure;
    await expect(phone.signIn(driver.email, driver.password)).rejects.toThrow(message);
    expect(phone.stores.account.getState().operator).toBeNull();
  });

  test.each([
    ['', 'secret', 'email'],
    ['no at sign', 'secret', 'email'],
    ['a@example.test', ' ', 'password'],
  ])('%j and %j are refused beside the %s, with no request', async (email, password, field) => {
    const { startPhone, server } = await standInDepot();
    await expect((await startPhone()).signIn(email, password)).rejects.toMatchObject({ field });
    expect(server.requests).toEqual([]);
  });

  test('one that cannot be stored to the end says so, and leaves no token behind', async () => {
    const { startPhone, server, driver, pass } = await standInDepot();
    const phone = await startPhone();
    const { set } = phone.device.secrets;
    phone.device.secrets.set = (key, token) =>
      set(key, token).then(() => phone.hardware.set({ storageFull: true }));
    await expect(phone.signIn(driver.email, driver.password)).rejects.toThrow('Not saved');
    await pass();
    expect([phone.hardware.secrets.size, server.tables.signIns.size]).toEqual([0, 0]);
  });

  test('lasts through a restart offline, with the token only in the secure store', async () => {
    const { startPhone, restart, driver } = await standInDepot();
    const phone = await startPhone();
    await phone.signIn(` ${driver.email.toUpperCase()} `, driver.password);
    await phone.set({ online: false });
    expect((await restart(phone)).stores.account.getState().operator?.id).toBe(driver.id);
    const [token] = phone.hardware.secrets.values();
    const stored = JSON.stringify([...phone.hardware.stored]);
    for (const secret of [token, driver.password]) expect(stored).not.toContain(secret);
  });
});

describe('the token', () => {
  test('a secure store that throws is not a sign-out, and the upload is retried', async () => {
    const { phone, restart, pass, atOffice } = await dayBegun();
    const read = jest.spyOn(phone.device.secrets, 'get').mockRejectedValue(new Error('Locked'));
    const locked = await restart(phone);
    await locked.raiseTicket();
    await pass(MINUTE);
    expect(locked.workday().session).not.toBeNull();
    expect(locked.status().trouble).toBe('phone_storage');
    read.mockRestore();
    await pass(2 * MINUTE);
    expect([atOffice().tickets.size, locked.status().trouble]).toEqual([1, null]);
  });

  test('a 401 pauses the queue while recording goes on, until the password is given', async () => {
    const { phone, driver, server, pass, atOffice } = await dayBegun();
    server.expireSignIns(driver.id);
    await phone.raiseTicket();
    await phone.drive(MINUTE);
    server.requests.length = 0;
    await phone.raiseTicket();
    await phone.drive(10 * MINUTE);
    const { trouble, unsynced, telemetryWaiting } = phone.status();
    expect([trouble, server.requests]).toEqual(['needs_password', []]);
    expect(unsynced).toMatchObject([{ refusal: null }, { refusal: null }]);

    await phone.signIn(driver.email, driver.password);
    await pass();
    expect([atOffice().tickets.size, server.tables.fixes.size]).toEqual([2, telemetryWaiting]);
    expect(phone.status().trouble).toBeNull();
  });

  test('live events come back with the new token', async () => {
    const { phone, office, server, driver, vehicle, pass } = await dayBegun();
    server.expireSignIns(driver.id);
    await pass(SECOND);
    await phone.signIn(driver.email, driver.password);
    await pass(10 * SECOND);
    await office.addTask(vehicle);
    await pass();
    expect(phone.records().tasks.size).toBe(2);
  });

  test('another driver’s password does not take over the queue, or leave a token', async () => {
    const { phone, office, server, pass } = await dayBegun();
    const other = await office.addDriver('Driver Two');
    await expect(phone.signIn(other.email, other.password)).rejects.toThrow('Sign out first');
    await pass();
    expect(server.tables.signIns.size).toBe(1);
  });

  test('work done over a day after a password reset waits for the new password', async () => {
    const { phone, office, driver, restart, pass, atOffice } = await dayBegun();
    await phone.set({ online: false });
    await office.changeAccount(driver.id, { password: 'a new password' });
    await phone.raiseTicket('In time');
    const later = await restart(phone, 25 * HOUR);
    await later.raiseTicket('Late');

    await later.set({ online: true });
    expect(listOf(atOffice().tickets)).toMatchObject([{ notes: 'In time' }]);
    expect(later.status()).toMatchObject({
      trouble: 'needs_password',
      tokenProblem: 'password_changed',
      unsynced: [{ refusal: null }],
    });
    await later.signIn(driver.email, 'a new password');
    await pass();
    expect(later.status()).toMatchObject({ trouble: null, telemetryWaiting: 0, unsynced: [] });
  });

  test('the revoking of a token that a new sign-in replaced locks nobody out', async () => {
    const { server, driver, clock, signedIn, pass } = await standInDepot();
    const { pull } = server.api;
    server.api.pull = (...args) => clock.sleep(SECOND).then(() => pull(...args));
    const phone = await signedIn();
    await phone.signIn(driver.email, driver.password);
    await pass(5 * SECOND);
    expect([phone.account().operator?.id, phone.status().trouble]).toEqual([driver.id, null]);
  });

  test('a deactivated driver’s hours still arrive from a phone they signed out of', async () => {
    const { phone, office, driver, pass, atOffice } = await dayBegun();
    await phone.set({ online: false });
    await phone.shift.endShift({ typed: '100' });
    await phone.shift.signOut();
    await pass(10 * MINUTE);
    await office.changeAccount(driver.id, { active: false });
    await phone.set({ online: true });
    expect(listOf(atOffice().shifts)).toMatchObject([{ clockOut: expect.any(String) }]);
    expect(phone.hardware.secrets.size).toBe(0);
  });
});

describe('a lock-out', () => {
  async function lockedOut(reason: string) {
    const day = await dayBegun();
    const { phone, office, driver, task, restart } = day;
    await phone.set({ online: false });
    await phone.doTask(task.id);
    if (reason === 'token_revoked') await office.revokeSignIns(driver.id);
    else await office.changeAccount(driver.id, { active: false });
    await phone.set({ online: true });

    const expectLockedOut = ({ account, records, hardware }: typeof phone) => {
      expect(account()).toMatchObject({ operator: null, lockOut: { name: driver.name, reason } });
      expect([records().tasks.size, hardware.streaming]).toEqual([0, false]);
      expect([...hardware.stored].join()).not.toContain(task.address);
    };
    expectLockedOut(phone);
    const reopened = await restart(phone);
    expectLockedOut(reopened);
    return { ...day, phone: reopened, status: () => day.atOffice().tasks.get(task.id)!.status };
  }

  test('by deactivation still hands in the work', async () => {
    const { phone, status, server } = await lockedOut('account_deactivated');
    expect([status(), server.tables.photoFiles.size]).toEqual(['completed', 1]);
    expect([phone.account().waitingWork, phone.hardware.secrets.size]).toEqual([[], 0]);
  });

  test('by revoking keeps the work until its driver signs in', async () => {
    const { phone, status, driver, pass } = await lockedOut('token_revoked');
    expect(phone.account().waitingWork).toMatchObject([{ records: 3, needsSignIn: true }]);
    await phone.signIn(driver.email, driver.password);
    await pass();
    expect([status(), phone.account().lockOut]).toEqual(['completed', null]);
  });

  test('is learnt even by a phone that was already waiting for its password', async () => {
    const { phone, office, driver, pass } = await dayBegun();
    await office.changeAccount(driver.id, { password: 'a new password' });
    await pass(MINUTE);
    await office.changeAccount(driver.id, { active: false });
    await pass(15 * MINUTE);
    expect(phone.account().lockOut?.reason).toBe('account_deactivated');
  });
});

describe('a shared phone', () => {
  test('keeps sending under the first driver’s token, unseen, and then forgets them', async () => {
    const { phone, office, driver, server, restart, pass, atOffice } = await dayBegun();
    const next = await office.addDriver('Driver Two');
    server.trouble.fail = (name) => name.startsWith('send') && new ApiFailure('server_trouble');
    await phone.drive(MINUTE);
    await phone.raiseTicket('Private', [await phone.takePhoto()]);
    await phone.shift.signOut();
    await phone.signIn(next.email, next.password);
    await pass();
    expect([phone.records().tickets.size, phone.workday().shift, phone.tracking().trail]).toEqual([
      0,
      null,
      [],
    ]);
    expect(phone.status()).toMatchObject({ unsynced: [], telemetryWaiting: 0, trouble: null });
    expect([server.tables.signIns.size, phone.hardware.streaming]).toEqual([2, false]);

    const reopened = await restart(phone);
    expect(reopened.account().waitingWork).toMatchObject([
      { driver: { name: driver.name }, records: 3, needsSignIn: false },
    ]);
    server.trouble = {};
    await pass(2 * MINUTE);
    expect(listOf(atOffice().tickets)).toMatchObject([{ operatorId: driver.id }]);
    expect([server.tables.photoFiles.size, reopened.account().waitingWork]).toEqual([1, []]);
    expect(listOf(server.tables.signIns)).toMatchObject([{ driver: { id: next.id } }]);

    await restart(reopened, 49 * HOUR);
    const { stored, secrets, photos } = phone.hardware;
    expect([...stored.keys(), ...secrets.keys(), stored.get('accounts')].join()).not.toContain(
      driver.id,
    );
    expect(photos.size).toBe(0);
  });

  test('signing in again while the queue drains loses nothing and keeps the new token', async () => {
    const { phone, driver, server, pass, atOffice } = await dayBegun();
    server.trouble.delay = (name) => (name === 'signIn' ? 0 : 4 * SECOND);
    for (let pause = 0; pause <= 20; pause += 1) {
      await phone.raiseTicket('One more', [await phone.takePhoto()]);
      await phone.shift.signOut();
      await pass(pause * SECOND);
      await phone.signIn(driver.email, driver.password);
    }
    await pass(MINUTE);
    expect([atOffice().tickets.size, server.tables.photoFiles.size]).toEqual([21, 21]);
    expect(phone.status()).toMatchObject({ unsynced: [], trouble: null });
    expect([phone.records().tickets.size, server.tables.signIns.size]).toEqual([21, 1]);
  });

  test('a driver who returns before the next pull is not put back in the shift they ended', async () => {
    const { phone, driver, server, pass } = await dayBegun();
    server.trouble.fail = (name) =>
      ['pull', 'sendPhotoFile'].includes(name) && new ApiFailure('unreachable');
    await phone.raiseTicket('Slow photo', [await phone.takePhoto()]);
    await phone.shift.endShift({ typed: '100' });
    await phone.shift.signOut();
    await pass(MINUTE);
    await phone.signIn(driver.email, driver.password);
    await pass();
    expect([phone.workday().shift, phone.hardware.streaming]).toEqual([null, false]);
  });
});
