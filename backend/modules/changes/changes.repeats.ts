import { DATABASE_RESTORED } from '../../../domain/refusedWork';
import type { ChangeResult } from '../../../domain/wire';
import type { Sql } from '../../core/database';
import { HttpRefusal } from '../../core/errors';
import type { Call } from '../../core/route';
import { ownedBy } from '../../core/table';
import { readDatabaseId } from '../feed/databaseId';
import { photos } from '../photos/photos.model';
import { checkedChange, type Batch } from './changes.validation';

/** New changes must not overtake the older ones that a restore has lost. */
export async function refuseIfRestored(sql: Sql, databaseId?: string) {
  if (databaseId === undefined || databaseId === (await readDatabaseId(sql))) return;
  const message = 'The database has been restored. Send your earlier work again first.';
  throw new HttpRefusal(409, DATABASE_RESTORED, message);
}

/** Saves a fleet from uploading two days of photos again after a restore that lost an hour's. */
export async function markingHeldFiles(call: Call<'uploader', Batch>, results: ChangeResult[]) {
  const photoIds = results.map(({ status }, index) => {
    const repeat = status === 'duplicate' ? checkedChange(call.body.changes[index]) : null;
    return repeat?.type === 'photo.add' ? repeat.data.photoId : null;
  });
  const repeated = photoIds.filter((id) => id !== null);
  if (repeated.length === 0) return results;
  const held = await photos.all(call.scope, {
    'r.id = any(?::uuid[]) and r.file is not null': repeated,
    ...ownedBy(call.driver.operatorId),
  });
  return results.map((result, index) =>
    held.some(({ id }) => id === photoIds[index]) ? { ...result, hasFile: true } : result,
  );
}
