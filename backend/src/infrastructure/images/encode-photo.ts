import {
  PHOTO_MAX_BYTES,
  PHOTO_MAX_SIDE_PX,
  THUMBNAIL_MAX_SIDE_PX,
  UPLOAD_MAX_PIXEL_COUNT,
} from '@vadrouille/domain/photos/photo';
import type { OutputInfo } from 'sharp';

import { openImage } from './open-image';

const JPEG_QUALITY = 80;

/** Quality drops by this much until the file fits in `PHOTO_MAX_BYTES`. */
const JPEG_QUALITY_STEP = 15;

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  /** Dimensions of `full`, in pixels. */
  width: number;
  height: number;
}

async function encodeJpeg(
  input: Buffer,
  maxSidePx: number,
  quality = JPEG_QUALITY,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const image = await openImage(input, {
    autoOrient: true,
    limitInputPixels: UPLOAD_MAX_PIXEL_COUNT,
  });
  const output = await image
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return output.data.length > PHOTO_MAX_BYTES && quality > JPEG_QUALITY_STEP
    ? encodeJpeg(input, maxSidePx, quality - JPEG_QUALITY_STEP)
    : output;
}

/** Re-encodes `input` as upright JPEGs with no metadata. Rejects when it cannot be decoded. */
export async function encodePhoto(input: Buffer): Promise<EncodedPhoto> {
  const { data: full, info } = await encodeJpeg(input, PHOTO_MAX_SIDE_PX);
  const { data: thumbnail } = await encodeJpeg(full, THUMBNAIL_MAX_SIDE_PX);
  return { full, thumbnail, width: info.width, height: info.height };
}
