import { useStore, type ExtractState, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../contexts/ServicesContext';
import type { Stores } from '../stores/createStores';

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Redraws only when the selection differs, item by item or field by field. */
export function useAppStore<Name extends keyof States, T>(
  name: Name,
  select: (state: States[Name]) => T,
): T {
  const stores: { [Each in keyof States]: StoreApi<States[Each]> } = useServices().stores;
  return useStore<StoreApi<States[Name]>, T>(stores[name], useShallow(select));
}

export const useWorkday = () => useAppStore('records', (records) => records.workday);
export const useOperator = () => useAppStore('account', (account) => account.operator);
export const useTask = (taskId: string | null | undefined) =>
  useAppStore('records', ({ tasks }) => (taskId ? tasks.get(taskId) : undefined));
