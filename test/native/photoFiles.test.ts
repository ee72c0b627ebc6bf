import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { phonePhotoFiles } from '../../services/device/photoFiles/phonePhotoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function inCache(name: string): File {
  const file = new File(Paths.cache, name);
  file.write(JPEG);
  return file;
}

function takePicture(width = 4000, height = 3000) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: inCache('shrunk.jpg').uri })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { uri: inCache('camera.jpg').uri, context, image };
}

afterEach(() => [...Paths.document.list(), ...Paths.cache.list()].forEach((item) => item.delete()));

test('a photo leaves the cache for the documents folder, and stays until removed', async () => {
  await phonePhotoFiles.keep('first', takePicture().uri);
  await phonePhotoFiles.keep('second', takePicture().uri);

  expect(Paths.cache.list()).toEqual([]);
  expect(await phonePhotoFiles.uri('first')).toBe(`${Paths.document.uri}photos/first.jpg`);
  expect(await phonePhotoFiles.read('first')).toEqual(JPEG);

  await phonePhotoFiles.remove('first');
  expect(await phonePhotoFiles.list()).toEqual(['second']);
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1280, 960, []],
])('a picture of %i by %i is resized with %j', async (width, height, resizes) => {
  const { uri, context, image } = takePicture(width, height);
  await phonePhotoFiles.keep('photo', uri);
  expect(context.resize.mock.calls).toEqual(resizes);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('a full disk is reported, with the picture left for another try and memory freed', async () => {
  const { uri, context, image } = takePicture();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(phonePhotoFiles.keep('photo', uri)).rejects.toThrow('No space');
  expect(new File(uri).exists).toBe(true);
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('a phone with no photos yet has none to list, show, read or remove', async () => {
  expect(await phonePhotoFiles.list()).toEqual([]);
  expect(await phonePhotoFiles.uri('photo')).toBeNull();
  expect(await phonePhotoFiles.read('photo')).toBeNull();
  await expect(phonePhotoFiles.remove('photo')).resolves.toBeUndefined();
});

test('the camera has room while the disk has 100 MB free', async () => {
  expect(await phonePhotoFiles.hasRoom()).toBe(true);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(99_000_000);
  expect(await phonePhotoFiles.hasRoom()).toBe(false);
});
