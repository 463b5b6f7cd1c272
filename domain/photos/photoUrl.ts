import { z } from 'zod/v3';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const PHOTO_URL_PREFIX = '/photo/';

/** 128 random bits, in hexadecimal. */
export const photoIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A path on the `photo` HTTP function, stored without a host. */
export const photoUrlSchema = z.string().regex(/^\/photo\/[0-9a-f]{32}$/, 'invalid');

export function toPhotoUrl(photoId: string): string {
  return `${PHOTO_URL_PREFIX}${photoId}`;
}

export function getPhotoId(url: string): string {
  return url.slice(PHOTO_URL_PREFIX.length);
}

/** The path to request, relative to the base address of the functions. */
export function getPhotoPath(url: string, size: PhotoSize): string {
  return size === 'full' ? url : `${url}?size=${size}`;
}
