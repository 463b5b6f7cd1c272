import type { PhotoSize } from './photoUrl';

export const JPEG_QUALITY_PERCENT = 70;

const SIZE_LIMITS: Record<PhotoSize, { maxEdgePx: number; maxBytes: number }> = {
  // Base64 adds a third, which keeps the whole upload request under 200 kB.
  full: { maxEdgePx: 1280, maxBytes: 148_000 },
  thumbnail: { maxEdgePx: 480, maxBytes: 20_000 },
};

/** At the last scale, even random noise fits the byte limit. */
const EDGE_SCALES = [1, 0.8, 0.64, 0.5, 0.35, 0.2];

/** Calls `encode` with a decreasing longest edge until its output fits the byte limit of `size`. */
export async function encodeWithinLimit<Output extends { byteLength: number }>(
  size: PhotoSize,
  encode: (maxEdgePx: number) => Promise<Output>,
): Promise<Output> {
  const { maxEdgePx, maxBytes } = SIZE_LIMITS[size];
  for (const scale of EDGE_SCALES) {
    const output = await encode(Math.round(maxEdgePx * scale));
    if (output.byteLength <= maxBytes) return output;
  }
  throw new Error(`The ${size} photo exceeds ${maxBytes} bytes at every scale`);
}
