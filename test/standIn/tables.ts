import type { Change } from '../../domain/changes';
import type { PositionFix, RecordKind, RecordTypes } from '../../domain/records';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
} from '../../domain/replay/recordSet';
import type { RecordLists } from '../../domain/wire';
import type { TestDriver } from '../support/company';

export interface SignIn {
  driver: TestDriver;
  cutOffAt: string | null;
}

/** One company's data, in memory. */
export function createTables() {
  const versions = new WeakMap<object, number>();

  const tables = {
    records: NO_RECORDS,
    version: 0,
    drivers: new Map<string, TestDriver>(),
    signIns: new Map<string, SignIn>(),
    applied: new Map<string, Change>(),
    fixes: new Map<string, { sessionId: string; fix: PositionFix }>(),
    photoFiles: new Map<string, Uint8Array>(),

    replace(next: RecordSet) {
      tables.version += 1;
      for (const kind of RECORD_KINDS.filter((each) => next[each] !== tables.records[each])) {
        for (const record of next[kind].values())
          if (!versions.has(record)) versions.set(record, tables.version);
      }
      tables.records = next;
    },

    put<K extends RecordKind>(kind: K, record: RecordTypes[K]) {
      tables.replace(withRecords(tables.records, [{ [kind]: [record] }]));
      return record;
    },

    holds: (id: string) => RECORD_KINDS.some((kind) => tables.records[kind].has(id)),

    changedSince(version: number, operatorId: string): RecordLists {
      const lists = RECORD_KINDS.map((kind) => {
        const changed = [...tables.records[kind].values()].filter(
          (record) =>
            versions.get(record)! > version && (ownerOf(record) ?? operatorId) === operatorId,
        );
        return [kind, changed] as const;
      });
      return Object.fromEntries(lists.filter(([, changed]) => changed.length > 0));
    },
  };

  /** Sessions, shifts, and tickets with all that hangs on them, are one operator's alone. */
  function ownerOf(record: { id: string; ticketId?: string; parentId?: string }) {
    const { sessions, shifts, tickets } = tables.records;
    const id = record.ticketId ?? record.parentId ?? record.id;
    return (sessions.get(id) ?? shifts.get(id) ?? tickets.get(id))?.operatorId;
  }

  return tables;
}

export type Tables = ReturnType<typeof createTables>;
