import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Office } from './connectOffice';

export const OfficeContext = createContext<Office | null>(null);

export function useOffice(): Office {
  const office = use(OfficeContext);
  if (!office) throw new Error('useOffice needs an OfficeContext above it.');
  return office;
}

export const useFleet = () => useStore(useOffice().live, ({ fleet }) => fleet);

/** Those with a driver come first, since one of them is the phone's. */
export function useVehicles() {
  const vehicles = useFleet().map(({ vehicle }) => vehicle);
  return vehicles.sort((a, b) => (b.holder?.since ?? '').localeCompare(a.holder?.since ?? ''));
}

export function useOfficeList<Item>(path: string): Item[] {
  const { watchList } = useOffice();
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => watchList<Item>(path, setItems), [watchList, path]);
  return items;
}
