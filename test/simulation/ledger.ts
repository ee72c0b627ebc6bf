import type { Change, ChangeType } from '../../domain/changes';
import type { PositionFix, RecordKind } from '../../domain/records';
import type { FrailPhone } from './frailPhone';

/** What one accepted action must have left at the server. */
export interface Receipt {
  type: ChangeType;
  data: object;
  /** Exactly one record of this kind must pass the test. */
  record: [kind: RecordKind, test: (record: never, all: never[]) => unknown];
}

/** What the drivers saw, written down from outside the app. */
export const createLedger = () => ({
  /** `madeBy` tells a change from the same one made on the driver's other phone. */
  accepted: [] as (Receipt & { operatorId: string; at: number; madeBy: FrailPhone })[],
  photos: new Map<string, Uint8Array>(),
  /** Each reading has a latitude of its own. `saved` is false if the driver was warned. */
  fixes: [] as { sessionId: string; lat: number; at: number; saved: boolean; madeBy: FrailPhone }[],
  /** Queued items that damage destroyed, and copies that a restore could no longer call on. */
  destroyed: [] as { change?: Change; sessionId?: string; fix?: PositionFix }[],
  photosGivenUp: new Set<string>(),
});

export type Ledger = ReturnType<typeof createLedger>;
