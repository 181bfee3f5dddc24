import { z } from 'zod';

const TIDE_MAX_DAY_COUNT = 31;

export const tideQuerySchema = z.object({
  from: z.iso
    .date()
    .regex(/^[12]/, 'must have a year from 1000 to 2999')
    .optional()
    .describe('The first calendar day in Europe/Paris. Defaults to today.'),
  days: z.coerce.number().int().min(1).max(TIDE_MAX_DAY_COUNT).default(7),
});
export type TideQuery = z.infer<typeof tideQuerySchema>;

const tideExtremeSchema = z.object({
  time: z.iso.datetime(),
  kind: z.enum(['high', 'low']),
  heightM: z.number().describe("Above the station's chart datum."),
  coefficient: z.int().optional().describe('From 20 to 120, for a high water.'),
});
export type TideExtreme = z.infer<typeof tideExtremeSchema>;

export const stationReferenceSchema = z.object({
  name: z.string(),
  distanceKm: z.number().describe('By sea.'),
  isAcrossInlet: z
    .boolean()
    .describe('True in an inlet or estuary, whose tide can lag the station by two hours.'),
});
export type StationReference = z.infer<typeof stationReferenceSchema>;

export const tideReportSchema = z.object({
  extremes: z.array(tideExtremeSchema),
  curve: z.object({
    startTime: z.iso.datetime(),
    stepMin: z.int(),
    heightsM: z.array(z.number()),
  }),
  station: stationReferenceSchema,
  hasTidalPassage: z
    .boolean()
    .describe('True when the sea covers the way to the place, or a part of the hike.'),
  isOnIslet: z
    .boolean()
    .optional()
    .describe('True on a small island with no known bridge, whose access may depend on the tide.'),
});
export type TideReport = z.infer<typeof tideReportSchema>;

/** A name, an amplitude in metres and a Greenwich phase in degrees. */
const constituentsSchema = z.array(z.tuple([z.string(), z.number(), z.number()]));
export type Constituents = z.infer<typeof constituentsSchema>;

/** All that `predictTides` needs, so that a device can compute any date offline. */
export const tideModelSchema = tideReportSchema
  .pick({ station: true, hasTidalPassage: true, isOnIslet: true })
  .extend({
    /** Above chart datum. */
    meanLevelM: z.number(),
    constituents: constituentsSchema,
    /** The semidiurnal constituents of Brest, which define the coefficient. */
    referenceConstituents: constituentsSchema,
  });
export type TideModel = z.infer<typeof tideModelSchema>;

export function listLowWaters(extremes: readonly TideExtreme[]): string[] {
  return extremes.filter(({ kind }) => kind === 'low').map(({ time }) => time);
}
