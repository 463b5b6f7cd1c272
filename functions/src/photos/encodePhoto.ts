import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import { encodeWithinLimit, JPEG_QUALITY_PERCENT } from '@ayari/domain/photos/encodeWithinLimit';
import type { PhotoSize } from '@ayari/domain/photos/photoUrl';
import type { Sharp } from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

const SIZE_LIMIT_PARAMS = {
  megabytes: LIMITS.photoBytes / 2 ** 20,
  megapixels: LIMITS.photoPixels / 1_000_000,
};

function refuseUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** Checks the format and dimensions from the header, before any pixel is decoded. */
async function openImage(bytes: Buffer): Promise<Sharp> {
  if (bytes.length === 0) refuseUnreadable();
  if (bytes.length > LIMITS.photoBytes) throw new Refusal('photo_too_large', SIZE_LIMIT_PARAMS);

  // Imported on first use, so that the other functions do not load libvips on a cold start.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.photoPixels) throw new Refusal('photo_too_large', SIZE_LIMIT_PARAMS);
  return image;
}

function encodeSize(image: Sharp, size: PhotoSize): Promise<Buffer> {
  return encodeWithinLimit(size, (maxEdgePx) =>
    image
      .clone()
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY_PERCENT, mozjpeg: true })
      .toBuffer()
      .catch(refuseUnreadable),
  );
}

/** Re-encodes `bytes` as upright JPEGs. sharp drops all metadata, including the location. */
export async function encodePhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const image = await openImage(bytes);
  return { full: await encodeSize(image, 'full'), thumbnail: await encodeSize(image, 'thumbnail') };
}
