import { createStore } from 'zustand/vanilla';

import { NO_HOLDINGS, type Holdings } from '../domain/holdings';
import { NO_RECORDS, type RecordSet } from '../domain/replay/recordSet';
import type { SyncPage } from '../domain/wire';
import { workdayOf, type Workday } from '../domain/workday';

/** The last pulled records, with the queued changes replayed over them. */
export interface RecordState extends RecordSet {
  workday: Workday;
  /** The company's day at the last pull. */
  day: SyncPage['day'] | null;
  holdings: Holdings;
}

export const createRecordStore = () =>
  createStore<RecordState>(() => ({
    ...NO_RECORDS,
    workday: workdayOf(NO_RECORDS, []),
    day: null,
    holdings: NO_HOLDINGS,
  }));
