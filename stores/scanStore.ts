import { createStore } from 'zustand/vanilla';

import type { PhoneProblem } from '../domain/changes';
import type { Vehicle, VehicleHolder } from '../domain/records';

export interface Claim {
  vehicle: Vehicle;
  /** When the tag was read, or the vehicle chosen. */
  madeAt: number;
  /** Given when the vehicle was chosen from the list. */
  manualReason?: string;
}

/** Something to answer or put right, after which the same claim can go on. */
export type ScanQuestion =
  | { kind: 'offer'; claim: Claim }
  | { kind: 'in_use'; claim: Claim; holder: VehicleHolder }
  | { kind: 'location'; claim: Claim; problem: PhoneProblem };

/** `unchecked` is a tag that the server may know, had it answered. */
export interface UnknownTagSetback {
  kind: 'unregistered' | 'unchecked';
  uid: string;
  askedServer: boolean;
  /** The office gets this tag's number. */
  reported: boolean;
}

/** Why the last scan did not start a session. */
export type ScanSetback =
  | ScanQuestion
  | UnknownTagSetback
  | { kind: 'read_failed' | 'read_stopped' | 'lapsed' }
  | { kind: 'not_saved'; message: string }
  | { kind: 'off_road'; vehicle: Vehicle };

export interface ScanState {
  /** Vehicle Scan is in front. On any other screen, a setback is shown in a sheet. */
  isOpen: boolean;
  nfc: 'on' | 'off' | 'unsupported' | null;
  activity: 'resting' | 'listening' | 'checking';
  setback: ScanSetback | null;
}

export const createScanStore = () =>
  createStore<ScanState>(() => ({ isOpen: false, nfc: null, activity: 'resting', setback: null }));
