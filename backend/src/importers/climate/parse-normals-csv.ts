import { ImportError } from '../../infrastructure/import-error';
import { parseOrThrow } from '../files/field-schemas';
import { findCsvHeader, normalizeColumnName, readCsvRows } from '../files/read-csv';
import { type NormalsRow, normalsRowSchema } from './station';

const COLUMNS = Object.keys(normalsRowSchema.shape).map(
  (field) => [field, normalizeColumnName(field)] as const,
);
const LAYOUT = { name: 'station normals', requiredColumns: COLUMNS.map(([, column]) => column) };

/** Reads a CSV of one row per station and month. */
export async function parseNormalsCsv(path: string): Promise<NormalsRow[]> {
  const rows: NormalsRow[] = [];
  await readCsvRows(path, await findCsvHeader(path, [LAYOUT]), ({ position, cells, error }) => {
    if (error) throw new ImportError(`${position}: ${error}`);
    const fields = Object.fromEntries(COLUMNS.map(([field, column]) => [field, cells[column]]));
    rows.push(parseOrThrow(normalsRowSchema, fields, position));
  });
  return rows;
}
