import { isLongShift } from '../../../domain/shifts';
import { toEpochMs } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { raiseFlag, setFlags } from '../flags/flags.model';
import { FINISHED_RECORD_LIFE, publish } from '../feed/feed.model';
import { deriveShift, overlapsAround } from './shifts.model';

/** Derives a shift's times and flags again, and tells its operator's phones. */
export async function settleShift(write: Write, id: string) {
  const shift = await deriveShift(write.sql, id);
  const { operatorId, clockOut } = shift;
  const ranLong = clockOut !== null && isLongShift(shift, toEpochMs(clockOut));
  if (shift.reopened) await raiseFlag(write, 'shifts', id, 'reopened');
  await setFlags(write, 'shifts', 'over_15h', [{ id, flagged: ranLong }]);
  const affected = await overlapsAround(write.sql, id);
  await setFlags(write, 'shifts', 'overlap', affected);
  for (const each of affected) {
    const keepFor = each.ended ? FINISHED_RECORD_LIFE : undefined;
    await publish(write, 'shifts', each.id, { operatorId, keepFor });
  }
  write.announce((live) => live.hint(rooms.operator(operatorId)));
}
