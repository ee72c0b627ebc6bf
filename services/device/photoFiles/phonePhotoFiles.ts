import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFiles } from './photoFiles';

/** Enough to read a printed weighbridge ticket. */
const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;
const EXTENSION = '.jpg';
const AMPLE_ROOM_BYTES = 100 * 1024 * 1024;

// Worked out at each use and never stored: iOS moves the documents folder on every update.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (photoId: string) => new File(folder(), photoId + EXTENSION);

async function shrink(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded picture takes tens of megabytes, too much to leave to the garbage collector.
  const decoded: { release(): void }[] = [context];
  const render = async () => {
    const image = await context.renderAsync();
    decoded.push(image);
    return image;
  };
  try {
    const { width, height } = await render();
    if (Math.max(width, height) > LONGEST_SIDE_PX) {
      context.resize(width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
    }
    const image = await render();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(saved.uri);
  } finally {
    decoded.forEach((picture) => picture.release());
  }
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const phonePhotoFiles: PhotoFiles = {
  async keep(photoId, cameraUri) {
    const shrunk = await shrink(cameraUri);
    folder().create({ idempotent: true });
    await shrunk.move(fileOf(photoId), { overwrite: true });
    discard(new File(cameraUri));
  },

  async uri(photoId) {
    const file = fileOf(photoId);
    return file.exists ? file.uri : null;
  },

  async read(photoId) {
    const file = fileOf(photoId);
    return file.exists ? file.bytes() : null;
  },

  remove: async (photoId) => discard(fileOf(photoId)),

  hasRoom: async () => Paths.availableDiskSpace >= AMPLE_ROOM_BYTES,

  async list() {
    const names = folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
    return names
      .filter((name) => name.endsWith(EXTENSION))
      .map((name) => name.slice(0, -EXTENSION.length));
  },
};
