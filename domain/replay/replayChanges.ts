import type { Change, ChangeType, RecordChangeType } from '../changes';
import type { Operator } from '../records';
import { Draft, type RecordSet } from './recordSet';
import type { Replays } from './replays';
import { TASK_REPLAYS } from './replayTasks';
import { TICKET_REPLAYS } from './replayTickets';
import { VEHICLE_REPLAYS } from './replayVehicles';
import { WEIGHING_REPLAYS } from './replayWeighing';
import { WORKDAY_REPLAYS } from './replayWorkday';

/** Telemetry changes no record that a phone keeps. */
const REPLAYS: Partial<Replays<ChangeType>> = {
  ...VEHICLE_REPLAYS,
  ...WORKDAY_REPLAYS,
  ...TASK_REPLAYS,
  ...WEIGHING_REPLAYS,
  ...TICKET_REPLAYS,
} satisfies Replays<RecordChangeType>;

const replayChange = <T extends ChangeType>(draft: Draft, change: Change<T>, by: Operator) =>
  REPLAYS[change.type]?.(draft, change, by);

/** Records as they will be once the server has these changes. Replaying one twice does no harm. */
export function replayChanges(records: RecordSet, changes: Change[], by: Operator): RecordSet {
  const draft = new Draft(records);
  for (const change of changes) replayChange(draft, change, by);
  return draft.records;
}
