import { expect, test } from './steps/test';

test.use({ viewport: { width: 1280, height: 720 } });

test("the desk shows the lorry's day and its visits to a task", async ({
  phone,
  desk,
  company,
}) => {
  const { driver, vehicle } = company;
  const press = (name: string) => desk.root.getByRole('button', { name }).first().click();
  await company.addDemoRounds();
  await desk.root.getByLabel('Route').selectOption('tasks');
  await phone.signIn();
  await expect(phone.screen.getByText('Hold your phone to the cab tag')).toBeVisible();
  await press(vehicle.registration);
  await expect(desk.panel('The office sees')).toContainText('Live');
  await press('Drive off');
  const jump = desk.root.getByRole('button', { name: 'Jump 3 minutes' });
  for (let jumps = 0; jumps < 2; jumps++) {
    await jump.click();
    await expect(jump).toHaveAttribute('aria-busy', 'false');
  }

  await desk.open('As the office');
  const [day, visits] = [desk.panel('Driven today'), desk.panel('Visits today')];
  for (const text of [driver.name, /[34] min moving/, /[12]\.\d km/])
    await expect(day).toContainText(text);
  await visits.getByLabel('Place').selectOption('Moorside Builders');
  await expect(visits).toContainText('No vehicle has come this close');
  await visits.getByLabel('Place').selectOption('Aire Bank Joinery');
  await expect(visits.getByRole('listitem')).toContainText([/Stopped [23] min/]);
  await visits.scrollIntoViewIfNeeded();
  await phone.page.screenshot({ path: test.info().outputPath('desk.png') });
});
