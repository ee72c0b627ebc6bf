import { createStore } from 'zustand/vanilla';

export interface Toast {
  tone: 'success' | 'warning' | 'danger';
  text: string;
}

export const createToastStore = () => createStore<{ toast: Toast | null }>(() => ({ toast: null }));
