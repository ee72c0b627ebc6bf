import { expect, test } from '../steps/test';

const REFUSED_REQUEST = /status of (401|429|503)/;

test('Sign-in tells each trouble apart, and works from the keyboard alone', async ({
  app,
  backend,
  company,
  consoleWatch,
  request,
}) => {
  consoleWatch.allow(REFUSED_REQUEST);
  const { driver, otherDriver } = company;
  const [email, password] = [app.field('Company e-mail'), app.field('Password')];

  await test.step('empty and malformed fields', async () => {
    await app.tap('Sign in');
    await expect(app.notice('company e-mail')).toBeVisible();
    await app.signIn({ email: 'alex', password: '' });
    await expect(app.notice('Enter an e-mail like name@company.com.')).toBeVisible();
    await app.signIn({ ...driver, password: '' });
    await expect(app.notice('your password')).toBeVisible();
    await expect(password).toBeFocused();
  });

  await test.step('a wrong password, which can be shown', async () => {
    await app.signIn({ ...driver, password: 'not-the-one' });
    await expect(app.notice('The e-mail or password is wrong.')).toBeVisible();
    await expect(password).toHaveJSProperty('type', 'password');
    await app.tap('Show password');
    await expect(password).toHaveJSProperty('type', 'text');
    await expect(password).toHaveValue('not-the-one');
    await app.tap('Hide password');
  });

  await test.step('offline', async () => {
    await app.set({ offline: true });
    await app.signIn();
    await expect(app.notice('You are offline')).toBeVisible();
    await app.set({ offline: false });
  });

  await test.step('an unknown e-mail reads as a wrong password does', async () => {
    await app.signIn({ email: `x${driver.email}`, password: driver.password });
    await expect(app.notice('The e-mail or password is wrong.')).toBeVisible();
  });

  await test.step('server trouble', async () => {
    await app.page.route('**/v1/sign-in', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await app.signIn();
    await expect(app.notice('The server is having trouble')).toBeVisible();
  });

  await test.step('too many tries', async () => {
    const data = { email: otherDriver.email, password: 'forgotten' };
    const mistype = () => request.post(`${backend.url}/v1/sign-in`, { data });
    await Promise.all(Array.from({ length: 10 }, mistype));
    await app.signIn(otherDriver);
    await expect(app.notice(/Too many tries\. Wait \d+ min/)).toBeVisible();
  });

  await test.step('as a password manager or a hurried thumb fills it in', async () => {
    await expect(email).toHaveAttribute('autocomplete', 'username');
    await expect(password).toHaveAttribute('autocomplete', 'current-password');
    await password.clear();
    await email.fill(` ${driver.email.toUpperCase()} `);
    await email.press('Enter');
    await expect(password).toBeFocused();
    await app.page.keyboard.type(`${driver.password}\n`);
    await expect(app.text(`Signed in as ${driver.name}`)).toBeVisible();
  });

  await test.step('the driver chooses a password of their own', async () => {
    const data = { email: driver.email, password: 'a password of my own' };
    await app.card('Your hours and account').click();
    await app.tap('Change password');
    await app.field('Current password').fill(driver.password);
    await app.field('New password').fill('short');
    await app.tap('Save password');
    await expect(app.notice(/8 characters/)).toBeVisible();
    await app.field('New password').fill(data.password);
    await app.tap('Save password');
    await expect(app.notice('Your password is changed.')).toBeVisible();
    expect((await request.post(`${backend.url}/v1/sign-in`, { data })).status()).toBe(200);
  });
});

test('after a password reset the driver works on, is asked for the new one, and loses nothing', async ({
  app,
  company,
  office,
  dispatcher,
  consoleWatch,
}) => {
  consoleWatch.allow(REFUSED_REQUEST);
  const { driver, otherDriver, vehicle } = company;
  const renewed = { ...driver, password: `${driver.password}-new` };
  const task = await company.addTask(vehicle);
  await app.startShift();
  await app.synced();

  await office.patch(`/operators/${driver.id}`, { password: renewed.password });
  await expect(app.notice('Enter your password to sync')).toBeVisible();
  await app.arriveAt(task);
  await expect(app.button('Complete')).toBeVisible();
  await app.reload();
  await expect(app.card(task.customerName)).toContainText('On site');
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'on_site', flags: ['after_cut_off'] }]);
  await expect(app.text('Tracking on')).toBeVisible();

  await app.tap('Fix: Enter your password to sync');
  await expect(app.field('Company e-mail')).toHaveValue(driver.email);
  await app.signIn(driver);
  await expect(app.notice('The e-mail or password is wrong.')).toBeVisible();
  await app.signIn(otherDriver);
  await expect(app.notice('That is another driver’s e-mail')).toBeVisible();
  await app.signIn(renewed);

  await app.synced();
  await expect(app.notice('Enter your password to sync')).toBeHidden();
  await company.addTask(vehicle, { customerName: 'Added afterwards' });
  await expect(app.card('Added afterwards')).toBeVisible();
});
