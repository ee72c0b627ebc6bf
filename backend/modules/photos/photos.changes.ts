import { addPhoto, removePhoto } from './photos.service';
import { photoRemoved, photoTaken } from './photos.validation';

export const photoChanges = {
  'photo.add': { data: photoTaken, apply: addPhoto },
  'photo.remove': { data: photoRemoved, apply: removePhoto },
};
