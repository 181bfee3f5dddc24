import { findCsvHeader, readCsvRows } from '../files/read-csv';
import type { ParsedSourceFile, SourceRow } from '../sources/source-row';
import { PLACE_CSV_LAYOUTS } from './csv-layouts';

/** Reads a CSV file in whichever known layout its header matches. */
export async function parsePlaceCsv(path: string): Promise<ParsedSourceFile> {
  const header = await findCsvHeader(path, PLACE_CSV_LAYOUTS);
  const rows: SourceRow[] = [];
  await readCsvRows(path, header, ({ position, cells, error }) => {
    if (error) rows.push({ position, reason: 'invalid_row', message: error });
    else rows.push({ position, ...header.layout.convertRow(cells) });
  });
  return { rows, attribution: header.layout.attribution };
}
