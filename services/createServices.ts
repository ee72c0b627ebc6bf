import { SECOND } from '../domain/time';
import { createStores } from '../stores/createStores';
import { messageOf } from '../utils/errors';
import { createAccounts } from './account/accounts';
import { createChipReader, NORDIC_UART } from './bluetooth/chipReader';
import { createRadio } from './bluetooth/radio';
import type { Core, Platform } from './core';
import { createErrorLog } from './diagnostics/errorLog';
import { uploadErrors } from './diagnostics/errorUploads';
import { oneAtATime } from './oneAtATime';
import { createProximity } from './proximity/proximity';
import { checkFormat } from './store/format';
import { withRoomMaking } from './store/makeRoom';
import { createSyncControl } from './sync/syncControl';
import { createStampClock } from './time/stampClock';
import { resultWithin } from './time/timers';
import { createTracker } from './tracking/tracker';
import { createAddressSearch } from './work/addresses';
import { createPhotos } from './work/photos';
import { createProofActions } from './work/proofActions';
import { createTaskActions } from './work/taskActions';
import { createTaskMarks } from './work/taskMarks';
import { createTicketActions } from './work/ticketActions';
import { createWeighActions } from './work/weighActions';
import { createWorkContext } from './work/workContext';
import { remindOfLongShift } from './workday/reminder';
import { createScanner } from './workday/scanner';
import { createShiftActions } from './workday/shiftActions';

/** Android ends a location task after 15 s. */
const UPLOAD_WINDOW = 10 * SECOND;

/** The whole app apart from its screens. It runs with none mounted, and under Node. */
export function createServices(platform: Platform) {
  const { readerProfile = NORDIC_UART } = platform;
  const device = withRoomMaking(platform.device, () => accounts.listSpare());
  const stores = createStores();
  const errors = createErrorLog(device.storage, (): number => time.now());
  platform.onError?.(({ where, error }) => errors.note(where, error));
  const time = createStampClock(device, platform.api);
  const core: Core = { ...platform, device, stores, time, errors };

  const accounts = createAccounts(core);
  const sync = createSyncControl(accounts, core);
  const tracker = createTracker(core, accounts);
  const radio = createRadio(device, readerProfile.serviceUuid);
  const proximity = createProximity(core, accounts, radio);
  const chipReader = createChipReader(core, radio, readerProfile);
  const work = createWorkContext(core, accounts);
  const taskMarks = createTaskMarks(core);
  const photos = createPhotos(work);

  async function readStorage() {
    await checkFormat(device.storage);
    await Promise.all([time.open(), proximity.load(), chipReader.load()]);
    await accounts.open();
    stores.account.setState({ storage: 'open' });
    void tracker.refresh();
    void sync.runNow();
    return true;
  }

  let opening: Promise<boolean> | null = null;
  /** Resolves to whether the stored data could be read. After a failure, calling it tries again. */
  const open = () =>
    (opening ??= readStorage().catch((error: unknown) => {
      opening = null;
      void errors.note('open', error);
      stores.account.setState({ storage: { problem: messageOf(error) } });
      return false;
    }));
  void open();

  const syncNow = async () => void ((await open()) && (await sync.runNow()));
  const subscriptions = [
    remindOfLongShift(core),
    device.location.onReadings(async (readings) => {
      if (!(await open())) return;
      await tracker.deliver(readings);
      await resultWithin(device.clock, UPLOAD_WINDOW, sync.catchUp());
    }),
    device.lifecycle.onForeground(async () => {
      if (await open()) await Promise.all([tracker.refresh(), sync.runNow()]);
    }),
    uploadErrors(core, accounts),
    device.lifecycle.onBackgroundRun(syncNow),
    device.network.watch((connected) => void (connected && syncNow())),
  ];

  return {
    device: platform.device,
    stores,
    errors,
    open,
    now: time.now,
    signIn: accounts.signIn,
    changePassword: accounts.changePassword,
    sync,
    scanner: createScanner(core, accounts),
    shift: oneAtATime(createShiftActions(core, accounts)),
    restartTracking: tracker.refresh,
    freshPosition: work.whereabouts.fresh,
    proximity,
    chipReader,
    photos,
    tasks: oneAtATime(createTaskActions(work)),
    taskMarks,
    findAddresses: createAddressSearch(work),
    proof: oneAtATime(createProofActions(work)),
    weighing: createWeighActions(work),
    tickets: createTicketActions(work),

    /** Stops every timer and listener. Stored work is untouched. */
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await opening;
      tracker.close();
      proximity.close();
      taskMarks.close();
      await accounts.close();
    },
  };
}

export type Services = ReturnType<typeof createServices>;
