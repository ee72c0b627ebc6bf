import { createStore } from 'zustand/vanilla';

import type { RadioProblem } from './proximityStore';

export interface ChipReader {
  deviceId: string;
  name: string;
}

export interface ReaderState {
  link: 'searching' | 'connecting' | 'connected' | 'disconnected';
  unavailable: RadioProblem | null;
  remembered: ChipReader | null;
  found: ChipReader[];
}

export const createReaderStore = () =>
  createStore<ReaderState>(() => ({
    link: 'disconnected',
    unavailable: null,
    remembered: null,
    found: [],
  }));
