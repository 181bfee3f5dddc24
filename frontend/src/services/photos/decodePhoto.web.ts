import type { ImagePickerAsset } from 'expo-image-picker';

import { COLORS } from '@/theme/colors';

import type { DecodedPhoto, PhotoSize } from './decodedPhoto';

/** Uses a canvas, because expo-image-manipulator resamples in JavaScript and blocks the page. */
export async function decodePhoto({ uri }: ImagePickerAsset): Promise<DecodedPhoto<Blob>> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  async function encodeJpeg({ width, height }: PhotoSize, quality: number): Promise<Blob> {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`No 2d context for width (${width}) and height (${height})`);
    // JPEG has no alpha channel, and transparent pixels would turn black.
    context.fillStyle = COLORS.light.surface;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return canvas.convertToBlob({ type: 'image/jpeg', quality });
  }

  return {
    width: image.naturalWidth,
    height: image.naturalHeight,
    encodeJpeg,
    releasePixels: () => URL.revokeObjectURL(uri),
  };
}
