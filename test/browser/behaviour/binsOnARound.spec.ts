import { DAY, toInstant } from '../../../domain/time';
import { CHIPS } from '../look/awkwardData';
import { inspector, SIZES } from '../look/inspect';
import { DAY_OF_TESTS, expect, test } from '../steps/test';

test.use({ viewport: SIZES[0] });

test('a round has directions, numbers and search, and a bin stop takes three taps', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { inspect } = inspector(app);
  const yesterday = toInstant(Date.parse(DAY_OF_TESTS) - DAY).slice(0, 10);
  const stop = (customerName: string, fields: object) =>
    company.addTask(company.vehicle, { type: 'bin_collection', customerName, ...fields });
  const hotel = await stop('Lock Hotel', {
    scheduledDate: yesterday,
    instructions: 'Ring 0113 496 0000 first',
    expectedBinChips: ['00A1'],
  });
  const bakery = await stop('Kiln Bakery', { expectedBinChips: CHIPS });
  await app.startShift();

  await app.openTask(hotel);
  for (const [button, handedOver] of [
    ['Directions', hotel.address],
    ['Call 0113 496 0000', '01134960000'],
  ]) {
    await app.tap(button);
    await expect(app.systemPrompt).toContainText(handedOver);
    await app.answerSystem('Back to Binnacle');
  }
  await app.card('Scan bin').click();
  await app.tap('Use Bin reader 923E');
  await app.field('Or type the chip code').fill('FF99');
  await app.tap('Done');
  await expect(app.notice('This bin is not expected here')).toBeVisible();
  await app.tap('Remove scan FF99');
  await expect(app.notice('This bin is not expected here')).toBeHidden();
  for (const button of ['Done', 'Back']) await app.tap(button);

  await office.patch(`/tasks/${hotel.id}`, { address: '5 Dock Street' });
  await expect(app.card('1. Lock Hotel')).toContainText(/Changed.*From .*9 Feb/);
  await inspect('round', '2. Kiln Bakery');

  await app.readChip(CHIPS[0]);
  await expect(app.heading(bakery.customerName)).toBeVisible();
  await app.readChip(CHIPS[1]);
  await expect(app.card('Scan bin')).toContainText('2 of 2');
  await app.photograph();
  await app.tap('Complete');
  await dispatcher
    .seesOne(`/tasks/${bakery.id}`)
    .toMatchObject({ steps: [{ type: 'arrive' }, { type: 'complete' }] });

  await app.tap('Search');
  await app.field('Search tasks').fill('KILN');
  await expect(app.card('Bin collection')).toHaveText([/2\. Kiln Bakery.*Completed/]);
  await inspect('search', '2. Kiln Bakery');
  await app.field('Search tasks').clear();
  await app.page.keyboard.type('00a1\n');
  await expect(app.notice('The office has changed this task')).toBeVisible();
  await expect(app.text('On site')).toBeVisible();
  await app.tap('Back');
  await expect(app.field('Search tasks')).toBeFocused();
  await expect(app.card('Lock Hotel')).not.toContainText('Changed');
});

test('a task with a status and a type from a newer server is still shown', async ({
  app,
  company,
}) => {
  const task = await company.addTask(company.vehicle, { lat: 53.79, lng: -1.52 });
  await company.addTask(company.vehicle, { customerName: 'Moor Farm' });
  await app.page.route('**/v1/sync*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"assigned"', '"on_hold"')
      .replaceAll('skip_delivery', 'wait_and_load');
    await route.fulfill({ response, body });
  });
  await app.startShift();
  await expect(app.card(task.customerName)).toContainText(/Wait and load.*On hold/);
  await app.openTask(task);
  await expect(app.notice('Update the app to work on this task.')).toBeVisible();
  await app.tap('Back');
  await app.openTab('Map');
  await expect(app.text('1 task has no pin')).toBeVisible();
  await expect(app.choice('Show everything')).toBeVisible();
  await app.page.unrouteAll({ behavior: 'wait' });
});

test('with no signal and no list for today, the tasks are promised and then load', async ({
  app,
  company,
}) => {
  await app.signIn();
  await app.readyToScan();
  await app.set({ offline: true });
  await app.advanceClock(3 * DAY);
  const task = await company.addTask(company.vehicle);
  await app.tapTag(company.vehicle);
  await expect(app.heading('This vehicle’s tasks will load with signal')).toBeVisible();
  await app.set({ offline: false });
  await expect(app.card(task.customerName)).not.toContainText('New');
});
