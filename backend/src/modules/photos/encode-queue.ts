import { PHOTO_MAX_SIDE_PX } from '@vadrouille/domain/photos/photo';
import pLimit from 'p-limit';

import { OverloadError } from '../../http/http-error';

/** The app resizes a photo before it uploads it, so only other clients send more pixels. */
const SMALL_IMAGE_MAX_PIXEL_COUNT = PHOTO_MAX_SIDE_PX ** 2;

/** Together, the queues use three of libuv's four threads, and leave one for files and zlib. */
const SMALL_IMAGE_QUEUE = { limit: pLimit(2), maxLength: 128 };

/** A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes per pixel. */
const LARGE_IMAGE_QUEUE = { limit: pLimit(1), maxLength: 16 };

/** Runs `encodeImage` from a queue, or sheds it. A small image never waits for a large one. */
export async function enqueueEncode<Result>(
  pixelCount: number,
  encodeImage: () => Promise<Result>,
): Promise<Result> {
  const { limit, maxLength } =
    pixelCount > SMALL_IMAGE_MAX_PIXEL_COUNT ? LARGE_IMAGE_QUEUE : SMALL_IMAGE_QUEUE;
  if (limit.pendingCount >= maxLength) {
    throw new OverloadError(`The image queue is full: maxLength (${maxLength}) reached`);
  }
  return limit(encodeImage);
}
