import { HOURS_SHOWN_FOR } from '../../../domain/shifts';
import { DAY, toEpochMs, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { FINISHED_RECORD_LIFE, publish } from '../feed/feed.model';
import { sessions } from '../sessions/sessions.model';

export interface Touched {
  shiftIds: string[];
  sessionIds: string[];
  /** These two include those that a session has been taken from. */
  vehicleIds: string[];
  driverIds: string[];
}

function lifeLeft(clockOut: Instant, now: Instant) {
  const shownUntil = toEpochMs(clockOut) + HOURS_SHOWN_FOR + DAY;
  return Math.max(FINISHED_RECORD_LIFE, shownUntil - toEpochMs(now));
}

/** Tells the drivers' phones and the office how these records now stand. */
export async function publishWorkdays(write: Write, touched: Touched) {
  const { sessionIds, vehicleIds } = touched;
  const changed = sessionIds.length > 0 ? await sessions.withIds(write, sessionIds) : [];
  const shifts = await write.sql.rows<{ id: string; operatorId: string; clockOut: Instant | null }>(
    'select id, operator_id as "operatorId", clock_out as "clockOut" from shifts where id = any($1)',
    [[...touched.shiftIds, ...changed.map(({ shiftId }) => shiftId)]],
  );

  for (const { id, operatorId, clockOut } of shifts) {
    const keepFor = clockOut ? lifeLeft(clockOut, write.now) : undefined;
    await publish(write, 'shifts', id, { operatorId, keepFor });
    const ids = changed.filter(({ shiftId }) => shiftId === id).map((session) => session.id);
    if (ids.length > 0) await publish(write, 'sessions', ids, { operatorId, rootId: id });
  }
  if (vehicleIds.length > 0) await publish(write, 'vehicles', vehicleIds);

  write.announce(async (live) => {
    for (const session of changed) live.sessionToOffice(write.companyId, session);
    for (const operatorId of new Set(touched.driverIds)) await live.operatorMoved(operatorId);
    for (const operatorId of new Set(shifts.map((shift) => shift.operatorId)))
      live.hint(rooms.operator(operatorId));
    if (vehicleIds.length > 0) live.hintCrowd(rooms.onFoot(write.companyId));
  });
}
