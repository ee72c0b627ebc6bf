import { z } from 'zod';

import { type SamplerState, startSampling } from '../../domain/position/sampler';
import type { VehicleSession } from '../../domain/records';
import { toEpochMs } from '../../domain/time';
import type { TrackingHealth, TrackingState } from '../../stores/trackingStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored } from '../store/json';

/**
 * All that tracking a session must remember. It is stored, so that a new run of the app carries on
 * where the last left off, without the pulled records. Its own times are on the phone's raw clock,
 * where a correction from the server cannot look like a silence.
 */
export interface Progress extends Pick<TrackingState, 'latest' | 'sentUpTo'> {
  sessionId: string;
  sampler: SamplerState;
  /** The clock's era in which the sampler last ran. */
  era: number;
  /** When the last usable reading came, or the last problem ended. */
  quietSince: number;
  /** What the office was last told, and when that was last found to be true. */
  health: TrackingHealth | null;
  checkedAt: number;
  warningPostponedAt: number;
  toldOfHeadlessRun: boolean;
  headlessPullAt: number;
}

export function startProgress({ device, time }: Core, session: VehicleSession): Progress {
  const startMs = Math.min(toEpochMs(session.startAt), time.now());
  return {
    sessionId: session.id,
    sampler: startSampling(startMs),
    era: time.era(),
    latest: null,
    sentUpTo: null,
    quietSince: device.clock.now(),
    health: null,
    checkedAt: 0,
    warningPostponedAt: 0,
    toldOfHeadlessRun: false,
    headlessPullAt: 0,
  };
}

const essentials = z.object({ sessionId: z.string(), sampler: z.object({ fromMs: z.number() }) });
const stored = z.custom<Progress>((value) => essentials.safeParse(value).success);

/** Without it, tracking merely begins afresh. */
export const readProgress = ({ device, errors }: Core, operatorId: string) =>
  readStored(device.storage, KEYS.of(operatorId).tracking, stored).catch(
    errors.noting('tracking.read'),
  );
