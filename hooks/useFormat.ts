import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { createFormat } from '../utils/format';

export function useFormat() {
  const { device } = useServices();
  return useMemo(() => createFormat(device.locale()), [device]);
}
