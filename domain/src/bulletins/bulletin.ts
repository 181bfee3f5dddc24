import { z } from 'zod';

export const BULLETIN_KINDS = ['vigilance', 'fire', 'avalanche'] as const;
const bulletinKindSchema = z.enum(BULLETIN_KINDS);
export type BulletinKind = z.infer<typeof bulletinKindSchema>;

/** In the order of Météo-France's identifiers, from 1. */
export const PHENOMENA = [
  'wind',
  'rain',
  'storm',
  'flood',
  'snow',
  'heat',
  'cold',
  'avalanche',
  'waves',
] as const;

/** Every scale of the publisher is green at 1, yellow at 2, orange at 3 and red above. */
export const BULLETIN_LEVELS = { green: 1, yellow: 2, orange: 3, red: 4 } as const;

const periodShape = { startsAt: z.iso.datetime(), endsAt: z.iso.datetime() };

const ratingSchema = z.object({
  level: z.int().describe('From 1 to 4, or to 5 for avalanches.'),
  ...periodShape,
  phenomenon: z.enum(PHENOMENA).optional(),
  aboveM: z.int().optional().describe('The altitude from which it applies.'),
  belowM: z.int().optional().describe('The altitude up to which it applies.'),
});
export type Rating = z.infer<typeof ratingSchema>;

const bulletinSchema = z.object({
  kind: bulletinKindSchema,
  zoneName: z.string().describe('A department or a massif.'),
  issuedAt: z.iso.datetime(),
  ...periodShape,
  ratings: z.array(ratingSchema).describe('Those that concern the place. At least one.'),
  url: z.string(),
  isDemo: z.boolean(),
});
export type Bulletin = z.infer<typeof bulletinSchema>;

export const bulletinReportSchema = z.object({
  bulletins: z.array(bulletinSchema).describe('Those that have not expired.'),
  coverage: z
    .array(z.object({ kind: bulletinKindSchema, zoneName: z.string().nullable(), url: z.string() }))
    .describe('The bulletins that concern the place. One that `bulletins` lacks is not available.'),
});
export type BulletinReport = z.infer<typeof bulletinReportSchema>;

/** The highest orange or red rating of a place on one date. */
export const placeAlertSchema = ratingSchema
  .pick({ level: true, phenomenon: true, endsAt: true })
  .extend({ kind: bulletinKindSchema, date: z.iso.date(), isDemo: z.boolean() });
export type PlaceAlert = z.infer<typeof placeAlertSchema>;

export function hasAlertOn(
  { alerts = [] }: { alerts?: readonly PlaceAlert[] },
  dates: readonly string[],
): boolean {
  return alerts.some(({ date }) => dates.includes(date));
}
