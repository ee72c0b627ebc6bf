import type { Locator } from '@playwright/test';

import { expect, test } from '../steps/test';

/** Two taps by one thumb. A busy phone gives both to what it showed at the first. */
async function bounceOn(control: Locator, { busy = false } = {}) {
  await control.click({ trial: true });
  // In the page, so that a slow machine cannot stretch the time between them.
  await control.evaluate(async (first, sameTarget) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    function tap(slip: number) {
      const [clientX, clientY] = [x + width / 2 + slip, y + height / 2 - slip];
      const target = sameTarget ? first : document.elementFromPoint(clientX, clientY)!;
      target.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    }
    const later = new Promise((resolve) => setTimeout(resolve, 250));
    tap(0);
    await later;
    tap(8);
  }, busy);
}

test('a second tap takes no further step in a task', async ({ app, company, office }) => {
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.openTask(task);

  await bounceOn(app.button('Start'));
  await bounceOn(app.button('Arrive'), { busy: true });
  await expect(app.button('Complete')).toBeVisible();
  await expect(app.notice(/at least one photo/)).toBeHidden();

  // With all its proof, the task would be completed by any stray tap on the footer.
  await app.photograph();
  await app.card(/^Signature/).click();
  await app.field('Signer’s name').fill('Pat Lee');
  await app.drawSignature();
  await bounceOn(app.button('Save signature'));
  await app.card(/^Photo/).click();
  await bounceOn(app.button('Take photo'));
  await app.card(/^Scan bin/).click();
  await bounceOn(app.button('Done'));
  await app.card(/^Weigh/).click();
  await app.tap('Enter weight by hand');
  await app.field('Gross weight in kg').fill('18400');
  await app.addPhoto();
  await bounceOn(app.button('Save weight'));
  await app.tap('Back');
  await app.placeWorker(company.workerTags[0], 1);
  await bounceOn(app.button('Dismiss'));

  await app.synced();
  await expect(app.button('Complete')).toBeVisible();
  expect(await office.get(`/tasks/${task.id}`)).toMatchObject({ status: 'on_site' });
});

test('a second tap on Send shows no error, and a quick tap elsewhere works', async ({
  app,
  dispatcher,
}) => {
  await app.startShift();
  await app.openTab('Map');
  const { x, y, width, height } = (await app.screen
    .getByRole('tab', { name: 'Tickets' })
    .boundingBox())!;
  await app.page.mouse.click(x - width / 2, y + height / 2);
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await expect(app.heading('Tickets')).toBeVisible();

  await app.draftTicket('The gate is locked.');
  await bounceOn(app.button('Send ticket'));
  await app.card(/^Incident/).click();
  await app.field('Reply').fill('Still locked.');
  await bounceOn(app.button('Send'));

  await expect(app.text('Still locked.')).toBeVisible();
  await expect(app.notice(/message/)).toBeHidden();
  await dispatcher.sees('/tickets').toHaveLength(1);
});

test('a second tap does not confirm a doubtful reading', async ({ app, company }) => {
  await app.startShift();
  await app.leaveVehicle('5000');
  await app.tapTag(company.vehicle);
  await app.openTab('Shift');
  await app.tap('Leave vehicle');
  await app.field(/^Odometer/).fill('500');
  await bounceOn(app.button('Leave vehicle'));

  await app.tap('Close');
  await app.synced();
  await expect(app.heading('Shift')).toBeVisible();
});

test.describe('in the vehicle list', () => {
  test.use({ switches: { nfc: 'unsupported' } });

  test('a second tap neither takes a vehicle over nor clocks in', async ({
    app,
    company,
    office,
  }) => {
    await company.otherDriverTakes();
    await app.signIn();
    await bounceOn(app.card(new RegExp(`^${company.vehicle.registration}.*In use`)));
    await bounceOn(app.button('Cancel'));

    await expect(app.heading('Choose your vehicle')).toBeVisible();
    expect(await office.list('/sessions', { operatorId: company.driver.id })).toEqual([]);
  });
});
