import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

/** 48 points at 3×. WidgetKit limits an extension's memory and refuses large images. */
const AVATAR_SIDE = 144;

async function cropToSquare(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const side = Math.min(width, height);
    const square = await context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: AVATAR_SIDE, height: AVATAR_SIDE })
      .renderAsync();
    return await square
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })
      .finally(() => square.release());
  } finally {
    context.release();
  }
}

/**
 * Resolves with the center square of the photo at `uri` as a base64 JPEG. Resolves with `null` if
 * there is no photo or it is unreadable, so that the widget still updates and shows the initial.
 */
export async function encodeAvatarImage(uri: string | null): Promise<string | null> {
  if (!uri) return null;
  try {
    const image = await cropToSquare(uri);
    new File(image.uri).delete();
    return image.base64 ?? null;
  } catch (error) {
    console.warn(error);
    return null;
  }
}
