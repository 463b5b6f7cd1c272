import { encodeWithinLimit, JPEG_QUALITY_PERCENT } from '@ayari/domain/photos/encodeWithinLimit';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalPhoto, PhotoSource } from '../types/photos';

/** On iOS the picker answers before its exit animation, during which no modal can be dismissed. */
const IOS_PICKER_EXIT_MS = 600;

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Returns no URIs if the user cancels. The system photo picker needs no permission. */
export async function pickPhotoUris(source: PhotoSource, maxCount: number): Promise<string[]> {
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        });
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_EXIT_MS));
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Frees the bitmap as soon as `operation` ends: a 12-megapixel one occupies 48 MB. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  operation: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await operation(image);
  } finally {
    image.release();
    context.release();
  }
}

function encodeJpeg(source: ImageRef, maxEdgePx: number) {
  const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
  const context = ImageManipulator.manipulate(source).resize({
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  });
  return withRenderedImage(context, async (image) => {
    const { base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY_PERCENT / 100,
      base64: true,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return { photo: { base64, width, height }, byteLength: (base64.length * 3) / 4 };
  });
}

/**
 * Decoding applies the EXIF orientation, and encoding writes pixels only, so the location never
 * leaves the phone. Rejects if `uri` is not an image.
 */
export function shrinkPhoto(uri: string): Promise<LocalPhoto> {
  return withRenderedImage(ImageManipulator.manipulate(uri), async (source) => {
    const { photo } = await encodeWithinLimit('full', (maxEdgePx) => encodeJpeg(source, maxEdgePx));
    return photo;
  });
}
