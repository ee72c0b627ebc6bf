import { parseArgs } from 'node:util';

import { runProgram, StartupError } from '../backend/config/startup';
import { DEMO_COMPANY, DEMO_LOGINS } from './demo/company';
import { openDemoState } from './demo/demoState';
import { seedCompany, seedRounds } from './demo/seed';
import type { DeskSetup } from './desk/setup';
import { startDeskBackend } from './launch/deskBackend';
import { startDevServer } from './launch/expo';
import { firstFreePort, loopbackUrl } from './launch/loopback';
import { welcome } from './launch/welcome';
import { createOfficeClient } from './office/officeClient';
import { dropDatabase, ensureDatabase } from './server/databases';

const OPTIONS = {
  port: { type: 'string', default: '8081' },
  database: { type: 'string', default: 'binnacle_dev' },
  reset: { type: 'boolean', default: false },
} as const;

function readOptions() {
  try {
    const { values } = parseArgs({ options: OPTIONS });
    const port = Number(values.port);
    if (!Number.isInteger(port) || port < 1024 || port > 65_000) {
      throw new Error('The port is a number from 1024 to 65000');
    }
    // Demo logins must never be seeded into a real database, nor --reset drop one.
    if (!/^binnacle_dev\w*$/.test(values.database)) {
      throw new Error('The database name starts with binnacle_dev');
    }
    return { ...values, port };
  } catch (cause) {
    throw new StartupError('Usage: npm run dev -- [--port N] [--database NAME] [--reset]', cause);
  }
}

const running: { close(): Promise<void> }[] = [];

function closedOnExit<Part extends (typeof running)[number]>(part: Part): Part {
  running.unshift(part);
  return part;
}

async function serve() {
  const { port, database, reset } = readOptions();
  if (reset) await dropDatabase(database);
  const databaseUrl = await ensureDatabase(database);
  console.log('Starting Binnacle. The first build takes about a minute.');

  const pagePort = await firstFreePort(port);
  const state = closedOnExit(await openDemoState(databaseUrl));
  const backend = closedOnExit(
    await startDeskBackend({
      databaseUrl,
      port: await firstFreePort(pagePort + 1),
      allowedOrigins: [loopbackUrl(pagePort), `http://localhost:${pagePort}`],
      aheadMs: state.clockAheadMs ?? 0,
      onMove: (aheadMs) => state.save('clockAheadMs', aheadMs),
    }),
  );

  const company =
    state.company ?? (await backend.addCompany(DEMO_COMPANY.name, DEMO_COMPANY.timeZone));
  await state.save('company', company);
  const office = createOfficeClient(backend.url, company.officeKey);
  const { vehicles } = await seedCompany(office, DEMO_LOGINS);
  await seedRounds(office, vehicles, backend.now());

  const setup: DeskSetup = {
    ...company,
    logins: DEMO_LOGINS,
    apiUrl: backend.url,
    clockUrl: backend.clockUrl,
  };
  const page = closedOnExit(startDevServer(pagePort, setup));
  await page.built();
  console.log(welcome(loopbackUrl(pagePort), setup));
  await page.crashed();
}

// The listeners stay, because the terminal, npm and tsx may each pass on the same Ctrl-C.
const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

runProgram(async () => {
  try {
    await Promise.race([interrupted, serve()]);
  } finally {
    for (let part = running.shift(); part; part = running.shift()) await part.close();
  }
  process.exit(0);
});
