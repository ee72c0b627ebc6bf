import { sessionEnd } from '../../../domain/sessions';
import type { Write } from '../../core/companyWrite';
import { rooms } from '../../core/live';
import { setFlags } from '../flags/flags.model';
import { publish } from '../feed/feed.model';
import { conflictsAmong, factsAroundShift, sessions } from './sessions.model';

/** Tells the drivers' phones and the office how these sessions and their vehicles now stand. */
async function publishSessions(write: Write, ids: string[]) {
  const records = await sessions.withIds(write, ids);
  for (const { id, operatorId, vehicleId, shiftId } of records) {
    await publish(write, 'sessions', id, { operatorId, rootId: shiftId });
    await publish(write, 'vehicles', vehicleId);
  }
  write.announce(async (live) => {
    for (const session of records) live.sessionToOffice(write.companyId, session);
    for (const operatorId of new Set(records.map((session) => session.operatorId))) {
      await live.operatorMoved(operatorId);
    }
    live.hintCrowd(rooms.onFoot(write.companyId));
  });
}

/** Derives again the ends of all the sessions that a change within this shift can touch. */
export async function settleSessions(write: Write, shiftId: string, changedSessionId: string) {
  const touched = new Set([changedSessionId]);
  for (const facts of await factsAroundShift(write.sql, shiftId)) {
    const end = sessionEnd(facts, facts.givenEnds, facts.laterScans);
    const [endAt, endedBy] = end ? [end.at, end.cause] : [null, null];
    const takenOverBy = end?.cause === 'takeover' ? end.scan!.id : null;
    if (endAt === facts.endAt && endedBy === facts.endedBy && takenOverBy === facts.takenOverById)
      continue;
    await sessions.update(write, facts.id, { endAt, endedBy, takenOverBy });
    for (const id of [facts.id, takenOverBy, facts.takenOverById]) if (id) touched.add(id);
  }
  await setFlags(write, 'sessions', 'conflict', await conflictsAmong(write.sql, [...touched]));
  await publishSessions(write, [...touched]);
}
