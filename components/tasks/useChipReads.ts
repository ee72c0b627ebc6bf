import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { ChipRead } from '../../services/work/proofActions';
import { messageOf } from '../../utils/errors';

export const useHasReader = () => useAppStore('reader', ({ remembered }) => remembered !== null);

/** Keeps the reader connected while it is wanted, and hands its codes to the screen in front. */
export function useChipReads(isWanted: boolean, onCode: (code: string) => unknown) {
  const { chipReader } = useServices();
  const navigation = useNavigation();
  const deliver = useEffectEvent((code: string) => navigation.isFocused() && onCode(code));
  useEffect(
    () => (isWanted ? chipReader.open((code) => deliver(code)) : undefined),
    [chipReader, isWanted],
  );
}

export interface ScanOutcome {
  read?: ChipRead;
  problem?: string;
}

/** Awaits a scan, and lets the driver feel how it went. */
export function useScanFeedback() {
  const { device, errors } = useServices();
  return async (scan: Promise<ChipRead>): Promise<ScanOutcome> => {
    try {
      const read = await scan;
      if (!read.isRepeat) device.alerts.haptic(read.matched ? 'success' : 'error');
      return { read };
    } catch (error) {
      void errors.note('bin.scan', error);
      device.alerts.haptic('error');
      return { problem: messageOf(error) };
    }
  };
}
