import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG of `sourceUri` whose long edge is at most MAX_EDGE_PX. */
export async function compressPhoto(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  // `resize` also enlarges, so a smaller photo skips it.
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Five decoded camera photos exceed the memory of a low-end phone before garbage collection runs.
  [context, sourceImage, image].forEach((nativeObject) => nativeObject.release());
  return result;
}
