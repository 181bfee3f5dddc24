import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import type { TrailDifficulty, TrailSurface } from '@vadrouille/domain/trails/trail-attributes';
import { z } from 'zod';

import type { AttributedTrack } from '../../geography/track-codec';
import { allowBlank, allowNumericText, optionalText } from '../files/field-schemas';

const HOURS_PER_DAY = 24;

/** Each portal has its own scale. Patterns match normalized text, and the first match wins. */
const DIFFICULTY_PATTERNS: [TrailDifficulty, RegExp][] = [
  ['expert', /^(tres difficile|expert)/],
  ['hard', /^((assez )?difficile|sportif|sportive)/],
  ['moderate', /^(moyen|intermediaire|modere)/],
  ['easy', /^(tres )?facile$/],
];

const SURFACE_PATTERNS: [TrailSurface, RegExp][] = [
  ['paved', /\b(bitum|goudron|asphalt|enrobe|beton|pave)/],
  ['gravel', /\b(gravier|gravillon|empierr|stabilise|caillou)/],
  ['dirt', /\b(terre|herbe|sable)/],
  ['rock', /\b(roch|rocaill|pierrier|eboulis)/],
];

/** An invalid value is unknown, and its trail is kept. */
function createStatisticSchema(
  min: number,
  max: number,
): z.ZodCatch<z.ZodType<number | undefined>> {
  return allowBlank(allowNumericText(z.number().min(min).max(max))).catch(undefined);
}

const gainSchema = createStatisticSchema(0, 200_000);
const elevationSchema = createStatisticSchema(-100, 5000);

/** The properties of the national trail schema that contain the publisher's own statistics. */
export const publishedPropertiesSchema = z.object({
  duree: createStatisticSchema(0, 2000),
  denivele_positif: gainSchema,
  denivele_negatif: createStatisticSchema(-200_000, 200_000),
  altitude_min: elevationSchema,
  altitude_max: elevationSchema,
  difficulte: optionalText.catch(undefined),
  cotation: optionalText.catch(undefined),
  type_sol: optionalText.catch(undefined),
});

/** The properties of a line of Place GeoJSON that contain the publisher's own statistics. */
const publishedFiguresSchema = z.object({
  gainM: gainSchema,
  lossM: gainSchema,
  minElevationM: elevationSchema,
  maxElevationM: elevationSchema,
  maxSlopePct: createStatisticSchema(0, 1000),
});

function createElevationRange(minM?: number, maxM?: number): [number, number] | undefined {
  if (!maxM || minM === undefined || minM > maxM) return undefined;
  return [Math.round(minM), Math.round(maxM)];
}

export function readPublishedFigures(properties: unknown): Omit<AttributedTrack, 'track'> {
  const { minElevationM, maxElevationM, ...published } = publishedFiguresSchema.parse(properties);
  return {
    published: Object.values(published).some((value) => value !== undefined)
      ? published
      : undefined,
    publishedElevationRangeM: createElevationRange(minElevationM, maxElevationM),
  };
}

function listMatches<Value>(patterns: [Value, RegExp][], text = ''): Value[] {
  const normalizedText = normalizeSearchText(text);
  return patterns.filter(([, pattern]) => pattern.test(normalizedText)).map(([value]) => value);
}

export function convertPublishedProperties(
  properties: z.infer<typeof publishedPropertiesSchema>,
  lengthM: number,
): Omit<AttributedTrack, 'track'> {
  const { duree: durationH, denivele_positif: gainM, denivele_negatif: lossM } = properties;
  const { altitude_min: minElevationM, altitude_max: maxElevationM } = properties;
  const surfaces = listMatches(SURFACE_PATTERNS, properties.type_sol);
  const sacScale = Number(/^T([1-6])\b/i.exec(properties.cotation ?? '')?.[1]) || undefined;
  return {
    published: {
      // Geotrek writes zeros when it has no elevation, and a trek of n days as 24 × n hours.
      ...((gainM || lossM) && { gainM, lossM: lossM && Math.abs(lossM) }),
      durationMin: durationH && durationH % HOURS_PER_DAY !== 0 ? durationH * 60 : undefined,
      difficulty: listMatches(DIFFICULTY_PATTERNS, properties.difficulte)[0],
    },
    publishedElevationRangeM: createElevationRange(minElevationM, maxElevationM),
    stretches: [
      { startM: 0, endM: lengthM, sacScale, surface: surfaces.length > 1 ? 'mixed' : surfaces[0] },
    ],
  };
}
