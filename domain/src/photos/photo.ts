import { z } from 'zod';

import {
  clientIdSchema,
  contributionSchema,
  idSchema,
  placeReferenceSchema,
} from '../contributions/contribution';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export const PHOTO_MAX_SIDE_PX = 2048;
export const THUMBNAIL_MAX_SIDE_PX = 480;

/** The size to which the app compresses a photo, and the server its stored copy. */
export const PHOTO_MAX_BYTES = 1_500_000;

/** The server also accepts a camera's original file, within these limits. */
export const UPLOAD_MAX_BYTES = 15_000_000;
export const UPLOAD_MAX_PIXEL_COUNT = 60_000_000;

/** An upload that is attached to nothing is deleted after this many days. */
export const UNATTACHED_PHOTO_LIFETIME_DAYS = 7;

const photoCreditSchema = z.object({
  author: z.string(),
  license: z.string(),
  sourceUrl: z.string().nullable(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

const photoUrlSchema = z
  .string()
  .describe('Relative to the API origin. Lists sign the URL of a photo that is not public.');

export const photoSchema = contributionSchema.extend({
  placeId: z.uuid(),
  url: photoUrlSchema,
  thumbnailUrl: photoUrlSchema,
  width: z.int(),
  height: z.int(),
  credit: photoCreditSchema.nullable().describe('Null for a photo by an explorer.'),
});
export type Photo = z.infer<typeof photoSchema>;

/** A use that keeps and publishes a photo even though it has no place. */
const photoPurposeSchema = z.enum(['challenge', 'danger']);
export type PhotoPurpose = z.infer<typeof photoPurposeSchema>;

export const uploadedPhotoSchema = photoSchema.extend({
  placeId: z.uuid().nullable().describe("Null for a photo that is in no place's gallery."),
  challengeId: z.uuid().nullish(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const photoWithPlaceSchema = photoSchema.extend({ place: placeReferenceSchema });
export type PhotoWithPlace = z.infer<typeof photoWithPlaceSchema>;

export const queuedPhotoSchema = uploadedPhotoSchema.extend({
  place: placeReferenceSchema.nullable(),
  purpose: photoPurposeSchema.nullable(),
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

/** The text fields of `POST /photos`. */
export const photoFieldsSchema = z.object({
  id: clientIdSchema,
  placeId: idSchema.optional(),
  challengeId: idSchema.optional(),
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

/** The codes of `fields.file` in a 422 reply. */
export type PhotoFileError =
  'required' | 'unsupported_format' | 'too_many_pixels' | 'corrupt_image';
