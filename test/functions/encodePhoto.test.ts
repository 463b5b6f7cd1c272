import { LIMITS } from '@ayari/domain/limits';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { encodePhoto } from '../../functions/src/photos/encodePhoto';
import { createCameraPhoto, createNoiseImage, createPlainImage } from '../support/photos';

describe('encodePhoto', () => {
  it('turns a sideways photo upright', async () => {
    const { full } = await encodePhoto(await createCameraPhoto(400, 300));
    expect(await sharp(full).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  it.each(['full', 'thumbnail'] as const)('drops the location from the %s size', async (size) => {
    const original = await createCameraPhoto(400, 300);
    const files = await encodePhoto(original);
    expect((await sharp(original).metadata()).exif).toBeDefined();
    expect((await sharp(files[size]).metadata()).exif).toBeUndefined();
  });

  it('fits random noise within the byte limits', async () => {
    const files = await encodePhoto(await createNoiseImage(1280, 1280).jpeg().toBuffer());
    expect(files.full.length).toBeLessThanOrEqual(148_000);
    expect(files.thumbnail.length).toBeLessThanOrEqual(20_000);
  });

  it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const { full } = await encodePhoto(await createPlainImage().toFormat(format).toBuffer());
    expect((await sharp(full).metadata()).format).toBe('jpeg');
  });

  it.each([
    ['an empty file', ''],
    ['a document', '%PDF-1.7 receipt'],
    ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_name, content) => {
    await expect(encodePhoto(Buffer.from(content))).rejects.toMatchObject({
      code: 'photo_unreadable',
    });
  });

  it('refuses a truncated JPEG', async () => {
    const original = await createCameraPhoto(400, 300);
    await expect(encodePhoto(original.subarray(0, original.length / 2))).rejects.toMatchObject({
      code: 'photo_unreadable',
    });
  });

  it('refuses a file past the byte limit', async () => {
    await expect(encodePhoto(Buffer.alloc(LIMITS.photoBytes + 1))).rejects.toMatchObject({
      code: 'photo_too_large',
      params: { megabytes: 2 },
    });
  });

  it('refuses a small file past the pixel limit', async () => {
    const original = await createPlainImage(5001, 5000).jpeg().toBuffer();
    await expect(encodePhoto(original)).rejects.toMatchObject({
      code: 'photo_too_large',
      params: { megapixels: 25 },
    });
  });
});
