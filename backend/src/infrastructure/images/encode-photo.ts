import { PHOTO_MAX_SIDE_PX, THUMBNAIL_MAX_SIDE_PX } from '@vadrouille/domain/photos/photo';
import sharp, { type OutputInfo } from 'sharp';

/** Larger images are refused from their header, before any pixel is decoded. */
const MAX_INPUT_PIXEL_COUNT = 60_000_000;
const JPEG_QUALITY = 80;

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  /** Dimensions of `full`, in pixels. */
  width: number;
  height: number;
}

function encodeJpeg(input: Buffer, maxSidePx: number): Promise<{ data: Buffer; info: OutputInfo }> {
  return sharp(input, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

/** Re-encodes `input` as upright JPEGs with no metadata. Rejects when it cannot be decoded. */
export async function encodePhoto(input: Buffer): Promise<EncodedPhoto> {
  const { data: full, info } = await encodeJpeg(input, PHOTO_MAX_SIDE_PX);
  const { data: thumbnail } = await encodeJpeg(full, THUMBNAIL_MAX_SIDE_PX);
  return { full, thumbnail, width: info.width, height: info.height };
}
