import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { WeighKind } from '../domain/records';

export type Routes = {
  SignIn: undefined;
  Home: undefined;
  ShiftOnFoot: undefined;
  TicketsOnFoot: undefined;
  Task: { taskId: string };
  NewTask: undefined;
  ScanBin: { taskId: string };
  Signature: { taskId: string };
  Weighbridge: { taskId: string };
  ManualWeight: { taskId: string; kind: WeighKind; weighbridgeId: string | null };
  NewTicket: { taskId: string } | undefined;
  Ticket: { ticketId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** For a screen that is not itself a route of the stack, such as a tab. */
export const useStack = () => useNavigation<ScreenProps<'Home'>['navigation']>();

export function useOpenTask() {
  const stack = useStack();
  return useCallback((taskId: string) => stack.navigate('Task', { taskId }), [stack]);
}
