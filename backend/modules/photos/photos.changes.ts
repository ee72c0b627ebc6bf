import { addPhoto } from './photos.service';
import { photoTaken } from './photos.validation';

export const photoChanges = {
  'photo.add': { data: photoTaken, apply: addPhoto },
};
