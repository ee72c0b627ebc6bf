import { randomUUID } from 'node:crypto';

import type { TokenProblem } from '../../domain/access';
import type { Change } from '../../domain/changes';
import type { PositionFix, RecordKind, RecordTypes } from '../../domain/records';
import type { PhoneError } from '../../domain/records/diagnostics';
import type { LeftWork } from '../../domain/refusedWork';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
} from '../../domain/replay/recordSet';
import type { TestDriver } from '../support/company';

export interface SignIn {
  driver: TestDriver;
  cutOffAt: string | null;
}

/** One company's data, in memory. Rows are replaced and never edited, so a backup can share them. */
export function createTables() {
  const versions = new WeakMap<object, number>();

  const tables = {
    databaseId: randomUUID() as string,
    records: NO_RECORDS,
    version: 0,
    drivers: new Map<string, TestDriver>(),
    /** By operator. */
    plannedVehicleIds: new Map<string, string>(),
    /** By task: every vehicle that it has been on. */
    taskVehicleIds: new Map<string, (string | null)[]>(),
    signIns: new Map<string, SignIn>(),
    /** Tokens that have left `signIns`, with the reason. */
    endedTokens: new Map<string, TokenProblem>(),
    applied: new Map<string, Change>(),
    fixes: new Map<string, { sessionId: string; fix: PositionFix }>(),
    photoFiles: new Map<string, Uint8Array>(),
    phoneErrors: [] as PhoneError[],
    leftWork: new Map<string, LeftWork & { operatorId: string; jpeg: Uint8Array | null }>(),

    replace(next: RecordSet) {
      tables.version += 1;
      for (const kind of RECORD_KINDS.filter((each) => next[each] !== tables.records[each])) {
        for (const record of next[kind].values()) if (!versions.has(record)) noteChanged(record);
      }
      tables.records = next;
    },

    put<K extends RecordKind>(kind: K, record: RecordTypes[K]) {
      tables.replace(withRecords(tables.records, [{ [kind]: [record] }]));
      return record;
    },

    holds: (id: string) => RECORD_KINDS.some((kind) => tables.records[kind].has(id)),
    versionOf: (record: object) => versions.get(record)!,

    endSignIn(token: string, problem: TokenProblem) {
      tables.signIns.delete(token);
      tables.endedTokens.set(token, problem);
    },

    endSignInsOf(operatorId: string, problem: TokenProblem) {
      for (const [token, { driver }] of tables.signIns)
        if (driver.id === operatorId) tables.endSignIn(token, problem);
    },

    /** The result puts everything back as it is now, as `pg_restore` would. */
    backUp(): () => void {
      const backup = copyOf(tables);
      return () => void Object.assign(tables, copyOf(backup), { databaseId: randomUUID() });
    },
  };

  function noteChanged(record: RecordTypes[RecordKind]) {
    versions.set(record, tables.version);
    if (!('assignedVehicleId' in record)) return;
    const earlier = tables.taskVehicleIds.get(record.id) ?? [];
    tables.taskVehicleIds.set(record.id, [...new Set([...earlier, record.assignedVehicleId])]);
  }

  return tables;
}

const copyOf = (tables: object) =>
  Object.fromEntries(
    Object.entries(tables).map(([name, table]) => [
      name,
      table instanceof Map ? new Map(table) : table,
    ]),
  );

export type Tables = ReturnType<typeof createTables>;
