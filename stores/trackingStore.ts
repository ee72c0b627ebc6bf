import { createStore } from 'zustand/vanilla';

import type { PhoneProblem, TrackingReport } from '../domain/changes/telemetry';
import type { PositionFix } from '../domain/records';
import type { Instant } from '../domain/time';
import type { TrailFix } from '../domain/trail';

export interface TrackingHealth extends TrackingReport {
  problem: PhoneProblem | null;
}

export interface TrackingState extends TrackingHealth {
  /** The system has accepted this session's stream of readings, or is delivering it. */
  started: boolean;
  /** Tracking has had its turn. A prompt before then would pause the app, and fail its start. */
  mayPrompt: boolean;
  moving: boolean;
  /** When the vehicle last showed a first sign of moving. */
  stirredAt: number | null;
  /** The session's newest plausible reading. */
  latest: PositionFix | null;
  /** The time of the session's newest fix that the server has. */
  sentUpTo: Instant | null;
  /** The last day's fixes. */
  trail: TrailFix[];
  /** Fixes are waiting in memory because the phone's storage would not take them. */
  cannotSave: boolean;
}

export const createTrackingStore = () =>
  createStore<TrackingState>(() => ({
    started: false,
    mayPrompt: false,
    moving: false,
    stirredAt: null,
    latest: null,
    sentUpTo: null,
    trail: [],
    cannotSave: false,
    problem: null,
    batteryPercent: null,
    batteryRestricted: false,
  }));

/** Whatever the system hands over is being sent, however rough. */
export const isSendingPositions = ({ started, problem }: TrackingState) =>
  started && (problem === null || problem === 'no_readings' || problem === 'approximate_only');
