import { type PhotoFileError, UPLOAD_MAX_PIXEL_COUNT } from '@vadrouille/domain/photos/photo';

import { InvalidInputError } from '../../http/http-error';
import { type EncodedPhoto, encodePhoto } from '../../infrastructure/images/encode-photo';
import { openImage } from '../../infrastructure/images/open-image';
import { enqueueEncode } from './encode-queue';

const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];

function createFileError(code: PhotoFileError, message: string): InvalidInputError {
  return new InvalidInputError(message, { file: code });
}

/** Checks the header of `file` before it decodes any pixel. An unusable file is a 422. */
export async function encodeUpload(file: Buffer): Promise<EncodedPhoto> {
  if (file.length === 0) throw createFileError('required', 'file must not be empty');
  const image = await openImage(file, { limitInputPixels: false });
  const metadata = await image.metadata().catch(() => undefined);
  if (!metadata || !UPLOAD_FORMATS.includes(metadata.format)) {
    throw createFileError(
      'unsupported_format',
      `file format (${metadata?.format ?? 'unknown'}) must be one of ${UPLOAD_FORMATS.join(', ')}`,
    );
  }
  const { width, height } = metadata;
  if (width * height > UPLOAD_MAX_PIXEL_COUNT) {
    throw createFileError(
      'too_many_pixels',
      `file (${width} × ${height}) must have at most ${UPLOAD_MAX_PIXEL_COUNT} pixels`,
    );
  }
  return enqueueEncode(width * height, () =>
    encodePhoto(file).catch((error: Error) => {
      throw createFileError('corrupt_image', `file cannot be decoded: ${error.message}`);
    }),
  );
}
