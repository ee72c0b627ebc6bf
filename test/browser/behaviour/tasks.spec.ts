import { DEPOT } from '../../../dev/demo/company';
import { expect, test } from '../steps/test';

test('the office’s edits, reassignments and cancellations reach the screen as they are made', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { vehicle, otherVehicle } = company;
  const add = (customerName: string, sortOrder: number) =>
    company.addTask(vehicle, { customerName, sortOrder });
  const [moved, edited, cancelled] = await Promise.all([
    add('Moor Farm', 2),
    add('Elm Dental', 1),
    add('Canal Works', 3),
  ]);
  await app.startShift();
  await expect(app.card('Assigned')).toHaveText([/Elm Dental/, /Moor Farm/, /Canal Works/]);

  await test.step('reassigned', async () => {
    await office.patch(`/tasks/${moved.id}`, { assignedVehicleId: otherVehicle.id });
    await expect(app.notice('The office took Moor Farm off this vehicle.')).toBeVisible();
    await expect(app.card('Moor Farm')).toBeHidden();
  });

  await test.step('cancelled while it is open', async () => {
    await app.openTask(cancelled);
    await office.post(`/tasks/${cancelled.id}/cancel`);
    await expect(app.notice('The office cancelled Canal Works.')).toBeVisible();
    await app.tap('Back to tasks');
    await expect(app.card('Assigned')).toHaveText([/Elm Dental/]);
  });

  await test.step('edited while it is open', async () => {
    await app.openTask(edited);
    await office.patch(`/tasks/${edited.id}`, { instructions: 'Use the <b>back</b> gate' });
    await expect(app.text('Use the <b>back</b> gate')).toBeVisible();
  });

  await test.step('edited while the driver, with no signal, fails it', async () => {
    const address = '2 Back Lane, Leeds';
    await app.set({ offline: true });
    await app.tap('Fail');
    await app.tap('Fail task');
    await expect(app.notice('reason')).toBeVisible();
    await app.choice('No access').click();
    await app.field('Details, or another reason').fill('van across the gate');
    await app.tap('Fail task');
    await office.patch(`/tasks/${edited.id}`, { address });
    await app.choice('Done 1').click();

    await app.set({ offline: false });
    await expect(app.card(address)).toContainText('Failed');
    await dispatcher
      .seesOne(`/tasks/${edited.id}`)
      .toMatchObject({ address, status: 'failed', failReason: 'No access: van across the gate' });
  });
});

test('New Task suggests the company’s addresses online and the phone’s own offline, or pins the spot', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { vehicle, otherVehicle } = company;
  const cafe = {
    customerName: 'Café Müller',
    address: '3 Rue Saint-Étienne, Leeds',
    lat: 53.8,
    lng: -1.55,
  };
  const elsewhere = await company.addTask(otherVehicle, cafe);
  await office.patch(`/tasks/${elsewhere.id}`, { assignedVehicleId: null });
  const known = await company.addTask(vehicle);
  await app.startShift();

  await app.tap('New task');
  await app.tap('Save task');
  await expect(app.notice('customer')).toBeVisible();
  await app.field('Address').fill('kirkstall');
  await app.card(known.address).click();
  await app.field('Address').fill('ETIENNE');
  await app.card(cafe.address).click();
  await expect(app.field('Customer')).toHaveValue(cafe.customerName);
  await app.choice('Skip exchange').click();
  await app.field(/^Container size/).fill('12 yd');
  await app.field(/^Order reference/).fill('PO-0071');
  await app.field(/^Notes/).fill('Asked for at the gate');
  await app.button('Save task').dblclick();
  await expect(app.choice('Open 2')).toBeVisible();
  await expect(app.card(cafe.customerName)).toContainText('Skip exchange · 12 yd');
  await app.synced();

  await app.set({ offline: true });
  await app.tap('New task');
  await app.field('Address').fill('kirkstall');
  await app.card(known.address).click();
  await expect(app.field('Address')).toHaveValue(known.address);

  await app.tap('Back');
  await expect(app.sheet('Leave without saving?')).toBeVisible();
  await app.tap('Keep editing');
  await expect(app.field('Address')).toHaveValue(known.address);
  await app.tap('Back');
  await app.tap('Discard');

  await app.tap('New task');
  await expect(app.field('Address')).toBeEmpty();
  await app.field('Customer').fill('Roadside works');
  await app.tap('Use current position');
  await expect(app.text(/^Pinned where you are/)).toBeVisible();
  await app.tap('Save task');
  await expect(app.card('Roadside works')).toContainText('53.78250, -1.51600');

  await app.set({ offline: false });
  await dispatcher.sees('/tasks', { vehicleId: vehicle.id }).toMatchObject([
    { source: 'office' },
    {
      ...cafe,
      source: 'driver',
      type: 'skip_exchange',
      containerSize: '12 yd',
      orderRef: 'PO-0071',
      instructions: 'Asked for at the gate',
    },
    { ...DEPOT, source: 'driver', customerName: 'Roadside works' },
  ]);
});

test('a refused camera and full storage are shown, and “No one on site” stands in for a signature', async ({
  app,
  company,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle, { type: 'skip_exchange' });
  const notSaved = app.notice('Not saved: the phone’s storage is full');
  await app.startShift();
  await app.openTask(task);
  await app.synced();

  await app.set({ storageFull: true });
  await app.tap('Start');
  await expect(notSaved).toBeVisible();
  await expect(app.text('Assigned')).toBeVisible();
  await app.set({ storageFull: false });
  await app.tap('Start');
  await app.tap('Arrive');
  await app.tap('Complete');
  await expect(app.notice(/take at least one photo and get a signature/)).toBeVisible();
  await app.toggle('No one on site').click();
  await expect(app.notice('To complete this task, take at least one photo.')).toBeVisible();

  await app.card(/^Signature/).click();
  await app.tap('Save signature');
  await expect(app.notice('name')).toBeVisible();
  await app.field('Signer’s name').fill('Dana');
  await app.drawSignature();
  await app.tap('Clear');
  await app.tap('Save signature');
  await expect(app.notice('Ask the customer to sign in the box.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Discard');

  await app.set({ camera: 'permission_refused', storageFull: true });
  await app.card(/^Photo/).click();
  await expect(app.heading('The camera is not allowed')).toBeVisible();
  await app.tap('Open settings');
  await app.answerSystem('Allow the camera');
  await app.tap('Take photo');
  await expect(notSaved).toBeVisible();
  await app.set({ storageFull: false });
  await app.tap('Take photo');

  await expect(app.card(/^Photo/)).toContainText('1 of 10');
  await app.tap('Complete');
  await dispatcher
    .sees('/tasks')
    .toMatchObject([{ status: 'completed', noOneOnSite: true, flags: [] }]);
  await dispatcher.sees('/photos').toMatchObject([{ uploadState: 'uploaded' }]);
  await dispatcher.sees('/signatures').toEqual([]);
});
