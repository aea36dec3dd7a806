import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '../PhotoService';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function preparePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let scaled: ImageRef | undefined;
  try {
    // Rendering first gives the size after EXIF rotation. `resize` would enlarge a smaller image.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_EDGE_PX) {
      const size = original.width >= original.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX };
      scaled = await context.resize(size).renderAsync();
    }
    const saved = await (scaled ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return saved.uri;
  } finally {
    scaled?.release();
    original?.release();
    context.release();
  }
}

async function pickPhotos(maxCount: number): Promise<string[]> {
  // The system picker runs outside the app, so it needs no permission.
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export function createPhotoService(): PhotoService {
  return { preparePhoto, pickPhotos };
}
