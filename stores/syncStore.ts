import { createStore } from 'zustand/vanilla';

import type { Change } from '../domain/changes';
import type { Instant } from '../domain/time';

export type SyncTrouble = 'needs_password' | 'offline' | 'server' | 'phone_storage';

export interface UnsyncedRecord {
  id: string;
  /** The refused change if there is one, otherwise the latest. */
  change: Change;
  refusal: string | null;
}

export interface SyncState {
  unsynced: UnsyncedRecord[];
  telemetryWaiting: number;
  telemetryRefusal: string | null;
  lastPullAt: Instant | null;
  /** The time of the newest position that the server has confirmed. */
  lastFixSentAt: Instant | null;
  trouble: SyncTrouble | null;
}

export const createSyncStore = () =>
  createStore<SyncState>(() => ({
    unsynced: [],
    telemetryWaiting: 0,
    telemetryRefusal: null,
    lastPullAt: null,
    lastFixSentAt: null,
    trouble: null,
  }));
