import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Switches } from './hardware';
import type { StandInPhone } from './standInPhone';

export const PhoneContext = createContext<StandInPhone | null>(null);

export function usePhone(): StandInPhone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone needs a PhoneContext above it.');
  return phone;
}

export function useSwitch<Name extends keyof Switches>(name: Name) {
  const { hardware } = usePhone();
  const value = useStore(hardware, (switches) => switches[name]);
  return [value, (next: Switches[Name]) => void hardware.setState({ [name]: next })] as const;
}
