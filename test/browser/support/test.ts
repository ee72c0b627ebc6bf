import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { Switches } from '../../../dev/browser/hardware';
import { type DeskBackend, startDeskBackend } from '../../../dev/launch/deskBackend';
import type { OfficeClient } from '../../../dev/office/officeClient';
import { createScratchDatabase } from '../../../dev/server/databases';
import { createHaulier, type Haulier } from './haulier';
import { type ConsoleWatch, createConsoleWatch } from './consoleWatch';
import { type Desk, deskOf } from './desk';
import { openPhone, type Phone } from './phone';

/** For `test.use`. */
interface Options {
  /** The instant at which the backend's and the phone's clocks start. They run on from there. */
  startTime: string | null;
  /** How the phone differs from a healthy one when the app first opens. */
  switches: Partial<Switches>;
}

interface Fixtures {
  /** The test's own, so that moving its clock disturbs no other. */
  backend: DeskBackend;
  company: Haulier;
  office: OfficeClient;
  phone: Phone;
  /** A phone with its own storage. It learns of a moved clock when it next loads. */
  openAnotherPhone(switches?: Partial<Switches>): Promise<Phone>;
  desk: Desk;
  consoleWatch: ConsoleWatch;
}

const siteUrl = () => process.env.BINNACLE_TEST_SITE!;

export const test = base.extend<Options & Fixtures, { databaseUrl: string }>({
  startTime: [null, { option: true }],
  switches: [{}, { option: true }],

  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const database = await createScratchDatabase();
      await provide(database.url);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async backend({ databaseUrl, startTime }, provide) {
    const aheadMs = startTime ? Date.parse(startTime) - Date.now() : 0;
    const backend = await startDeskBackend({ databaseUrl, allowedOrigins: [siteUrl()], aheadMs });
    await provide(backend);
    await backend.close();
  },

  company: async ({ backend }, provide) => provide(await createHaulier(backend)),
  office: ({ company }, provide) => provide(company.office),

  // It needs the backend so that it ends first, before the page starts to complain of losing it.
  async consoleWatch({ backend: _backend }, provide) {
    const consoleWatch = createConsoleWatch();
    await provide(consoleWatch);
    expect(consoleWatch.unexpected(), 'errors and warnings in the console').toEqual([]);
  },

  async phone({ page, company, switches, consoleWatch }, provide) {
    consoleWatch.watch(page);
    await provide(await openPhone(page, siteUrl(), company, switches));
    // A connection that Chromium opened ahead of need would hold the backend open for 20 s.
    await page.context().close();
  },

  async openAnotherPhone({ browser, company, consoleWatch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (switches) => {
      const page = await browser.newPage();
      contexts.push(page.context());
      consoleWatch.watch(page);
      return openPhone(page, siteUrl(), company, switches);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  desk: ({ phone }, provide) => provide(deskOf(phone.page)),
});

export { expect };
