import { useAppStore } from './useAppStore';

/** Set while the server has yet to take this record, with its refusal if it gave one. */
export const useUnsent = (recordId: string) =>
  useAppStore('sync', ({ unsynced }) => unsynced.find(({ id }) => id === recordId));
