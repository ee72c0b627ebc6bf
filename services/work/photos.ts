import type { Action } from '../../domain/changes';
import { where } from '../../domain/collections';
import { LIMITS } from '../../domain/limits';
import type { Photo } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { countsFor } from '../../domain/tasks';
import type { WorkContext } from './workContext';

/** The changes that attach kept files to a record. */
export function attachPhotos(
  { records, whereabouts }: WorkContext,
  parent: Pick<Photo, 'parentType' | 'parentId' | 'attempt'>,
  photoIds: string[],
): Action<'photo.add'>[] {
  const most = LIMITS.photosPerParent[parent.parentType];
  const attached = where(
    records().photos,
    (photo) => photo.parentId === parent.parentId && countsFor(photo, parent),
  );
  if (attached.length + photoIds.length > most) {
    throw new Refusal(
      'too_many_photos',
      `A ${parent.parentType} takes up to ${most} photos.`,
      'photos',
    );
  }
  return photoIds.map((photoId) => ({
    type: 'photo.add',
    data: { photoId, ...parent, ...whereabouts.lately() },
  }));
}

export function createPhotos({ api, device: { photoFiles, newId }, token }: WorkContext) {
  return {
    /** Stores a picture from the camera, and resolves to the id to attach it by. */
    async keep(cameraUri: string) {
      const photoId = newId();
      await photoFiles.keep(photoId, cameraUri);
      return photoId;
    },

    /** For an image view: the phone's own copy while there is one, and then the server's. */
    async source(photoId: string, remoteUrl: string | null) {
      const uri = await photoFiles.uri(photoId);
      if (uri) return { uri };
      return remoteUrl ? api.photoSource(await token(), remoteUrl) : null;
    },
  };
}
