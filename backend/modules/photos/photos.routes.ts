import Joi from 'joi';

import { listRoute, periodOf } from '../../core/readRoutes';
import { driverRoute, officeRoute, uploadRoute } from '../../core/route';
import { id } from '../../core/schemas';
import { officePhotos } from './photos.model';
import { readPhotoFile, storePhotoFile, visibleTo } from './photos.service';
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
    summary: "Fetch a task's photo, or one from your own ticket",
    produces: PHOTO_MEDIA_TYPES,
    handle: ({ scope, driver, id }) => readPhotoFile(scope, id, visibleTo(driver.operatorId)),
  }),
  listRoute('/v1/office/photos', officePhotos, {
    summary: 'List photos',
    record: photoRecord,
    parameters: {
      parentId: [id.description('A task, ticket or weigh request'), 'r.parent_id = ?'],
      ...periodOf('taken_at'),
    },
  }),
  officeRoute('GET /v1/office/photos/:id/file', {
    summary: 'Fetch a photo',
    produces: PHOTO_MEDIA_TYPES,
    handle: ({ scope, id }) => readPhotoFile(scope, id),
  }),
];
