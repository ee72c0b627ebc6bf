import { randomUUID } from 'node:crypto';

import { startLoopbackBackend, startScratchBackend } from '../../dev/server/loopbackBackend';
import { toEpochMs, toInstant } from '../../domain/time';
import { apiClient } from '../support/apiClient';
import { createCompany } from '../support/company';
import { keptLog } from '../support/keptLog';
import { listen, type Listener } from '../support/listener';
import { addQuickDriver } from '../support/quickDriver';
import { signInDriver } from '../support/wireDriver';

/** A time on the day on which every test starts, at 18:00. */
export const today = (time: string) => new Date(`2027-06-14T${time}Z`).toISOString();

/** The real backend for one test file, on its own database and a clock that tests move. */
export function backendForTests(options: Parameters<typeof startScratchBackend>[0] = {}) {
  let time = toEpochMs(today('18:00'));
  const now = () => time;
  const log = keptLog();
  let main: Awaited<ReturnType<typeof startScratchBackend>>;
  let second: Awaited<ReturnType<typeof startLoopbackBackend>> | undefined;

  beforeAll(async () => {
    main = await startScratchBackend({ ...options, now, log });
  });
  beforeEach(() => {
    time = toEpochMs(today('18:00'));
  });
  afterEach(() => expect(log.lines.splice(0).filter(({ level }) => level !== 'info')).toEqual([]));
  afterAll(async () => {
    await second?.close();
    await main.close();
  });

  const sql = (text: string, values?: unknown[]) => main.context.sql.rows(text, values);
  const startAnother = () => startLoopbackBackend({ databaseUrl: main.databaseUrl, now, log });

  async function addCompany(timeZone?: string) {
    const company = await createCompany(main, timeZone);

    async function addLogin(name = 'Driver One') {
      const { email, password } = await addQuickDriver(main.context.sql, company.companyId, name);
      return { email, password };
    }

    return {
      ...company,
      http: apiClient(main, company.officeKey),
      addLogin,
      signedInDriver: async (name?: string) => signInDriver(main, await addLogin(name), now),
    };
  }

  return {
    get url() {
      return main.url;
    },
    get context() {
      return main.context;
    },
    now,
    instant: (fromNowMs = 0) => toInstant(time + fromNowMs),
    setTime: (instant: string) => void (time = toEpochMs(instant)),
    advance: (ms: number) => void (time += ms),
    sql,
    addCompany,
    listen: (token: unknown) => listen(main, token),
    startAnother,
    secondServer: async () => (second ??= await startAnother()),

    /** The names of all events sent to a socket so far. A marker that follows them shows the end. */
    async allHeardBy(listener: Listener) {
      const marker = { marker: randomUUID() };
      main.context.live.toDrivers(listener.socket.id, 'sync:hint', marker);
      await listener.hears('sync:hint', marker);
      const events = listener.events.splice(0).filter(({ payload }) => !('marker' in payload));
      return [...new Set(events.map(({ name }) => name))].sort();
    },
  };
}

export type TestBackend = ReturnType<typeof backendForTests>;
export type Company = Awaited<ReturnType<TestBackend['addCompany']>>;
