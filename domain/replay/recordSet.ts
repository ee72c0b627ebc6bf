import type { RecordKind, RecordTypes } from '../records';
import type { RecordIds, RecordLists } from '../wire';

export type RecordSet = { readonly [K in RecordKind]: ReadonlyMap<string, RecordTypes[K]> };

export const NO_RECORDS: RecordSet = {
  vehicles: new Map(),
  sessions: new Map(),
  shifts: new Map(),
  tasks: new Map(),
  binScans: new Map(),
  photos: new Map(),
  signatures: new Map(),
  weighbridges: new Map(),
  weighs: new Map(),
  tickets: new Map(),
  messages: new Map(),
  workerTags: new Map(),
};

export const RECORD_KINDS = Object.keys(NO_RECORDS) as RecordKind[];

/** Edits a copy of a set. Untouched kinds keep their identity, so their screens do not redraw. */
export class Draft {
  records: RecordSet;

  constructor(private readonly original: RecordSet) {
    this.records = original;
  }

  private editable<K extends RecordKind>(kind: K) {
    if (this.records[kind] === this.original[kind]) {
      this.records = { ...this.records, [kind]: new Map(this.original[kind]) };
    }
    return this.records[kind] as Map<string, RecordTypes[K]>;
  }

  put<K extends RecordKind>(kind: K, record: RecordTypes[K]) {
    this.editable(kind).set(record.id, record);
  }

  remove(kind: RecordKind, id: string) {
    if (this.records[kind].has(id)) this.editable(kind).delete(id);
  }

  /** False if the record is there already, as when a pull has overtaken the queued change. */
  add<K extends RecordKind>(kind: K, record: RecordTypes[K]): boolean {
    const isNew = !this.records[kind].has(record.id);
    if (isNew) this.put(kind, record);
    return isNew;
  }

  edit<K extends RecordKind>(
    kind: K,
    id: string,
    effect: (record: RecordTypes[K]) => Partial<RecordTypes[K]>,
  ) {
    const record = this.records[kind].get(id);
    if (record) this.put(kind, { ...record, ...effect(record) });
  }
}

/** Records to add or replace, and the ids of others to remove. */
export type RecordUpdate = RecordLists & { removed?: RecordIds };

export function withRecords(records: RecordSet, updates: RecordUpdate[]): RecordSet {
  const draft = new Draft(records);
  for (const update of updates) {
    for (const kind of RECORD_KINDS) {
      update[kind]?.forEach((record) => draft.put(kind, record));
      update.removed?.[kind]?.forEach((id) => draft.remove(kind, id));
    }
  }
  return draft.records;
}
