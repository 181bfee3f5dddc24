import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { sponsorBannerSchema } from '@vadrouille/domain/ads/sponsor-banner';
import { buildPath } from '@vadrouille/domain/api/endpoint';
import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { z } from 'zod';

import { openImage } from '../../infrastructure/images/open-image';
import { OperatorError } from '../../infrastructure/operator-error';
import type { Sponsor } from '../../infrastructure/server-dependencies';

/** Three times the size at which the app shows the image. */
const IMAGE_SIDE_PX = 168;

const sponsorFileSchema = z.array(
  z.strictObject({
    ...sponsorBannerSchema.omit({ imageUrl: true }).shape,
    image: z.string().min(1).optional(),
  }),
);

async function loadImage(imagePath: string): Promise<Pick<Sponsor, 'image' | 'imageUrl'>> {
  const source = await openImage(await readFile(imagePath));
  const image = await source
    .rotate()
    .resize(IMAGE_SIDE_PX, IMAGE_SIDE_PX, { fit: 'inside' })
    .png()
    .toBuffer()
    .catch((error: Error) => {
      throw new Error(`image (${imagePath}) cannot be decoded: ${error.message}`);
    });
  return { image, imageUrl: getSponsorImageUrl(hash('sha256', image)) };
}

export function getSponsorImageUrl(hash: string): string {
  return buildPath(ENDPOINTS.getSponsorImage, { hash });
}

/** Reads and validates the banners of `filePath`, whose images are relative to that file. */
export async function loadSponsors(filePath: string): Promise<Sponsor[]> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return await Promise.all(
      sponsorFileSchema.parse(JSON.parse(text)).map(async ({ image, ...banner }) => ({
        ...banner,
        ...(image
          ? await loadImage(path.resolve(path.dirname(filePath), image))
          : { imageUrl: null }),
      })),
    );
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`SPONSORS_FILE (${filePath}) is invalid:\n${cause}`);
  }
}
