import type { RecordKind } from '../records';

export interface ChangeLinks {
  /** What the badge counts, and a flag points at. A report that makes no record has no kind. */
  kind: RecordKind | null;
  id: string;
  creates: string[];
  /** Records that the server must hold before it can take this change. */
  needs: (string | null)[];
}

export const edits = (kind: RecordKind, id: string): ChangeLinks => ({
  kind,
  id,
  creates: [],
  needs: [id],
});
export const adds = (kind: RecordKind, id: string, ...needs: (string | null)[]): ChangeLinks => ({
  kind,
  id,
  creates: [id],
  needs,
});

/** For each type of change: what the driver knows it as, and the records that it touches. */
export type ChangeTable<Data> = {
  [T in keyof Data]: { label: string; links(data: Data[T]): ChangeLinks };
};
