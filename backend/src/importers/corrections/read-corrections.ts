import { ImportError } from '../../infrastructure/import-error';
import {
  type Correction,
  correctionFieldsSchema,
  correctionSchema,
} from '../catalogue/corrections/correction';
import { parseOrThrow } from '../files/field-schemas';
import { findCsvHeader, normalizeColumnName, readCsvRows } from '../files/read-csv';

const LAYOUT = { name: 'corrections', requiredColumns: ['id', 'note'] };
const FIELD_NAMES = Object.keys(correctionFieldsSchema.shape);
const KNOWN_COLUMNS = new Set([...LAYOUT.requiredColumns, ...FIELD_NAMES.map(normalizeColumnName)]);

/** Throws an `ImportError` for the first invalid row, since a skipped correction would go unnoticed. */
export async function readCorrections(path: string): Promise<Correction[]> {
  const corrections: Correction[] = [];
  await readCsvRows(path, await findCsvHeader(path, [LAYOUT]), ({ position, cells, error }) => {
    if (error) throw new ImportError(`${position}: ${error}`);
    const unknownColumn = Object.keys(cells).find((column) => column && !KNOWN_COLUMNS.has(column));
    if (unknownColumn) {
      throw new ImportError(
        `unknown column "${unknownColumn}"; expected ${FIELD_NAMES.join(', ')}, note`,
      );
    }
    const fields = Object.fromEntries(
      FIELD_NAMES.map((field) => [field, cells[normalizeColumnName(field)]]),
    );
    corrections.push(parseOrThrow(correctionSchema, fields, position));
  });
  return corrections;
}
