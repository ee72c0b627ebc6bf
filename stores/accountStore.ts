import { createStore } from 'zustand/vanilla';

import type { Operator } from '../domain/records';

export interface AccountState {
  /** Whether the phone's stored data has been read. */
  storage: 'opening' | 'open' | { problem: string };
  operator: Operator | null;
}

export const createAccountStore = () =>
  createStore<AccountState>(() => ({ storage: 'opening', operator: null }));
