import { createStores } from '../stores/createStores';
import { createAccounts } from './account/accounts';
import { createChipReader, NORDIC_UART } from './bluetooth/chipReader';
import { createRadio } from './bluetooth/radio';
import type { Core, Platform } from './core';
import { createErrorLog } from './diagnostics/errorLog';
import { uploadErrors } from './diagnostics/errorUploads';
import { oneAtATime } from './oneAtATime';
import { createProximity } from './proximity/proximity';
import { createStartUp } from './startUp';
import { checkFormat } from './store/format';
import { withRoomMaking } from './store/makeRoom';
import { createSyncControl } from './sync/syncControl';
import { followSystem } from './systemEvents';
import { createStampClock } from './time/stampClock';
import { createTracker } from './tracking/tracker';
import { createAddressSearch } from './work/addresses';
import { createPhotos } from './work/photos';
import { createProofActions } from './work/proofActions';
import { createTaskActions } from './work/taskActions';
import { createTaskMarks } from './work/taskMarks';
import { createTicketActions } from './work/ticketActions';
import { createWeighActions } from './work/weighActions';
import { createWorkContext } from './work/workContext';
import { createActivityLog } from './workday/activityLog';
import { createScanner } from './workday/scanner';
import { createShiftActions } from './workday/shiftActions';

/** The whole app apart from its screens. It runs with none mounted, and under Node. */
export function createServices(platform: Platform) {
  const { readerProfile = NORDIC_UART } = platform;
  const device = withRoomMaking(platform.device, () => accounts.listSpare());
  const stores = createStores();
  const errors = createErrorLog(device.storage, (): number => time.now());
  platform.onError?.(({ where, error }) => errors.note(where, error));
  const time = createStampClock(device, platform.api, errors);
  const core: Core = { ...platform, device, stores, time, errors };

  const accounts = createAccounts(core);
  const sync = createSyncControl(accounts, core);
  const activity = createActivityLog(core);
  const tracker = createTracker(core, accounts);
  const radio = createRadio(device, readerProfile.serviceUuid);
  const proximity = createProximity(core, accounts, radio);
  const chipReader = createChipReader(core, radio, readerProfile);
  const work = createWorkContext(core, accounts);
  const taskMarks = createTaskMarks(core);
  const photos = createPhotos(work);

  const startUp = createStartUp(core, {
    async readQueues() {
      await checkFormat(device.storage, errors.noting('format.save'));
      await Promise.all([time.open(), activity.load(), proximity.load(), chipReader.load()]);
      await accounts.openQueues();
      await tracker.resume();
    },
    async readRecords() {
      await accounts.open();
      stores.account.setState({ storage: 'open' });
    },
  });
  const system = followSystem(device, { startUp, tracker, sync });
  const subscriptions = [uploadErrors(core, accounts), system.close];

  return {
    device: platform.device,
    stores,
    errors,
    open: system.open,
    now: time.now,
    signIn: accounts.signIn,
    changePassword: accounts.changePassword,
    sync,
    scanner: createScanner(core, accounts),
    shift: oneAtATime(createShiftActions(core, accounts)),
    noteTap: activity.noteTap,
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
      await startUp.finished();
      activity.close();
      tracker.close();
      proximity.close();
      taskMarks.close();
      await accounts.close();
    },
  };
}

export type Services = ReturnType<typeof createServices>;
