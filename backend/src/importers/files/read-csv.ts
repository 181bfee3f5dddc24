import { pipeline } from 'node:stream/promises';

import { CsvError, parse } from 'csv-parse';

import { ImportError } from '../../infrastructure/import-error';
import { readText } from './read-text';

const DELIMITERS = [',', ';', '\t', '|'];

/** Number of leading lines searched for the header, which titles and notes may precede. */
const HEADER_SEARCH_LINE_COUNT = 20;

export interface CsvLayout {
  name: string;
  /** As `normalizeColumnName` returns them. */
  requiredColumns: readonly string[];
}

export interface CsvHeader<Layout extends CsvLayout> {
  layout: Layout;
  delimiter: string;
  lineNumber: number;
  /** Defaults to UTF-8. */
  encoding?: string;
}

/** Cells by normalized column name. */
export type CsvCells = Record<string, string | undefined>;

export interface CsvRow {
  /** The row number that a spreadsheet shows. */
  position: string;
  cells: CsvCells;
  /** Set when the row has values beyond the last column, so its cells may be shifted. */
  error?: string;
}

/** Removes case, accents and punctuation: "Nom_officiel" and "Nom officiel" are one column. */
export function normalizeColumnName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Finds the first line that has the required columns of one of `layouts`. */
export async function findCsvHeader<Layout extends CsvLayout>(
  path: string,
  layouts: readonly Layout[],
  encoding?: string,
): Promise<CsvHeader<Layout>> {
  const chunks = readText(path, encoding);
  const firstChunk = await chunks.next();
  await chunks.return(undefined);
  if (firstChunk.done) throw new ImportError('the file is empty');

  let closest = { matchCount: -1, description: '' };
  const lines = firstChunk.value.split(/\r\n|\n|\r/, HEADER_SEARCH_LINE_COUNT);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(normalizeColumnName);
      for (const layout of layouts) {
        const missing = layout.requiredColumns.filter((column) => !columns.includes(column));
        if (missing.length === 0) return { layout, delimiter, lineNumber: lineIndex + 1, encoding };
        const matchCount = layout.requiredColumns.length - missing.length;
        if (matchCount > closest.matchCount) {
          const description = `line ${lineIndex + 1} lacks ${missing.join(', ')} (${layout.name})`;
          closest = { matchCount, description };
        }
      }
    }
  }
  throw new ImportError(`unknown columns: ${closest.description}`);
}

function parseColumns(values: readonly string[]): string[] {
  const columns = values.map(normalizeColumnName);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) throw new ImportError(`the header has two columns named "${repeated}"`);
  return columns;
}

/** Streams the rows below the header, leaving out blank ones. */
export async function readCsvRows(
  path: string,
  { delimiter, lineNumber, encoding }: CsvHeader<CsvLayout>,
  onRow: (row: CsvRow) => void,
): Promise<void> {
  const parser = parse({
    delimiter,
    from_line: lineNumber,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    raw: true,
  });

  async function consumeRecords(
    records: AsyncIterable<{ record: string[]; raw: string }>,
  ): Promise<void> {
    let columns: string[] | undefined;
    let rowNumber = lineNumber;
    for await (const { record, raw } of records) {
      if (!columns) {
        columns = parseColumns(record);
        continue;
      }
      const position = `row ${++rowNumber}`;
      const valueCount = record.findLastIndex((value) => value.trim() !== '') + 1;
      if (valueCount === 0) continue;
      const mismatch = `${record.length} values for ${columns.length} columns`;
      if (record.length < columns.length && !/[\r\n]$/.test(raw)) {
        throw new ImportError(`truncated CSV: the file ends in ${position}, after ${mismatch}`);
      }
      const cells = Object.fromEntries(columns.map((column, index) => [column, record[index]]));
      onRow({ position, cells, error: valueCount > columns.length ? mismatch : undefined });
    }
  }

  try {
    await pipeline(readText(path, encoding), parser, consumeRecords);
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    throw new ImportError(`truncated or invalid CSV: ${cause.message}`, { cause });
  }
}
