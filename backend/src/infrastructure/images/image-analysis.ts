import { openImage } from './open-image';

const HASH_SIDE_PX = 16;

/** Hashes that differ in at most this many of their 256 bits come from the same picture. */
export const SAME_PICTURE_MAX_BIT_DISTANCE = 32;

/** Downsampling to this size averages out sensor noise. */
const CONTRAST_SAMPLE_SIDE_PX = 64;

/** Standard deviation (0 to 255) below which a colour channel counts as uniform. */
const BLANK_MAX_DEVIATION = 4;

/** Returns a 256-bit difference hash as a bit string. It tolerates resizing and recompression. */
export async function computePerceptualHash(content: Buffer): Promise<string> {
  const rowLength = HASH_SIDE_PX + 1;
  const pixels = await (
    await openImage(content, { autoOrient: true })
  )
    .greyscale()
    .resize(rowLength, HASH_SIDE_PX, { fit: 'fill', fastShrinkOnLoad: false })
    .raw()
    .toBuffer();
  return [...pixels]
    .map((value, index) => (index % rowLength ? Number(value > pixels.readUInt8(index - 1)) : ''))
    .join('');
}

export async function isBlankImage(content: Buffer): Promise<boolean> {
  // `stats` reads its input, not the pipeline's output, so the sample is written first.
  const sample = await (
    await openImage(content)
  )
    .resize(CONTRAST_SAMPLE_SIDE_PX, CONTRAST_SAMPLE_SIDE_PX, { fit: 'fill' })
    .png()
    .toBuffer();
  const { channels } = await (await openImage(sample)).stats();
  return channels.every(({ stdev }) => stdev < BLANK_MAX_DEVIATION);
}
