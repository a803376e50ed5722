import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, storedSize, type Capture } from './capture';

/** Redraws a picture as a small JPEG, which any platform can show and which has no location tags. */
export async function readPicture(uri: string): Promise<Capture> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once it is upright: the size that a picker reports can ignore the camera's rotation.
  const upright = await context.renderAsync();
  const resized = await context.resize(storedSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, upright, resized].forEach((held) => held.release());
  return { mimeType: 'image/jpeg', bytes: await new File(saved.uri).bytes() };
}
