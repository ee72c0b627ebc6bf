import AxeBuilder from '@axe-core/playwright';
import type { Locator } from '@playwright/test';

import type { Photo } from '../../domain/records';
import { expect, test } from './support/test';

const LAPTOP = { width: 1280, height: 720 };
const SMALL_PHONE = { width: 320, height: 568 };
const AT_THE_DEPOT = '53.78250, -1.51600';

const press = (within: Locator, name: string | RegExp) =>
  within.getByRole('button', { name }).first().click();

test.beforeEach(({ company }) => company.addDemoRounds());

for (const viewport of [LAPTOP, SMALL_PHONE]) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport });

    test('a newcomer signs in, taps a tag and drives, and the office sees it', async ({
      phone: { screen },
      desk,
      company: { driver, vehicle },
    }) => {
      await desk.open();
      await press(desk.root, driver.name);
      await press(screen, 'Sign in');
      await expect(screen.getByText('Hold your phone to the cab tag')).toBeVisible();

      await desk.open();
      await press(desk.root, vehicle.registration);
      await expect(screen.getByText('Aire Bank Joinery')).toBeVisible();

      await desk.open();
      const row = desk
        .panel('The office sees')
        .getByRole('listitem')
        .filter({ hasText: vehicle.registration });
      for (const text of [driver.name, AT_THE_DEPOT, 'Live']) await expect(row).toContainText(text);

      await press(desk.root, 'Drive off');
      await press(desk.root, 'Jump 3 minutes');
      await expect(row).toContainText(/53\.7\d+, -1\.5[23]\d+/);

      await desk.close();
      await screen.getByRole('tab', { name: 'Map' }).click();
      await expect(screen.getByTestId('map-trail')).toHaveAttribute('d', /(L[^L]+){8}/);
      await expect(screen.getByRole('img', { name: 'Your vehicle' })).toBeInViewport();
    });

    test('the phone is whole, and the desk is accessible and never scrolls sideways', async ({
      phone: { page, screen },
      desk,
    }) => {
      await expect(screen).toBeInViewport({ ratio: 1 });
      for (const group of ['The phone', 'Yard and bins', 'As the office'] as const) {
        await desk.open(group);
        await expect(desk.root.getByText('Off road').first()).toBeVisible();
        expect(await desk.root.evaluate((root) => root.scrollWidth - root.clientWidth)).toBe(0);
        expect((await new AxeBuilder({ page }).include('#desk').analyze()).violations).toEqual([]);
      }
    });
  });
}

test('in a narrow window the app has all the room below the drawer’s handle', async ({ phone }) => {
  const handle = (await phone.page.getByRole('button', { name: 'Desk' }).boundingBox())!;
  const top = handle.y + handle.height;
  expect(await phone.screen.boundingBox()).toEqual({ x: 0, y: top, width: 390, height: 844 - top });
});

test.describe('the desk', () => {
  test.use({ viewport: LAPTOP });

  test('switches NFC off, fails a read, taps a typed tag and withholds location', async ({
    phone,
    desk,
    company,
  }) => {
    const { screen, systemPrompt } = phone;
    const nfc = desk.panel('NFC');
    await press(desk.root, 'Stray tag');
    await expect(desk.panel('Tap a cab tag')).toContainText('not scanning');

    await nfc.getByLabel('Radio').selectOption('Off');
    await nfc.getByLabel('iPhone-style sheet').check();
    await phone.signIn();
    await press(screen, /NFC/);
    await press(systemPrompt, 'Turn NFC on');
    await expect(systemPrompt).toContainText('Ready to Scan');
    await press(nfc, 'Fail read');
    await expect(screen.getByText('Could not read the tag')).toBeVisible();

    await desk.panel('Location').getByLabel('Access').selectOption('Not asked yet');
    await press(screen, 'Scan again');
    await nfc.getByLabel('Any tag’s UID').fill(company.vehicle.nfcTagUid.toLowerCase());
    await press(nfc, 'Tap');
    await press(systemPrompt, 'Do not allow');
    await expect(screen.getByText('A shift needs your location')).toBeVisible();
  });

  test('keeps the phone offline and on its route through a reload', async ({ phone, desk }) => {
    const fleet = desk.panel('The office sees');
    const offline = desk.root.getByLabel('Offline');
    await phone.startShift();
    await expect(fleet).toContainText(AT_THE_DEPOT);

    await offline.check();
    await desk.root.getByLabel('Mocked positions').check();
    await press(desk.root, 'Drive off');
    await phone.reload();
    await expect.poll(phone.isLocationRunning).toBe(true);
    await press(desk.root, '+ 30 min');
    await expect(fleet).toContainText('Stale');
    await expect(fleet).toContainText(AT_THE_DEPOT);

    await offline.uncheck();
    await expect(fleet).toContainText(/-1\.54\d+.*Mocked position.*Live/);
  });

  test('moves to Fiji and crosses the date line, on a map that follows, zooms and pans', async ({
    phone,
    desk,
  }) => {
    const { page, screen } = phone;
    await phone.startShift();
    await expect(desk.panel('The office sees')).toContainText(AT_THE_DEPOT);
    await press(desk.root, '+ 30 min');
    await screen.getByRole('tab', { name: 'Map' }).click();
    await desk.root.getByLabel('Route').selectOption('taveuni');
    await expect(desk.panel('The office sees')).toContainText(', 179.99');

    await press(desk.root, 'Drive off');
    await press(desk.root, 'Jump 3 minutes');
    await expect(desk.panel('The office sees')).toContainText(', -179.9');
    await press(desk.root, 'Pull over');
    const wholeLineNearby = /M(-?\d{1,3}\.\d -?\d{1,3}\.\dL?){10,}h0/;
    await expect(screen.getByTestId('map-trail')).toHaveAttribute('d', wholeLineNearby);

    await expect(screen.getByTestId('map-scale')).toHaveText('200 m');
    await press(screen, 'Zoom in');
    await expect(screen.getByTestId('map-scale')).toHaveText('100 m');

    const marker = screen.getByRole('img', { name: 'Your vehicle' });
    const { x, y } = (await marker.boundingBox())!;
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 400, y, { steps: 4 });
    await page.mouse.up();
    await expect(marker).not.toBeInViewport();
    await screen.getByLabel('Follow the vehicle').click();
    await expect(marker).toBeInViewport();
  });

  test('adds, edits, reassigns and cancels tasks', async ({ phone, desk, company }) => {
    const tasks = desk.panel('Tasks');
    const rowOf = (hasText: string) => tasks.getByRole('listitem').filter({ hasText });
    await phone.startShift();
    await desk.open('As the office');

    await tasks.getByLabel('Customer').fill('Wharf Studios');
    await tasks.getByLabel('Address').fill('3 Wharf Street');
    await press(tasks, 'Add task');
    await expect(phone.screen.getByText('3 Wharf Street')).toBeAttached();

    await press(rowOf('Wharf Studios'), 'Edit or reassign');
    await tasks.getByLabel('Address').fill('9 The Calls');
    await press(tasks, 'Save task');
    await expect(phone.screen.getByText('9 The Calls')).toBeAttached();

    await press(rowOf('Aire Bank Joinery'), 'Edit or reassign');
    await tasks.getByLabel('Assign to').selectOption(company.otherVehicle.id);
    await press(tasks, 'Save task');
    await expect(phone.screen.getByText('62 East Street')).toHaveCount(0);

    await press(rowOf('Wharf Studios'), 'Cancel task');
    await expect(phone.screen.getByText('9 The Calls')).toHaveCount(0);
  });

  test('answers a weigh request and a ticket', async ({ phone, desk }) => {
    const { screen } = phone;
    await phone.startShift();
    await desk.open('As the office');

    await screen.getByRole('tab', { name: 'Tickets' }).click();
    await press(screen, 'New ticket');
    await screen.getByRole('radio', { name: 'Access' }).click();
    await screen.getByLabel('What happened?').fill('The gate is locked');
    await press(screen, 'Send ticket');
    await desk.panel('Tickets').getByLabel('Reply').fill('Try 4471');
    await press(desk.root, 'Send reply');
    await expect(screen.getByText('Answered')).toBeVisible();

    await screen.getByRole('tab', { name: 'Tasks' }).click();
    for (const name of ['Aire Bank Joinery', 'Not weighed', 'Request gross weigh'])
      await press(screen, name);
    await press(desk.root, 'Send weight');
    await expect(screen.getByText('18,400 kg').first()).toBeVisible();
  });

  test('reads bins, and the camera and signature pad give real proof', async ({
    phone,
    desk,
    office,
  }) => {
    const { screen } = phone;
    await phone.startShift();
    await desk.open('Yard and bins');

    for (const name of ['Crumb & Kiln', 'Scan bin', 'Use Bin reader']) await press(screen, name);
    await expect(screen.getByText(/^Connected/)).toBeVisible();
    await press(desk.root, 'Crumb & Kiln');
    await press(screen, /^Done$/);
    await expect(screen.getByRole('button', { name: 'Scan bin' })).toContainText('1 of 2');

    await press(screen, /^Signature/);
    await screen.getByLabel('Signer’s name').fill('R. Patel');
    await phone.drawSignature();
    await press(screen, 'Save signature');
    await expect(screen.getByRole('button', { name: /^Signature/ })).toContainText('Signed');

    for (const tile of ['Photo Required', 'Photo 1 of 10']) {
      await press(screen, tile);
      await press(screen, 'Take photo');
    }
    const uploaded = async () =>
      (await office.list<Photo>('/photos')).filter(({ remoteUrl }) => remoteUrl);
    await expect.poll(uploaded).toHaveLength(2);
    const files = await Promise.all(
      (await uploaded()).map(({ id }) => office.bytes(`/photos/${id}/file`)),
    );
    expect(Buffer.compare(files[0]!, files[1]!)).not.toBe(0);
  });

  test('brings a worker close, and has another driver take the vehicle', async ({
    phone,
    desk,
    company,
  }) => {
    const { workerName } = company.workerTags[0]!;
    await phone.startShift();
    await desk.open('Yard and bins');

    await press(desk.root.getByRole('group', { name: workerName }), '1 m');
    await expect(phone.screen.getByLabel('Proximity alert')).toContainText(workerName);
    expect((await phone.alerts()).alarm).toBeGreaterThan(0);

    await press(desk.root, 'Take the vehicle');
    await expect(desk.panel('The office sees')).toContainText(company.otherDriver.name);
    await expect.poll(phone.isLocationRunning).toBe(false);

    await desk.open('As the office');
    const conflicts = desk.panel('Flags').getByText('another still held it');
    await expect(conflicts).toHaveCount(2);
    await press(desk.root, 'Mark seen');
    await expect(conflicts).toHaveCount(1);
  });
});
