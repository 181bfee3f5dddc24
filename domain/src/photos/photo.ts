import { z } from 'zod';

export const PHOTO_MAX_SIDE_PX = 2048;
export const THUMBNAIL_MAX_SIDE_PX = 480;

export const photoCreditSchema = z.object({
  author: z.string(),
  license: z.string(),
  sourceUrl: z.string().nullable(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

export const photoSchema = z.object({
  id: z.uuid(),
  placeId: z.uuid(),
  url: z.string().describe('Relative to the API origin.'),
  thumbnailUrl: z.string().describe('Relative to the API origin.'),
  width: z.int(),
  height: z.int(),
  credit: photoCreditSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type Photo = z.infer<typeof photoSchema>;
