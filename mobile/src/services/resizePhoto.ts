import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from './adapters/types';

const MAX_SIDE_PX = 1_600;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG whose longer side is at most MAX_SIDE_PX. */
export async function resizePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIDE_PX) {
    context.resize(original.width >= original.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded bitmaps are large, and the JavaScript garbage collector frees them late.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
