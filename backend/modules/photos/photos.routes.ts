import Joi from 'joi';

import { listRoute, periodOf } from '../../core/readRoutes';
import { driverRoute, officeRoute, uploadRoute } from '../../core/route';
import { id } from '../../core/schemas';
import { removedFilter } from '../proof/proof.validation';
import { officePhotos } from './photos.model';
import { readPhotoFile, readPhotoFileAsDriver, storePhotoFile } from './photos.service';
import { PHOTO_MEDIA_TYPES, photoRecord } from './photos.validation';

export const photoRoutes = [
  uploadRoute('PUT /v1/photos/:id/file', {
    summary: 'Send the file of a photo that a photo.add change announced',
    accepts: PHOTO_MEDIA_TYPES,
    body: Joi.binary(),
    answer: photoRecord,
    handle: storePhotoFile,
  }),
  driverRoute('GET /v1/photos/:id/file', {
    summary: 'Fetch your own photo, or one of a task on a vehicle that you held in the last 24 h',
    produces: PHOTO_MEDIA_TYPES,
    handle: readPhotoFileAsDriver,
  }),
  listRoute('/v1/office/photos', officePhotos, {
    summary: 'List photos',
    record: photoRecord,
    parameters: {
      parentId: [id.description('A task, ticket or weigh request'), 'r.parent_id = ?'],
      removed: removedFilter,
      ...periodOf('taken_at'),
    },
  }),
  officeRoute('GET /v1/office/photos/:id/file', {
    summary: 'Fetch a photo',
    produces: PHOTO_MEDIA_TYPES,
    handle: ({ scope, id }) => readPhotoFile(scope, id),
  }),
];
