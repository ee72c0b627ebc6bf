import { REFUSED_WORK_LIMITS, type LeftWork } from '../../../domain/refusedWork';
import type { WireError } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import { HttpRefusal } from '../../core/errors';
import type { Call } from '../../core/route';
import { id as uuid } from '../../core/schemas';
import { ownedBy } from '../../core/table';
import { sha256 } from '../../core/tokens';
import { refusedWork, storeFile, storeRefused, type RefusedRow } from './refusedWork.model';

export interface Refused {
  change: unknown;
  error: WireError;
}

const noRoom = () =>
  new HttpRefusal(
    409,
    'refused_work_full',
    'The office holds as much of your refused work as it can. This stays on the phone.',
  );

function rowOf({ change, error }: Refused): RefusedRow {
  const { charactersPerItem } = REFUSED_WORK_LIMITS;
  const text = JSON.stringify(change);
  const sentId = uuid.required().validate((change as { id?: unknown } | null)?.id);
  return {
    changeId: sentId.error ? sha256(text).toString('hex', 0, 16) : sentId.value,
    change:
      text.length > charactersPerItem ? JSON.stringify(text.slice(0, charactersPerItem)) : text,
    error,
  };
}

/** Keeps what a phone has yet to give up on, as far as there is room. */
export async function keepRefused(write: Write, operatorId: string, refused: Refused[]) {
  const rows = new Map(refused.map(rowOf).map((row) => [row.changeId, row]));
  if (rows.size > 0) await storeRefused(write, operatorId, [...rows.values()]);
}

export const takeLeftWork = ({ write, driver: { operatorId }, body }: Call<'uploader', LeftWork>) =>
  write(async (tx) => {
    const [stored] = await storeRefused(tx, operatorId, [rowOf(body)], true);
    if (!stored) throw noRoom();
    return refusedWork.update(tx, stored.id, { madeBy: body.madeBy });
  });

export const takeLeftFile = ({
  write,
  driver: { operatorId },
  id,
  body,
}: Call<'uploader', Buffer>) =>
  write(async (tx) => {
    const isStored = await storeFile(tx, operatorId, id, body);
    const work = await refusedWork.get(tx, id, ownedBy(operatorId));
    if (!isStored) throw noRoom();
    return work;
  });
