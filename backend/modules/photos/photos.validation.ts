import { disableTypes, imageSize, types } from 'image-size';

import type { ChangeData } from '../../../domain/changes';
import { PHOTO_PARENTS, type Photo } from '../../../domain/records';
import { HttpRefusal } from '../../core/errors';
import { id, instant, name, oneOf, place, shape } from '../../core/schemas';
import { proofFields } from '../proof/proof.validation';
import { ofAttempt, withRealPlace } from '../tasks/tasks.validation';

const MEDIA_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };
export const PHOTO_MEDIA_TYPES = Object.values(MEDIA_TYPES);

disableTypes(types.filter((type) => !(type in MEDIA_TYPES)));

/** A file that never states its size is searched byte by byte, so only this much is looked at. */
const HEADER_BYTES = 256 * 1024;

/** Judged from the bytes, never from the header that came with them. */
export function photoMediaType(file: Buffer): string {
  try {
    return MEDIA_TYPES[imageSize(file.subarray(0, HEADER_BYTES)).type!]!;
  } catch {
    throw new HttpRefusal(415, 'not_a_photo', 'The file is not a JPEG or PNG picture.');
  }
}

const fields = { parentType: oneOf(PHOTO_PARENTS), parentId: id, ...place };

export const photoTaken = withRealPlace(
  shape<ChangeData['photo.add']>({ ...fields, ...ofAttempt, photoId: id }),
);

export const photoRemoved = shape<ChangeData['photo.remove']>({ photoId: id, taskId: id });

export const photoRecord = shape<Photo>({
  ...fields,
  ...proofFields,
  removedAt: instant.allow(null),
  takenAt: instant,
  remoteUrl: name.allow(null).description('The path of the file on this API, once it has arrived'),
  uploadState: oneOf(['pending', 'uploaded', 'deleted']),
});
