import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './resizePhoto';

test.each([
  [4_000, 3_000, [{ width: 1_600 }]],
  [3_000, 4_000, [{ height: 1_600 }]],
  [1_600, 900, []],
])('saves a %d x %d HEIC photo as JPEG with the resize steps %j', async (width, height, expectedSizes) => {
  const resize = jest.fn();
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///resized.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValueOnce({
    resize,
    renderAsync: async () => image,
    release: jest.fn(),
  });

  const file = await resizePhoto('file:///scale.heic');

  expect(file).toEqual({ uri: 'file:///resized.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});
