import { createStore } from 'zustand/vanilla';

import type { TokenProblem } from '../domain/access';
import type { Change } from '../domain/changes';
import type { Instant } from '../domain/time';

/** Of several at once, the driver is told the first. */
export const SYNC_TROUBLES = [
  'needs_password',
  'update_required',
  'phone_storage',
  'app_fault',
  'offline',
  'no_answer',
  'server',
] as const;

export type SyncTrouble = (typeof SYNC_TROUBLES)[number];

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
  /** Why the password is needed, where the server has said. */
  tokenProblem: TokenProblem | null;
}

export const createSyncStore = () =>
  createStore<SyncState>(() => ({
    unsynced: [],
    telemetryWaiting: 0,
    telemetryRefusal: null,
    lastPullAt: null,
    lastFixSentAt: null,
    trouble: null,
    tokenProblem: null,
  }));
