import { createStore } from 'zustand/vanilla';

import type { ProximityBand } from '../domain/records';

export type RadioProblem = 'off' | 'permission_refused' | 'unsupported' | 'scan_failed';

export interface NearbyWorker {
  tagId: string;
  workerName: string;
  band: ProximityBand;
}

export interface ProximityState {
  yardMode: boolean;
  unavailable: RadioProblem | null;
  /** Closest first. */
  nearby: NearbyWorker[];
  /** The full-screen alert is up. Once it is dismissed, `nearby` shows as a strip. */
  alerting: boolean;
}

export const createProximityStore = () =>
  createStore<ProximityState>(() => ({
    yardMode: false,
    unavailable: null,
    nearby: [],
    alerting: false,
  }));
