import { Semaphore } from 'async-mutex';

import { LIMITS } from '../../../domain/limits';
import { newPhoto } from '../../../domain/newRecords';
import type { Photo } from '../../../domain/records';
import type { ChangeHandler } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { HttpRefusal, invalid, notFound } from '../../core/errors';
import { tellOffice } from '../../core/officeEvents';
import { type Call, FileAnswer } from '../../core/route';
import { ANY_OWNER, ownedBy } from '../../core/table';
import { publish } from '../feed/feed.model';
import { taskOfDriver, workOnTask } from '../tasks/tasks.access';
import { refuseIfProofStands } from '../tasks/tasks.proof';
import { noteProof } from '../tasks/tasks.service';
import { tickets } from '../tickets/tickets.model';
import { weighs } from '../weighing/weighing.model';
import { keepFile, photoFiles, photos } from './photos.model';
import { photoMediaType } from './photos.validation';

const PARENT_KINDS = { task: 'task', ticket: 'ticket', weigh: 'weigh_request' } as const;

/** A ticket's photos are its author's alone. The others go with their task. */
async function audienceOf(
  scope: Scope,
  { parentType, parentId, operatorId }: Pick<Photo, 'parentType' | 'parentId' | 'operatorId'>,
) {
  if (parentType === 'task') return { rootId: parentId };
  if (parentType === 'ticket') return { rootId: parentId, operatorId };
  return { rootId: (await weighs.get(scope, parentId, ANY_OWNER)).taskId };
}

async function keepPhoto(write: Write, photo: ReturnType<typeof newPhoto>) {
  // Each phone holds to the limit by itself, and a driver may have used two while offline.
  const most = 2 * LIMITS.photosPerParent[photo.parentType];
  const earlier = await photos.all(write, {
    'r.parent_id = ? and r.removed_at is null': photo.parentId,
    'r.attempt = ?': photo.attempt,
    ...ownedBy(photo.operatorId),
  });
  if (earlier.length >= most)
    throw invalid(`This ${photo.parentType} already has ${most} photos of yours.`);
  await photos.insert(write, photo);
  await publish(write, 'photos', photo.id, await audienceOf(write, photo));
}

export const addPhoto: ChangeHandler<'photo.add'> = async (write, sent, { operatorId }) => {
  const { parentType, parentId } = sent.data;
  if (parentType !== 'task') {
    await (parentType === 'ticket' ? tickets : weighs).get(write, parentId, ownedBy(operatorId));
    await keepPhoto(write, newPhoto(sent, operatorId));
    return tellOffice(write, PARENT_KINDS[parentType], parentId);
  }
  const { task, change } = await workOnTask(write, operatorId, parentId, sent);
  await keepPhoto(write, newPhoto(change, operatorId, task));
  await noteProof(write, task);
};

/** The office can see that there was a photo, but a picture taken by mistake is not kept. */
export const removePhoto: ChangeHandler<'photo.remove'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const task = await taskOfDriver(write, operatorId, data.taskId, at);
  const photo = await photos.find(write, data.photoId, {
    "r.parent_type = 'task' and r.parent_id = ?": task.id,
  });
  if (!photo) return;
  refuseIfProofStands(task, photo, operatorId);
  await photos.update(write, photo.id, { removedAt: at, file: null, fileDeletedAt: write.now });
  await publish(write, 'photos', photo.id, { rootId: task.id });
  await noteProof(write, task);
};

/** A depot's photos all arrive when its lorries reach the Wi-Fi, and must not fill the pool. */
const fileWriters = new Semaphore(2);

/** Proof cannot be swapped: the first file stands, and sending it again changes nothing. */
export async function storePhotoFile({ scope, write, driver, id, body }: Call<'uploader', Buffer>) {
  const photo = await photos.get(scope, id, ownedBy(driver.operatorId));
  const audience = await audienceOf(scope, photo);
  const mediaType = photoMediaType(body);
  // Outside the company's lock. A failure after this is not acknowledged, and the retry publishes.
  if (!(await fileWriters.runExclusive(() => keepFile(scope.sql, id, mediaType, body))))
    throw new HttpRefusal(409, 'already_exists', 'This photo already has another file.');
  await write(async (tx) => {
    await publish(tx, 'photos', id, audience);
    tellOffice(tx, PARENT_KINDS[photo.parentType], photo.parentId);
  });
  return photos.get(scope, id, ANY_OWNER);
}

export async function readPhotoFile(scope: Scope, id: string) {
  const { mediaType, file, fileDeletedAt } = await photoFiles.get(scope, id);
  if (fileDeletedAt)
    throw new HttpRefusal(
      404,
      'file_deleted',
      `This photo's file was deleted at ${fileDeletedAt}.`,
    );
  if (!mediaType || !file)
    throw new HttpRefusal(404, 'not_uploaded', 'The phone has not sent this file yet.');
  return new FileAnswer(mediaType, file);
}

export async function readPhotoFileAsDriver({ scope, driver, id }: Call<'driver'>) {
  const photo = await photos.get(scope, id, ANY_OWNER);
  if (photo.operatorId !== driver.operatorId) {
    if (photo.parentType === 'ticket') throw notFound('photo');
    await taskOfDriver(scope, driver.operatorId, (await audienceOf(scope, photo)).rootId);
  }
  return readPhotoFile(scope, id);
}
