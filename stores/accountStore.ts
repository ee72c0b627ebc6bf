import { createStore } from 'zustand/vanilla';

import type { TokenProblem } from '../domain/access';
import type { Operator } from '../domain/records';

export interface LockOut {
  name: string;
  reason: TokenProblem;
}

/** What a driver who has signed out has yet to send from this phone. */
export interface WaitingWork {
  operatorId: string;
  /** Null where the phone has no note of who they are. */
  driver: Pick<Operator, 'name' | 'email'> | null;
  records: number;
  positions: number;
  /** Nothing more can go until they sign in here again. */
  needsSignIn: boolean;
}

export interface AccountState {
  /** Whether the phone's stored data has been read. */
  storage: 'opening' | 'open' | { problem: string };
  operator: Operator | null;
  /** Why the last driver was signed out without asking to be, until someone signs in. */
  lockOut: LockOut | null;
  waitingWork: WaitingWork[];
}

export const createAccountStore = () =>
  createStore<AccountState>(() => ({
    storage: 'opening',
    operator: null,
    lockOut: null,
    waitingWork: [],
  }));
