import axios from 'axios';

import type { Clock } from '../../services/device/clock/clock';
import { createMovableClock } from './movableClock';

/** The true time, which the page and its backend agree on. */
export interface SharedClock extends Clock {
  /** Moves both forward. The phone measures itself against the server, so one alone would be wrong. */
  advance(byMs: number): Promise<void>;
  /** Resolves once any move that is under way has reached both. */
  agreed(): Promise<unknown>;
}

interface ClockAnswer {
  aheadMs: number;
}

export async function joinSharedClock(clockUrl: string): Promise<SharedClock> {
  const clock = createMovableClock((await axios.get<ClockAnswer>(clockUrl)).data.aheadMs);
  let move = Promise.resolve();
  return {
    now: clock.now,
    after: clock.after,
    advance: (byMs) =>
      (move = axios
        .post<ClockAnswer>(clockUrl, { byMs })
        .then(({ data }) => clock.setAhead(data.aheadMs))),
    agreed: () => Promise.allSettled([move]),
  };
}
