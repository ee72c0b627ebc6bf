import { useEffect, useState } from 'react';

import { SECOND } from '../../../domain/time';
import { every } from '../../../services/time/timers';
import { usePhone } from '../../browser/phoneContext';

/** The true time, refreshed each second. */
export function useDeskTime(): number {
  const { clock } = usePhone();
  const [now, setNow] = useState(clock.now);
  useEffect(() => every(clock, SECOND, () => setNow(clock.now())), [clock]);
  return now;
}
