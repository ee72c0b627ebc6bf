import { createStore } from 'zustand/vanilla';

import type { TrackingReport } from '../domain/changes';
import type { PositionFix } from '../domain/records';

export interface TrackingState extends TrackingReport {
  /** The stream of readings has been asked for in this session, whatever came of it. */
  started: boolean;
  moving: boolean;
  latest: PositionFix | null;
  /** The last day's fixes, by the session that took them. */
  trail: { sessionId: string; fix: PositionFix }[];
  /** Fixes are waiting in memory because the phone's storage would not take them. */
  cannotSave: boolean;
}

export const createTrackingStore = () =>
  createStore<TrackingState>(() => ({
    started: false,
    moving: false,
    latest: null,
    trail: [],
    cannotSave: false,
    problem: null,
    batteryPercent: null,
    batteryRestricted: false,
  }));
