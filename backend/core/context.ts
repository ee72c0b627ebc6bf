import type pg from 'pg';

import type { LiveTrail } from '../../domain/position/livePosition';
import type { VehicleSession } from '../../domain/records';
import type { Instant } from '../../domain/time';
import type { Log } from '../config/logger';
import type { CompanyWriter } from './companyWrite';
import type { Sql } from './database';
import type { Live } from './live';

/** What one running backend shares between its modules. */
export interface Context {
  pool: pg.Pool;
  sql: Sql;
  now(): number;
  log: Log;
  live: Live;
  write: CompanyWriter;
}

/** Every record is read through a scope, which is what keeps companies apart. */
export interface Scope {
  sql: Sql;
  companyId: string;
  now: Instant;
}

export interface LiveState extends LiveTrail {
  /** The time of the newest fix that has been judged, plausible or not. */
  newestAt: Instant | null;
}

export type TrackedSession = Pick<VehicleSession, 'id' | 'vehicleId' | 'startAt' | 'endAt'> &
  LiveState;

export interface Driver {
  companyId: string;
  operatorId: string;
  signInId: string;
  /** Set when the token may only upload work dated before this. */
  cutOffAt: Instant | null;
  clockShiftMs: number;
  /** Read along with the token, which saves each fix and each socket a query. */
  openSession: TrackedSession | null;
}
