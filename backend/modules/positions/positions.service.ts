import { Semaphore } from 'async-mutex';

import { sortedBy } from '../../../domain/collections';
import type { FlagName } from '../../../domain/flags';
import { Refusal } from '../../../domain/refusal';
import { CLOCK_TOLERANCE, toEpochMs, toInstant } from '../../../domain/time';
import type { FixesAnswer } from '../../../domain/wire';
import { batched } from '../../core/batched';
import type { Context } from '../../core/context';
import { notFound, toWireError } from '../../core/errors';
import type { Call } from '../../core/route';
import { ANY_OWNER } from '../../core/table';
import { raiseFlag } from '../flags/flags.model';
import { sessions } from '../sessions/sessions.model';
import { clockShiftFor } from '../uploads/uploads.clock';
import { refuseIfAfterCutOff } from '../uploads/uploads.cutOff';
import { liveStateAfter } from './positions.live';
import { findTrackedSession } from './positions.model';
import { type ReceivedFix, storeUploads, type Upload } from './positions.store';
import { checkedFix, type FixBatch } from './positions.validation';

type UploadCall = Call<'uploader', FixBatch>;

/** Larger uploads are stored apart, so that a live fix never waits behind a backlog. */
const LARGEST_LIVE_UPLOAD = 20;
const BACKLOGS_AT_ONCE = 3;

function sortOut({ body, driver, context }: UploadCall, shiftMs: number) {
  const futureMs = context.now() + CLOCK_TOLERANCE;
  const fixes: ReceivedFix[] = [];
  const refused: FixesAnswer['refused'] = [];
  body.fixes.forEach((item, index) => {
    try {
      const fix = checkedFix(item);
      const ms = toEpochMs(fix.at) + shiftMs;
      const at = shiftMs === 0 ? fix.at : toInstant(ms);
      refuseIfAfterCutOff(driver, at);
      fixes.push({
        sessionId: body.vehicleSessionId,
        phoneAt: fix.at,
        future: ms > futureMs,
        ...fix,
        at,
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ index, error: toWireError(error) });
    }
  });
  return { fixes: sortedBy(fixes, ({ at }) => at), refused };
}

/** Looks first, so that only the first such upload waits for the company's write lock. */
async function flagSession({ scope, write, body }: UploadCall, name: FlagName) {
  const { id, flags } = await sessions.get(scope, body.vehicleSessionId, ANY_OWNER);
  if (!flags.includes(name)) await write((tx) => raiseFlag(tx, 'sessions', id, name));
}

export function createFixIntake(context: Context) {
  const store = (uploads: readonly Upload[]) => storeUploads(context.preparedSql, uploads);
  const storeLive = batched(store);
  const backlogs = new Semaphore(BACKLOGS_AT_ONCE);
  const storeBacklog = (upload: Upload) => backlogs.runExclusive(() => store([upload]));

  return async (call: UploadCall): Promise<FixesAnswer> => {
    const { driver, body } = call;
    const shiftMs = await clockShiftFor(context, driver, body.sentAt);
    const { companyId, operatorId, openSession } = driver;
    const { vehicleSessionId } = body;
    const session =
      openSession?.id === vehicleSessionId
        ? openSession
        : await findTrackedSession(context.sql, operatorId, vehicleSessionId);
    if (!session) throw notFound('session');
    const { fixes, refused } = sortOut(call, shiftMs);
    if (fixes.length === 0) return { refused };

    if (shiftMs !== 0) await flagSession(call, 'clock');
    if (driver.cutOffAt) await flagSession(call, 'after_cut_off');
    if (fixes.some(({ mocked }) => mocked)) await flagSession(call, 'mocked');

    const live = await liveStateAfter(context.sql, session, fixes);
    const upload = { companyId, sessionId: session.id, receivedAt: call.scope.now, fixes, ...live };
    await (fixes.length > LARGEST_LIVE_UPLOAD ? storeBacklog : storeLive)(upload);

    const position = live.trail.at(-1);
    if (position && position.at !== session.trail.at(-1)?.at) {
      context.live.positionToOffice(companyId, {
        vehicleId: session.vehicleId,
        operatorId: session.operatorId,
        vehicleSessionId,
        ...position,
      });
    }
    return { refused };
  };
}
