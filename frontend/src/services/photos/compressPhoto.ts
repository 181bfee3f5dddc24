import { PHOTO_MAX_BYTES, PHOTO_MAX_SIDE_PX } from '@vadrouille/domain/photos/photo';

import type { DecodedPhoto } from './decodedPhoto';

/** Tried in order. The last one fits even a picture of pure noise. */
const ENCODING_STEPS = [
  { maxSidePx: PHOTO_MAX_SIDE_PX, quality: 0.85 },
  { maxSidePx: PHOTO_MAX_SIDE_PX, quality: 0.7 },
  { maxSidePx: PHOTO_MAX_SIDE_PX, quality: 0.5 },
  { maxSidePx: PHOTO_MAX_SIDE_PX / 2, quality: 0.7 },
];

/** Returns a JPEG within the size limits, never enlarged, and releases the pixels of `photo`. */
export async function compressPhoto<JpegFile extends { size: number }>(
  photo: DecodedPhoto<JpegFile>,
): Promise<JpegFile> {
  try {
    for (const { maxSidePx, quality } of ENCODING_STEPS) {
      const scale = Math.min(1, maxSidePx / Math.max(photo.width, photo.height));
      const scaleSide = (sidePx: number): number => Math.max(1, Math.round(sidePx * scale));
      const size = { width: scaleSide(photo.width), height: scaleSide(photo.height) };
      const file = await photo.encodeJpeg(size, quality);
      if (file.size <= PHOTO_MAX_BYTES) return file;
    }
    throw new Error(`No encoding step fits PHOTO_MAX_BYTES (${PHOTO_MAX_BYTES})`);
  } finally {
    photo.releasePixels();
  }
}
