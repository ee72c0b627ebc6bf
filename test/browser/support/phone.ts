import type { Page } from '@playwright/test';

import type { Switches } from '../../../dev/browser/hardware';
import type { Login } from '../../../dev/desk/setup';
import type { Haulier } from './haulier';
import { hardwareOf } from './hardware';

/** Loads the app in this page as a new phone of the company, at the Sign-in screen. */
export async function openPhone(
  page: Page,
  siteUrl: string,
  company: Haulier,
  firstSwitches?: Partial<Switches>,
) {
  /** The app alone. The desk beside it repeats many of its words, so look for them here. */
  const screen = page.getByTestId('phone-screen');
  const hardware = hardwareOf(page);

  async function load() {
    await page.goto(siteUrl);
    await screen.getByRole('button').first().waitFor();
  }

  async function signIn({ email, password }: Omit<Login, 'name'> = company.driver) {
    await screen.getByLabel('Company e-mail').fill(email);
    await screen.getByLabel('Password', { exact: true }).fill(password);
    await screen.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  await page.addInitScript((setup) => (window.deskSetup = setup), {
    ...company.setup,
    firstSwitches,
  });
  await load();

  return {
    ...hardware,
    page,
    screen,
    /** A permission prompt, Settings or the NFC sheet. */
    systemPrompt: page.getByTestId('system-prompt'),
    /** Kills the app and opens it again. Storage, switches and the vehicle's place are kept. */
    reload: load,
    signIn,

    /** From Sign-in to the task list. */
    async startShift(vehicle = company.vehicle, driver: Login = company.driver) {
      await signIn(driver);
      await hardware.tapTag(vehicle);
      await screen.getByRole('tab', { name: 'Tasks' }).waitFor();
    },

    async drawSignature() {
      const pad = screen.getByRole('img', { name: 'Signature pad' });
      await pad.hover({ position: { x: 30, y: 90 } });
      const { x, y } = (await pad.boundingBox())!;
      await page.mouse.down();
      for (let turn = 1; turn <= 6; turn += 1) {
        await page.mouse.move(x + 30 + turn * 32, y + (turn % 2 ? 35 : 100), { steps: 3 });
      }
      await page.mouse.up();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
