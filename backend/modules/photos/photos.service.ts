import { Semaphore } from 'async-mutex';

import { LIMITS } from '../../../domain/limits';
import { newPhoto } from '../../../domain/newRecords';
import type { Photo } from '../../../domain/records';
import type { Scope } from '../../core/context';
import { HttpRefusal, invalid } from '../../core/errors';
import { type Call, FileAnswer } from '../../core/route';
import { ANY_OWNER, ownedBy, type Filters } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { publish } from '../feed/feed.model';
import { tasks } from '../tasks/tasks.model';
import { tickets } from '../tickets/tickets.model';
import { weighs } from '../weighing/weighing.model';
import { keepFile, photoFiles, photos } from './photos.model';
import { photoMediaType } from './photos.validation';

/** A ticket's photos are its author's alone. A task's are for whoever drives it next as well. */
export const visibleTo = (operatorId: string) => ({
  "r.parent_type <> 'ticket' or r.operator_id = ?": operatorId,
});

async function audienceOf(
  scope: Scope,
  photo: Pick<Photo, 'parentType' | 'parentId'>,
  operatorId: string,
) {
  const { parentType, parentId } = photo;
  if (parentType === 'task') return { rootId: (await tasks.get(scope, parentId)).id };
  if (parentType === 'weigh')
    return { rootId: (await weighs.get(scope, parentId, ANY_OWNER)).taskId };
  return { rootId: (await tickets.get(scope, parentId, ownedBy(operatorId))).id, operatorId };
}

export const addPhoto: ChangeHandler<'photo.add'> = async (write, change, { operatorId }) => {
  const photo = newPhoto(change);
  const audience = await audienceOf(write, photo, operatorId);
  // Each phone holds to the limit by itself, and a driver may have used two while offline.
  const most = 2 * LIMITS.photosPerParent[photo.parentType];
  const earlier = await photos.all(write, {
    'r.parent_id = ?': photo.parentId,
    ...ownedBy(operatorId),
  });
  if (earlier.length >= most)
    throw invalid(`This ${photo.parentType} already has ${most} photos of yours.`);
  await photos.insert(write, { ...photo, operatorId });
  await publish(write, 'photos', photo.id, audience);
};

/** A depot's photos all arrive when its lorries reach the Wi-Fi, and must not fill the pool. */
const fileWriters = new Semaphore(2);

/** Proof cannot be swapped: the first file stands, and sending it again changes nothing. */
export async function storePhotoFile({ scope, write, driver, id, body }: Call<'uploader', Buffer>) {
  const { operatorId } = driver;
  const photo = await photos.get(scope, id, ownedBy(operatorId));
  const audience = await audienceOf(scope, photo, operatorId);
  const mediaType = photoMediaType(body);
  // Outside the company's lock. A failure after this is not acknowledged, and the retry publishes.
  if (!(await fileWriters.runExclusive(() => keepFile(scope.sql, id, mediaType, body))))
    throw new HttpRefusal(409, 'already_exists', 'This photo already has another file.');
  await write((tx) => publish(tx, 'photos', id, audience));
  return photos.get(scope, id, ANY_OWNER);
}

export async function readPhotoFile(scope: Scope, id: string, filters?: Filters) {
  const { mediaType, file } = await photoFiles.get(scope, id, filters);
  if (!mediaType || !file)
    throw new HttpRefusal(404, 'not_uploaded', 'The phone has not sent this file yet.');
  return new FileAnswer(mediaType, file);
}
