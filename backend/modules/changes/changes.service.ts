import type { Change, ChangeType } from '../../../domain/changes';
import { Refusal } from '../../../domain/refusal';
import type { ChangeResult, ChangesAnswer } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { toWireError } from '../../core/errors';
import type { Call } from '../../core/route';
import { keepRefused, type Refused } from '../refusedWork/refusedWork.service';
import { clockShiftFor } from '../uploads/uploads.clock';
import { timedChange, type UploadClock } from '../uploads/uploads.timing';
import { markingHeldFiles, refuseIfRestored } from './changes.repeats';
import { CHANGE_TYPES } from './changes.types';
import { checkedChange, type Batch } from './changes.validation';

/** One phone's backlog lets go of the company's lock this often. */
const CHANGES_PER_TRANSACTION = 25;

const SERVER_ERROR = { code: 'server_error', message: 'The server failed while applying this.' };

/** False if the id was applied before. It commits with the change's effect, or not at all. */
async function claimChangeId(write: Write, operatorId: string, change: Change, shiftMs: number) {
  const claimed = await write.sql.rows(
    `insert into applied_changes (operator_id, id, type, phone_at, clock_shift_ms, data, received_at)
     values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing returning id`,
    [operatorId, change.id, change.type, change.at, shiftMs, change.data, write.now],
  );
  return claimed.length > 0;
}

const runHandler = <T extends ChangeType>(write: Write, change: Change<T>, driver: Driver) =>
  CHANGE_TYPES[change.type].apply(write, change, driver);

async function applyChange(write: Write, driver: Driver, asSent: Change, clock: UploadClock) {
  if (!(await claimChangeId(write, driver.operatorId, asSent, clock.shiftMs))) return 'duplicate';
  await runHandler(write, await timedChange(write, driver, asSent, clock), driver);
  return 'applied';
}

async function resultFor(
  write: Write,
  driver: Driver,
  item: unknown,
  clock: UploadClock,
): Promise<ChangeResult> {
  const sentId = (item as { id?: unknown } | null)?.id;
  const id = typeof sentId === 'string' ? sentId : '';
  try {
    const change = checkedChange(item);
    return { id, status: await write.attempt(() => applyChange(write, driver, change, clock)) };
  } catch (error) {
    if (error instanceof Refusal) return { id, status: 'refused', error: toWireError(error) };
    throw error;
  }
}

async function applyInOneWrite(call: Call<'uploader'>, items: unknown[], clock: UploadClock) {
  const { operatorId } = call.driver;
  const results: ChangeResult[] = [];
  let underWay: Refused[] = [];
  try {
    await call.write(async (write) => {
      for (const change of items) {
        underWay = [{ change, error: SERVER_ERROR }];
        results.push(await resultFor(write, call.driver, change, clock));
      }
      underWay = [];
      const refused = results.flatMap(({ error }, at) =>
        error ? { change: items[at], error } : [],
      );
      await keepRefused(write, operatorId, refused);
    });
  } catch (error) {
    // The phone will try again, but the office should see an item that fails every time.
    if (underWay.length > 0)
      await Promise.allSettled([call.write((write) => keepRefused(write, operatorId, underWay))]);
    throw error;
  }
  return results;
}

export async function applyChanges(call: Call<'uploader', Batch>): Promise<ChangesAnswer> {
  const { context, driver, body } = call;
  await refuseIfRestored(context.sql, body.databaseId);
  const shiftMs = await clockShiftFor(context, driver, body.sentAt);
  const clock = { shiftMs, unchecked: body.clockUnchecked };
  const results: ChangeResult[] = [];
  while (results.length < body.changes.length) {
    const items = body.changes.slice(results.length, results.length + CHANGES_PER_TRANSACTION);
    results.push(...(await applyInOneWrite(call, items, clock)));
  }
  return { results: await markingHeldFiles(call, results) };
}
