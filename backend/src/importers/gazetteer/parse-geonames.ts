import yauzl from 'yauzl';
import { z } from 'zod';

import { ImportError } from '../../infrastructure/import-error';
import type { GeoNamesEntry } from '../../modules/towns/towns.tables';
import { assertAxisOrder } from '../files/assert-axis-order';
import {
  allowNumericText,
  describeIssues,
  latitude,
  longitude,
  requiredText,
} from '../files/field-schemas';
import { decodeText, readText, splitLines } from '../files/read-text';

/** Column indexes of the `geoname` table, from the dump's readme.txt. */
const COLUMN = {
  id: 0,
  name: 1,
  lat: 4,
  lon: 5,
  featureClass: 6,
  featureCode: 7,
  countryCode: 8,
  admin2Code: 11,
  admin4Code: 13,
  population: 14,
  elevation: 15,
  modelElevation: 16,
} as const;
const COLUMN_COUNT = 19;

/** The value of `modelElevation` where the elevation model has no data. */
const NO_DATA_ELEVATION = -9999;

const integer = allowNumericText(z.int32());
const entrySchema = z.compile(
  z.object({
    id: integer,
    name: requiredText,
    lat: latitude,
    lon: longitude,
    featureCode: z.string(),
    departmentCode: z.string().nullable(),
    communeCode: z.string().nullable(),
    population: integer,
    elevationM: integer
      .nullable()
      .transform((value) => (value === NO_DATA_ELEVATION ? null : value)),
  }),
) satisfies z.ZodType<GeoNamesEntry>;

async function* readZippedText(path: string): AsyncGenerator<string> {
  const archive = await yauzl.openPromise(path);
  for await (const entry of archive.eachEntry()) {
    if (!/(^|\/)(?!readme|\.)[^/]+\.txt$/i.test(entry.fileName)) continue;
    yield* decodeText(await archive.openReadStreamPromise(entry));
    yield '\n';
  }
}

/** Checks the columns that select a row, so that a damaged town is never silently left out. */
function findRowError(values: readonly string[]): string | undefined {
  const [featureClass = '', countryCode = ''] = [
    values[COLUMN.featureClass],
    values[COLUMN.countryCode],
  ];
  if (!/^[A-Z]?$/.test(featureClass))
    return `feature class ("${featureClass}") must be one capital letter`;
  if (!/^([A-Z]{2})?$/.test(countryCode))
    return `country code ("${countryCode}") must be two capital letters`;
  return undefined;
}

function isTownOrCommune(values: readonly string[]): boolean {
  return (
    values[COLUMN.countryCode] === 'FR' &&
    (values[COLUMN.featureClass] === 'P' || values[COLUMN.featureCode] === 'ADM4')
  );
}

function selectFields(values: readonly string[]): Record<keyof GeoNamesEntry, unknown> {
  return {
    id: values[COLUMN.id],
    name: values[COLUMN.name],
    lat: values[COLUMN.lat],
    lon: values[COLUMN.lon],
    featureCode: values[COLUMN.featureCode],
    departmentCode: values[COLUMN.admin2Code] || null,
    communeCode: values[COLUMN.admin4Code] || null,
    population: values[COLUMN.population] || 0,
    elevationM: values[COLUMN.elevation] || values[COLUMN.modelElevation] || null,
  };
}

/** Reads the French towns, hamlets and communes of a GeoNames dump, zipped or not. */
export async function parseGeoNames(
  path: string,
  onInvalidRow: (position: string, message: string) => void,
): Promise<GeoNamesEntry[]> {
  const entriesById = new Map<number, GeoNamesEntry>();
  const chunks = /\.zip$/i.test(path) ? readZippedText(path) : readText(path);
  let lineNumber = 0;
  for await (const lines of splitLines(chunks)) {
    for (const line of lines) {
      lineNumber++;
      if (!line.trim()) continue;
      const values = line.split('\t');
      if (values.length < COLUMN_COUNT) {
        throw new ImportError(
          `truncated or not a GeoNames dump: line ${lineNumber} has ${values.length} of ` +
            `${COLUMN_COUNT} tab-separated columns`,
        );
      }
      const rowError = findRowError(values);
      if (rowError) onInvalidRow(`line ${lineNumber}`, rowError);
      if (rowError || !isTownOrCommune(values)) continue;
      const result = entrySchema.safeParse(selectFields(values), { reportInput: true });
      if (result.success) entriesById.set(result.data.id, result.data);
      else onInvalidRow(`line ${lineNumber}`, describeIssues(result.error));
    }
  }
  const entries = [...entriesById.values()];
  if (entries.length === 0) throw new ImportError('no valid town with country code FR');
  assertAxisOrder(entries);
  return entries;
}
