import { createStore } from 'zustand/vanilla';

export type TaskMark = 'new' | 'changed';

/** By task id, what the office did that the driver has not yet looked at. */
export const createTaskMarkStore = () =>
  createStore<{ marks: Record<string, TaskMark> }>(() => ({ marks: {} }));
