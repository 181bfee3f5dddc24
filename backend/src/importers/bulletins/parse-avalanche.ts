import type { Rating } from '@vadrouille/domain/bulletins/bulletin';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { SaxesParser } from 'saxes';
import { z } from 'zod';

import type { Boundary } from '../../geography/geography-input';
import { getErrorMessage, ImportError } from '../../infrastructure/import-error';
import type { BulletinsTable } from '../../modules/bulletins/bulletins.tables';
import { parseOrThrow } from '../files/field-schemas';
import { areaGeometrySchema } from '../files/geometry-schemas';
import { readGeoJson } from '../files/read-geojson';

/** Counts back from the next midnight, which is exact after the clocks change at 03:00. */
function parseParisTime(text: string): Date {
  const date = text.slice(0, 10);
  const timeOfDayMs = Date.parse(`${text}Z`) - Date.parse(date);
  return new Date(getParisDayStart(addDays(date, 1)).getTime() - DAY_MS + timeOfDayMs);
}

const parisTimeSchema = z.iso
  .datetime({ local: true })
  .transform((text) => (text.endsWith('Z') ? new Date(text) : parseParisTime(text)));

/** An empty value, 0 and -1 all mean that the level is not rated. */
const levelSchema = z
  .string()
  .regex(/^(?:-1|[0-5])?$/, 'must be empty, or a level from 1 to 5')
  .default('')
  .transform((text) => Math.max(0, Number(text)));

const bulletinSchema = z.object({
  ID: z.string().regex(/^\d+$/).transform(Number),
  MASSIF: z.string(),
  DATEBULLETIN: parisTimeSchema,
  DATEDIFFUSION: parisTimeSchema,
  DATEVALIDITE: parisTimeSchema,
  RISQUE1: levelSchema,
  EVOLURISQUE1: levelSchema,
  LOC1: z.string().default(''),
  RISQUE2: levelSchema,
  EVOLURISQUE2: levelSchema,
  LOC2: z.string().default(''),
  RISQUEMAXI: levelSchema,
});

/** Merges the attributes of the root and of the first `RISQUE`: the others are of past days. */
function readAttributes(text: string): Record<string, string> {
  const attributesByElement: Record<string, Record<string, string>> = {};
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => void (attributesByElement[name] ??= attributes));
  try {
    parser.write(text).close();
  } catch (cause) {
    throw new ImportError(`truncated or invalid XML: ${getErrorMessage(cause)}`, { cause });
  }
  return { ...attributesByElement.RISQUE, ...attributesByElement.BULLETINS_NEIGE_AVALANCHE };
}

/** A location that is not an altitude, such as an aspect, gives no bound. */
function parseAltitudeBand(location: string): Pick<Rating, 'aboveM' | 'belowM'> {
  const [, operator, altitude] = /^([<>])\s*(\d+)$/.exec(location) ?? [];
  return operator ? { [operator === '<' ? 'belowM' : 'aboveM']: Number(altitude) } : {};
}

/** Reads the bulletin of one massif. A level that changes during the day counts at its highest. */
export function parseAvalancheBulletin(text: string): BulletinsTable {
  const fields = parseOrThrow(bulletinSchema, readAttributes(text), 'not an avalanche bulletin');
  const startsAt = new Date(Math.min(+fields.DATEBULLETIN, +fields.DATEDIFFUSION));
  const period = { startsAt: startsAt.toISOString(), endsAt: fields.DATEVALIDITE.toISOString() };
  const bands = [
    { level: Math.max(fields.RISQUE1, fields.EVOLURISQUE1), ...parseAltitudeBand(fields.LOC1) },
    { level: Math.max(fields.RISQUE2, fields.EVOLURISQUE2), ...parseAltitudeBand(fields.LOC2) },
  ].filter(({ level }) => level > 0);
  if (bands.length === 0 && fields.RISQUEMAXI > 0) bands.push({ level: fields.RISQUEMAXI });
  return {
    kind: 'avalanche',
    zoneCode: String(fields.ID),
    zoneName: fields.MASSIF,
    issuedAt: fields.DATEDIFFUSION,
    startsAt,
    endsAt: fields.DATEVALIDITE,
    ratings: bands.map((band) => ({ ...band, ...period })),
    isDemo: false,
  };
}

const massifSchema = z.object({
  properties: z.object({ code: z.coerce.number().int(), title: z.string() }),
  geometry: areaGeometrySchema,
});

/** Reads the publisher's `liste-massifs` GeoJSON. */
export async function parseMassifs(path: string): Promise<Boundary[]> {
  const massifs: Boundary[] = [];
  await readGeoJson(path, (feature, position) => {
    const { properties, geometry } = parseOrThrow(massifSchema, feature, position);
    massifs.push({ code: String(properties.code), name: properties.title, geometry });
  });
  return massifs;
}
