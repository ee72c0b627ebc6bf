import type { Change, ChangeType } from '../../../domain/changes';
import type { Write } from '../../core/companyWrite';

/** Applies one change for its operator. Throwing a `Refusal` undoes and refuses that change alone. */
export type ChangeHandler<T extends ChangeType> = (
  write: Write,
  change: Change<T>,
  operatorId: string,
) => Promise<unknown>;
