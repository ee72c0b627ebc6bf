import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { dayBegun, listOf, type TestPhone } from './depot';

async function backedUpBeforeWork() {
  const day = await dayBegun();
  const { phone, task, server, pass } = day;
  const restore = server.backUp();
  await phone.doTask(task.id);
  for (let count = 0; count < 6; count += 1) await phone.raiseTicket('x'.repeat(4000));
  await phone.drive(20 * MINUTE);
  await phone.sync.runNow();
  await pass();
  const held = () => {
    const { applied, fixes, photoFiles } = server.tables;
    const records = listOf(applied).filter(({ type }) => type !== 'tracking.report');
    return { order: records.map(({ id }) => id), fixes: fixes.size, files: photoFiles.size };
  };
  return { ...day, restore, held, before: held() };
}

test('a phone that was off for a week still has the work of before a restore', async () => {
  const { phone, restore, restart, held, before } = await backedUpBeforeWork();
  restore();
  await restart(phone, 7 * DAY);
  // The one more is the last reading before it went off.
  expect(held()).toEqual({ ...before, fixes: before.fixes + 1 });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the app dying after %i writes of it changes nothing',
  async (writes) => {
    const { phone, restore, restart, held, before } = await backedUpBeforeWork();
    const { set } = phone.device.storage;
    let writesLeft = writes;
    const dying = jest.spyOn(phone.device.storage, 'set').mockImplementation(async (key, value) => {
      if (writesLeft >= 0) await set(key, value);
      if (writesLeft-- <= 0) await new Promise(() => {});
    });
    restore();
    await phone.comeToFront();
    dying.mockRestore();
    await restart(phone);
    expect(held()).toEqual(before);
  },
);

function nearlyFill({ device: { storage } }: TestPhone) {
  const { set } = storage;
  return jest
    .spyOn(storage, 'set')
    .mockImplementation((key, value) =>
      value.length > 4000 ? Promise.reject(new Error('Full')) : set(key, value),
    );
}

test('a phone too full to requeue its copies keeps them until it has room', async () => {
  const { phone, restore, pass, held, before } = await backedUpBeforeWork();
  const full = nearlyFill(phone);
  restore();
  await phone.sync.runNow();
  expect([phone.status().trouble, phone.records().tickets.size]).toEqual(['phone_storage', 6]);
  full.mockRestore();
  await pass(MINUTE);
  expect(held()).toEqual(before);
});

test('a driver who has signed out is asked for, and their work goes when they sign in', async () => {
  const { phone, driver, restore, pass, held } = await backedUpBeforeWork();
  await phone.shift.signOut();
  await pass(HOUR);
  const before = held();
  expect([phone.account().waitingWork, phone.hardware.secrets.size]).toEqual([[], 0]);

  restore();
  await pass(HOUR);
  expect(phone.account().waitingWork).toMatchObject([{ operatorId: driver.id, needsSignIn: true }]);
  await pass(3 * DAY);
  await phone.signIn(driver.email, driver.password);
  await pass();
  expect([held(), phone.account().waitingWork]).toEqual([before, []]);
});

test('a signed-out driver is still asked for if the phone was too full at first', async () => {
  const { phone, driver, restore, pass } = await backedUpBeforeWork();
  await phone.shift.signOut();
  await pass(HOUR);
  const full = nearlyFill(phone);
  restore();
  await pass(HOUR);
  full.mockRestore();
  await pass(2 * MINUTE);
  expect(phone.account().waitingWork).toMatchObject([{ operatorId: driver.id, needsSignIn: true }]);
});

test('what is sent before a reset clock has been checked is still kept for 48 h', async () => {
  const { phone, server, restart, pass } = await dayBegun();
  await phone.set({ online: false });
  await phone.drive(5 * MINUTE);
  await phone.close();
  await pass(3 * DAY);
  const restore = server.backUp();
  phone.hardware.set({ online: true, clockErrorMs: -400 * DAY });
  server.trouble.delay = (name) => (name === 'sendFixes' ? 0 : 5 * SECOND);
  const charged = await restart(phone);
  await pass(HOUR);
  const sent = server.tables.fixes.size;
  expect(sent).toBeGreaterThan(15);

  restore();
  await charged.comeToFront();
  await pass(5 * MINUTE);
  expect(server.tables.fixes.size).toBe(sent);
});

test('with no restore nothing is sent twice, and the copies go after 48 h', async () => {
  const { phone, server, restart } = await backedUpBeforeWork();
  await phone.shift.endShift({ typed: '100' });
  await phone.sync.runNow();
  const copies = () => [...phone.hardware.stored.keys()].filter((key) => key.includes('/sent'));
  server.requests.length = 0;
  const later = await restart(phone, 47 * HOUR);
  expect([copies().length > 0, phone.hardware.photos.size]).toEqual([true, 1]);
  await restart(later, 2 * HOUR);
  expect([copies(), phone.hardware.photos.size]).toEqual([[], 0]);
  expect(server.requests.filter((name) => name.startsWith('send'))).toEqual([]);
});
