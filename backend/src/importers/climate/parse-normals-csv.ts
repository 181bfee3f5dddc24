import { ImportError } from '../../infrastructure/import-error';
import { parseOrThrow } from '../files/field-schemas';
import { findCsvHeader, normalizeColumnName, readCsvRows } from '../files/read-csv';
import { DAILY_LAYOUT, parseDailyCsv } from './parse-daily-csv';
import { type NormalsRow, normalsRowSchema } from './station';

const COLUMNS = Object.keys(normalsRowSchema.shape).map(
  (field) => [field, normalizeColumnName(field)] as const,
);
const LAYOUT = { name: 'station normals', requiredColumns: COLUMNS.map(([, column]) => column) };

/** Reads a CSV of one row per station and month, or per station and day. */
export async function parseNormalsCsv(path: string): Promise<NormalsRow[]> {
  const header = await findCsvHeader(path, [LAYOUT, DAILY_LAYOUT]);
  if (header.layout === DAILY_LAYOUT) return parseDailyCsv(path, header);
  const rows: NormalsRow[] = [];
  await readCsvRows(path, header, ({ position, cells, error }) => {
    if (error) throw new ImportError(`${position}: ${error}`);
    const fields = Object.fromEntries(COLUMNS.map(([field, column]) => [field, cells[column]]));
    rows.push(parseOrThrow(normalsRowSchema, fields, position));
  });
  return rows;
}
