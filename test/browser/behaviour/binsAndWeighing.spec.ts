import { expect, test } from '../steps/test';

test('bins are read by a remembered reader, by a keyboard-mode one or by hand', async ({
  app,
  company,
  dispatcher,
}) => {
  const chips = [
    '00A1B2C3D4E5F601',
    '00A1B2C3D4E5F602',
    '00A1B2C3D4E5F603',
    '00A1B2C3D4E5F604',
  ] as const;
  const task = await company.addTask(company.vehicle, {
    type: 'bin_collection',
    expectedBinChips: [...chips],
  });
  const typed = app.field('Or type the chip code');
  await app.startShift();
  await app.openTask(task);
  await app.card('Scan bin').click();

  await app.tap('Use Bin reader 923E');
  await app.readChip(chips[0]);
  await app.readChip(chips[0]);
  await expect(app.notice('Bin scanned')).toContainText(chips[0]);

  await app.reload();
  await app.openTask(task);
  await app.card('Scan bin 1 of 4').click();
  await expect(app.text(/^Connected\./)).toBeVisible();
  await app.set({ readerInRange: false });
  await expect(app.text(/^Disconnected\./)).toBeVisible();

  await typed.pressSequentially(`${chips[1]}\n${chips[2]}\n`);
  await expect(app.notice('Bin scanned')).toContainText(chips[2]);
  await expect(typed).toBeEmpty();
  await expect(typed).toBeFocused();

  await typed.fill(' 00:a1-b2 c3:d4-e5 f6:04');
  await app.tap('Done');
  await expect(app.card('Scan bin')).toContainText('4 of 4');
  await dispatcher
    .sees('/bin-scans')
    .toMatchObject(chips.map((chipCode) => ({ chipCode, matched: true })));
});

test('the nearest bridge comes first, and a tare above the gross asks for a re-weigh', async ({
  app,
  company,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle, { type: 'bin_collection' });
  const stourton = company.weighbridges[1]!;
  await app.parkAt(stourton);
  await app.startShift();
  await app.arriveAt(task);
  await app.photograph();
  await app.tap('Complete');
  await app.choice('Done 1').click();
  await app.openTask(task);
  await app.card(/^Weigh/).click();

  await expect(app.choice('away')).toHaveText([/Stourton/, /Cross Green/, /Kirkstall/]);
  await expect(app.choice(stourton.siteName)).toBeChecked();
  await app.tap('Request gross weigh');
  await dispatcher.answerWeigh(1840, 'WB-1');
  await app.choice('Tare').click();
  await app.tap('Request tare weigh');
  await dispatcher.answerWeigh(11_200, 'WB-2');
  await expect(app.notice('The tare is above the gross')).toBeVisible();
  await expect(app.figure('net kg')).toHaveText('–');

  await app.choice('Gross').click();
  await expect(app.button('Request gross again')).toBeVisible();
  await app.tap('Enter weight by hand');
  for (const [typed, complaint] of [
    ['60001', /60,000/],
    ['18.4', /whole number/],
    ['18.400', /Take a photo of the printed ticket/],
  ] as const) {
    await app.field('Gross weight in kg').fill(typed);
    await app.tap('Save weight');
    await expect(app.notice(complaint)).toBeVisible();
  }
  await app.addPhoto();
  await app.tap('Save weight');

  await expect(app.notice('Gross 18,400 kg')).toContainText('Entered by hand');
  await expect(app.figure('net kg')).toHaveText('7,200');
  await expect(app.notice('The tare is above the gross')).toBeHidden();
  await dispatcher.seesOne(`/tasks/${task.id}/weights`).toMatchObject({ netKg: 7200 });
  await dispatcher
    .sees('/weigh-requests')
    .toMatchObject(
      ['weighed', 'weighed', 'manual'].map((status) => ({ status, weighbridgeId: stourton.id })),
    );
});
