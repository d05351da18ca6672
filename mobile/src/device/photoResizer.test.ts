import { ImageManipulator } from 'expo-image-manipulator';

import { photoResizer } from './photoResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved file's URI names its size and format. Returns the native objects not yet released. */
function mockSourceImage(sourceSize, saveError?) {
  const liveObjects = new Set();
  function createNativeObject(members) {
    const nativeObject = { ...members, release: () => liveObjects.delete(nativeObject) };
    liveObjects.add(nativeObject);
    return nativeObject;
  }

  let size = sourceSize;
  const context = createNativeObject({
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () =>
      createNativeObject({
        ...size,
        async saveAsync({ format }) {
          if (saveError) throw saveError;
          return { uri: `${size.width}x${size.height}.${format}` };
        },
      }),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return liveObjects;
}

test.each([
  [4032, 3024, '1600x1200.jpeg'],
  [3024, 4032, '1200x1600.jpeg'],
  [800, 600, '800x600.jpeg'],
])('resizeToJpeg saves a %d x %d photo as %s', async (width, height, expectedUri) => {
  mockSourceImage({ width, height });

  expect(await photoResizer.resizeToJpeg('photo.heic', 1600)).toEqual({ uri: expectedUri });
});

test('resizeToJpeg releases the decoded images when saving fails', async () => {
  const liveObjects = mockSourceImage({ width: 4032, height: 3024 }, new Error('disk full'));

  await expect(photoResizer.resizeToJpeg('photo.heic', 1600)).rejects.toThrow('disk full');

  expect(liveObjects.size).toBe(0);
});
