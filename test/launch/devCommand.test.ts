import { randomBytes, randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type Browser, chromium, type Page } from '@playwright/test';

import { DEMO_LOGINS, DEMO_VEHICLES } from '../../dev/demo/company';
import { firstFreePort, serveOnLoopback } from '../../dev/launch/loopback';
import { createOfficeClient } from '../../dev/office/officeClient';
import { dropDatabase } from '../../dev/server/databases';
import { HOUR } from '../../domain/time';
import { launchOptions } from '../browser/support/chromium';
import { createConsoleWatch } from '../browser/support/consoleWatch';
import { deskOf } from '../browser/support/desk';
import { hardwareOf } from '../browser/support/hardware';
import { type DevProcess, runDev } from './devProcess';

jest.setTimeout(600_000);

const database = `binnacle_dev_${randomBytes(6).toString('hex')}`;
// Below the range from which the system hands ports to the other tests.
const quietPort = () => firstFreePort(randomInt(20_000, 30_000));

afterAll(() => dropDatabase(database));

describe('a first run, with the wanted port taken, and then a second', () => {
  const consoleWatch = createConsoleWatch();
  const driver = DEMO_LOGINS[0]!;
  let squatter: Awaited<ReturnType<typeof serveOnLoopback>>;
  let dev: DevProcess;
  let printed: Awaited<ReturnType<DevProcess['ready']>>;
  let browser: Browser;
  let page: Page;

  async function start(...args: string[]) {
    dev = runDev(['--database', database, '--port', String(squatter.port), ...args]);
    printed = await dev.ready();
  }
  const officeList = (path: string) =>
    createOfficeClient(printed.apiUrl, printed.officeKey).list(path);

  beforeAll(async () => {
    squatter = await serveOnLoopback(undefined, await quietPort());
    browser = await chromium.launch(launchOptions());
    page = await browser.newPage();
    page.setDefaultTimeout(60_000);
    consoleWatch.watch(page);
    await start();
  });

  afterAll(() => Promise.all([dev?.pressCtrlC(), browser?.close(), squatter.close()]));

  it('prints an address on another port, and every demo login', () => {
    expect(Number(new URL(printed.pageUrl).port)).toBeGreaterThan(squatter.port);
    for (const { email, password } of DEMO_LOGINS) {
      expect(printed.output).toMatch(new RegExp(`${email} +${password}`));
    }
  });

  (process.platform === 'linux' ? it : it.skip)(
    'listens on 127.0.0.1, not on every address',
    () => {
      for (const url of [printed.pageUrl, printed.apiUrl]) {
        const port = Number(new URL(url).port).toString(16).toUpperCase();
        expect(readFileSync('/proc/net/tcp', 'utf8')).toContain(
          `0100007F:${port} 00000000:0000 0A`,
        );
      }
    },
  );

  it('serves a page on which a demo driver starts work, with a clean console', async () => {
    const desk = deskOf(page);
    await page.goto(printed.pageUrl);
    await page.getByLabel('Company e-mail').waitFor();
    await desk.root.getByRole('button', { name: driver.name }).click();
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await hardwareOf(page).tapTag(DEMO_VEHICLES[0]);
    await desk.panel('The office sees').getByText('Live').waitFor();

    expect(await officeList('/sessions')).toHaveLength(1);
    expect(consoleWatch.unexpected()).toEqual([]);
  });

  it('ends everything on Ctrl-C, and next time has the same data and the moved clock', async () => {
    await hardwareOf(page).advanceClock(HOUR);
    const before = await Promise.all(['/operators', '/sessions'].map(officeList));

    expect((await dev.pressCtrlC()).output).toBe(printed.output);
    await expect(fetch(printed.pageUrl)).rejects.toThrow();
    await expect(fetch(printed.apiUrl)).rejects.toThrow();

    await start();
    expect(await Promise.all(['/operators', '/sessions'].map(officeList))).toEqual(before);
    await page.goto(printed.pageUrl);
    await page.getByRole('tab', { name: 'Tasks' }).waitFor();
    expect(((await hardwareOf(page).now()) - Date.now()) / HOUR).toBeCloseTo(1, 1);
  });

  it('starts afresh with --reset', async () => {
    await dev.pressCtrlC();
    await start('--reset');

    expect(await officeList('/sessions')).toEqual([]);
    await page.goto(printed.pageUrl);
    await page.getByLabel('Company e-mail').waitFor();
  });
});

it('stops without a complaint on Ctrl-C while it is starting', async () => {
  const dev = runDev(['--database', database, '--port', String(await quietPort())]);
  await dev.firstLine();
  expect((await dev.pressCtrlC()).output).toMatch(/^Starting Binnacle.*\n$/);
});

it('says in one line what to do when PostgreSQL is missing', async () => {
  const DATABASE_URL = `postgres:///postgres?host=${encodeURIComponent(__dirname)}`;
  expect(await runDev([], { DATABASE_URL }).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Start PostgreSQL.*\n$/),
  });
});

it.each([
  [['--port', 'eighty'], 'The port is a number'],
  [['--database', 'not_the_demo'], 'starts with binnacle_dev'],
  [['--colour'], "Unknown option '--colour'"],
])('refuses %j in one line', async (args, cause) => {
  expect(await runDev(args).ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(new RegExp(`^Usage: .*${cause}.*\\n$`)),
  });
});
