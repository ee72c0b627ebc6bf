import type pg from 'pg';

import type { Instant } from '../../domain/time';
import type { Log } from '../config/logger';
import type { CompanyWriter } from './companyWrite';
import type { Sql } from './database';
import type { Live } from './live';
import type { TrackedSession } from './trackedSession';

/** What one running backend shares between its modules. */
export interface Context {
  pool: pg.Pool;
  sql: Sql;
  /** For the few statements that phones run all day. Reports and jobs are planned afresh. */
  preparedSql: Sql;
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

export const OFFICE_ROLES = ['full', 'read_only', 'weighbridge'] as const;

export interface Office {
  companyId: string;
  keyId: string;
  keyName: string;
  role: (typeof OFFICE_ROLES)[number];
}

export interface Driver {
  companyId: string;
  operatorId: string;
  signInId: string;
  /** When deactivation or a new password left the token able only to hand in work. */
  cutOffAt: Instant | null;
  clockShiftMs: number;
  /** Read along with the token, which saves each fix and each socket a query. */
  openSession: TrackedSession | null;
}
