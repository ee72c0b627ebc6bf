import { createStore } from 'zustand/vanilla';

import type { TrackingReport } from '../domain/changes';
import type { Vehicle, VehicleHolder, VehicleSession } from '../domain/records';

export interface Claim {
  vehicle: Vehicle;
  method: VehicleSession['method'];
}

export type LocationProblem = NonNullable<TrackingReport['problem']>;

/** Why the last scan did not start a session. */
export type ScanSetback =
  | { kind: 'read_failed' | 'read_stopped' }
  | { kind: 'not_saved'; message: string }
  | { kind: 'unregistered'; uid: string; askedServer: boolean }
  | { kind: 'off_road'; claim: Claim }
  | { kind: 'in_use'; claim: Claim; holder: VehicleHolder }
  | { kind: 'location'; claim: Claim; problem: LocationProblem };

export interface ScanState {
  nfc: 'on' | 'off' | 'unsupported' | null;
  activity: 'resting' | 'listening' | 'checking';
  setback: ScanSetback | null;
}

export const createScanStore = () =>
  createStore<ScanState>(() => ({ nfc: null, activity: 'resting', setback: null }));
