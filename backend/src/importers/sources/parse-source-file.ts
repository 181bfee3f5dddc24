import { ImportError } from '../../infrastructure/import-error';
import { assertAxisOrder } from '../files/assert-axis-order';
import { parsePlaceCsv } from '../places/parse-place-csv';
import { parsePlaceGeoJson } from '../places/parse-place-geojson';
import { parseTrailGpx } from '../trails/parse-trail-gpx';
import type { ParsedSourceFile, SourceRow } from './source-row';

function selectParser(path: string): (path: string) => Promise<ParsedSourceFile> {
  if (/\.[ct]sv(\.gz)?$/i.test(path)) return parsePlaceCsv;
  if (/\.gpx(\.gz)?$/i.test(path)) return parseTrailGpx;
  return parsePlaceGeoJson;
}

function assertSomeRowIsValid(rows: readonly SourceRow[]): void {
  const invalidRows = rows
    .filter((row) => 'reason' in row)
    .filter(({ reason }) => reason === 'invalid_row' || reason === 'missing_position');
  const [first] = invalidRows;
  if (invalidRows.length < rows.length) return;
  throw new ImportError(first ? `no valid row; ${first.position}: ${first.message}` : 'no rows');
}

/** Parses a file of places or trails. Throws when the file as a whole is unusable. */
export async function parseSourceFile(path: string): Promise<ParsedSourceFile> {
  const parsedFile = await selectParser(path)(path);
  assertSomeRowIsValid(parsedFile.rows);
  assertAxisOrder(parsedFile.rows.filter((row) => 'record' in row).map((row) => row.record));
  return parsedFile;
}
