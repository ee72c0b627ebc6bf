// The system around the app, in virtual time, as the libraries' native source has it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createMemoryDevice } from '../../../dev/node/memoryDevice';
import { startNodePhone } from '../../../dev/node/nodePhone';
import { createVirtualClock } from '../../../dev/node/virtualClock';
import { SECOND } from '../../../domain/time';
import { createServices, type Services } from '../../../services/createServices';
import type { Position } from '../../../services/device/location/toReading';
import { createPhoneDevice } from '../../../services/device/phoneDevice';
import { intercept } from '../../standIn/intercept';
import { MONDAY_MORNING } from '../../standIn/samples';
import { createStandInServer } from '../../standIn/standInServer';
import { build } from './build';
import { allowLocation, location, NO_PLAY_SERVICES } from './gps';
import { installTimers } from './javaScriptTimers';
import { notificationCentre } from './notifications';
import { forgetAppStateListeners, setAppState } from './system';
import { systemGps } from './systemGps';
import { runTask } from './tasks';

const TASK_READING_EVERY = 5 * SECOND;
const HEADLESS_RUN_OUTLIVES_TASK_BY = 2 * SECOND;
const FIRST_WATCH = 1000;

export interface AndroidFaults {
  /** In the background, JavaScript timers run only during a task. */
  timersFreeze?: boolean;
  /** Each of the task's readings is a job, and past the quota they are dropped without a word. */
  jobQuota?: number;
  noPlayServices?: boolean;
}

/** A phone whose driver has signed in and scanned a cab tag, on the app's real adapters. */
export async function phoneAtWork({
  timersFreeze,
  jobQuota = Infinity,
  noPlayServices,
}: AndroidFaults) {
  const clock = createVirtualClock(MONDAY_MORNING);
  const server = createStandInServer(clock);
  const cab = createMemoryDevice(clock);
  const { nfc, battery } = cab.device;
  const counts = { jobs: 0, jobMs: 0, runs: 0, sockets: 0, refusedStarts: 0 };
  let app: Services | null = null;
  let headlessUntil: number | null = null;
  let tasksRunning = 0;
  let isRequested = false;

  const isInFront = () => AppState.currentState === 'active';
  const timers = installTimers(clock, () => !timersFreeze || isInFront() || tasksRunning > 0);
  await AsyncStorage.clear();
  notificationCentre.reset();
  allowLocation();
  if (noPlayServices) location.getCurrentPositionAsync.mockRejectedValue(NO_PLAY_SERVICES);
  location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isRequested);
  location.stopLocationUpdatesAsync.mockImplementation(async () => void (isRequested = false));
  location.startLocationUpdatesAsync.mockImplementation(async () => {
    if (isInFront()) return void (isRequested = true);
    counts.refusedStarts += 1;
    throw new Error('Couldn’t start the foreground service from the background');
  });

  function launch() {
    // The answer to a request never reaches a run that has ended.
    const api = intercept(server.api, (_name, _args, proceed) =>
      proceed().finally(() => app !== run && new Promise(() => {})),
    );
    const connect: typeof server.realtime.connect = (...args) => {
      counts.sockets += 1;
      return server.realtime.connect(...args);
    };
    const device = { ...createPhoneDevice(build.extra.apiUrl), nfc, battery };
    const run: Services = createServices({ device, api, realtime: { connect } });
    counts.runs += 1;
    return (app = run);
  }

  function kill() {
    void app?.close();
    app = headlessUntil = null;
    timers.clear();
    forgetAppStateListeners();
    if (systemGps.watch())
      jest.requireActual('@react-native-community/geolocation').default.clearWatch(FIRST_WATCH);
  }

  async function runJob(task: string, data?: unknown) {
    if (!app) {
      launch();
      headlessUntil = Infinity;
    }
    const startedAt = clock.now();
    tasksRunning += 1;
    const finished = runTask(task, data);
    timers.runOverdue();
    await finished;
    tasksRunning -= 1;
    counts.jobMs += clock.now() - startedAt;
    headlessUntil &&= clock.now() + HEADLESS_RUN_OUTLIVES_TASK_BY;
  }

  /** One second goes by, at the end of which the receiver is here, or cannot see the sky. */
  async function tick(positionAt: (time: number) => Position | null) {
    clock.advance(SECOND);
    if (tasksRunning === 0 && clock.now() >= (headlessUntil ?? Infinity)) kill();
    const here = positionAt(clock.now());
    if (here) systemGps.emit(here);
    const isTasksTurn = isRequested && !noPlayServices && clock.now() % TASK_READING_EVERY === 0;
    if (here && isTasksTurn && counts.jobs++ < jobQuota)
      void runJob('binnacle.location', { locations: [here] });
    await nextTurn();
    notificationCentre.showOverdue();
  }

  async function open() {
    setAppState('active');
    headlessUntil = null;
    const run = app ?? launch();
    await nextTurn();
    return run;
  }

  const [driver, vehicle] = [await server.office.addDriver(), await server.office.addVehicle()];
  const first = await open();
  await first.signIn(driver.email, driver.password);
  const closeScanner = first.scanner.open();
  await nextTurn();
  cab.hardware.tagReaders.forEach((finish) => finish({ outcome: 'tag', uid: vehicle.nfcTagUid! }));
  await nextTurn();
  closeScanner();

  return {
    clock,
    server,
    counts,
    sessionId: first.stores.records.getState().workday.session!.id,
    tick,
    open,
    lock: () => setAppState('background'),
    /** The process dies, and Google's request for readings lives on. */
    kill,
    runBackgroundSync: () => runJob('binnacle.sync'),
    isTracking: () => isRequested || systemGps.watch() !== null,
    /** Another driver scans the vehicle. */
    async loseVehicle() {
      const other = await startNodePhone(createMemoryDevice(clock), server);
      const { email, password } = await server.office.addDriver('Driver Two');
      await other.signIn(email, password).then(() => nextTurn());
      await other.tapTag(vehicle.nfcTagUid!, { takeOver: true });
      await other.close();
    },
    reboot(offForMs: number) {
      kill();
      isRequested = false;
      setAppState('background');
      clock.advance(offForMs);
      notificationCentre.boot();
    },
    close() {
      kill();
      timers.uninstall();
    },
  };
}

export type PhoneAtWork = Awaited<ReturnType<typeof phoneAtWork>>;
