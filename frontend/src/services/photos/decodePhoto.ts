import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { DecodedPhoto, PhotoSize } from './decodedPhoto';

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** The size comes from the pixels: the picker's may be 0, or precede the EXIF rotation. */
export async function decodePhoto({ uri }: ImagePickerAsset): Promise<DecodedPhoto<File>> {
  const image = await renderImage(ImageManipulator.manipulate(uri));

  async function encodeJpeg(size: PhotoSize, quality: number): Promise<File> {
    const resizedImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
    const result = await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => resizedImage.release());
    return new File(result.uri);
  }

  return {
    width: image.width,
    height: image.height,
    encodeJpeg,
    releasePixels: () => image.release(),
  };
}
