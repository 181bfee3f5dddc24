export interface PhotoSize {
  width: number;
  height: number;
}

/** Upright pixels. `JpegFile` is what the platform's `savePhotoFile` takes. */
export interface DecodedPhoto<JpegFile extends { size: number }> extends PhotoSize {
  /** `quality` is from 0 to 1. The result has no EXIF data. */
  encodeJpeg: (size: PhotoSize, quality: number) => Promise<JpegFile>;
  releasePixels: () => void;
}
