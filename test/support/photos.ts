import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';
import type { ServerHelpers } from './serverHelpers';

export function createPlainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** The worst case for JPEG. A fixed AES keystream makes the noise the same on every run. */
export function createNoiseImage(width: number, height: number) {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const pixels = cipher.update(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** A noisy portrait photo as a camera stores it: sideways pixels, an orientation and a location. */
export function createCameraPhoto(width = 4000, height = 3000): Promise<Buffer> {
  return createNoiseImage(width / 4, height / 4)
    .resize(width, height, { kernel: 'nearest' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 27/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** Uploads a small photo as `uid`, and returns its URL. */
export async function uploadTestPhoto(server: ServerHelpers, uid: string): Promise<string> {
  const bytes = await createPlainImage().jpeg().toBuffer();
  const { url } = await server.call(uid, 'uploadPhoto', { base64: bytes.toString('base64') });
  return url;
}
