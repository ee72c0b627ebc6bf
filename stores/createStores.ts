import { createAccountStore } from './accountStore';
import { createActivityStore } from './activityStore';
import { createProximityStore } from './proximityStore';
import { createReaderStore } from './readerStore';
import { createRecordStore } from './recordStore';
import { createScanStore } from './scanStore';
import { createSyncStore } from './syncStore';
import { createTaskMarkStore } from './taskMarkStore';
import { createTicketDraftStore } from './ticketDraftStore';
import { createToastStore } from './toastStore';
import { createTrackingStore } from './trackingStore';

/** Services write to these, and screens read them. None is persisted as a whole. */
export const createStores = () => ({
  account: createAccountStore(),
  records: createRecordStore(),
  sync: createSyncStore(),
  scan: createScanStore(),
  activity: createActivityStore(),
  tracking: createTrackingStore(),
  proximity: createProximityStore(),
  reader: createReaderStore(),
  taskMarks: createTaskMarkStore(),
  ticketDraft: createTicketDraftStore(),
  toast: createToastStore(),
});

export type Stores = ReturnType<typeof createStores>;
