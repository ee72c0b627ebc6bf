import type { Change, ChangeType } from '../changes';
import type { Operator } from '../records';
import type { Draft } from './recordSet';

/** For each type of change, what it does to the phone's records. */
export type Replays<Types extends ChangeType> = {
  [T in Types]: (draft: Draft, change: Change<T>, by: Operator) => unknown;
};
