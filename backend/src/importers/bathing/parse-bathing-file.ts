import { BATHING_GRADES } from '@vadrouille/domain/places/bathing';
import { z } from 'zod';

import { ImportError } from '../../infrastructure/import-error';
import { allowNumericText, describeIssues, identifier, optionalText } from '../files/field-schemas';
import { type CsvCells, type CsvLayout, findCsvHeader, readCsvRows } from '../files/read-csv';
import { BATHING_ATTRIBUTION, BATHING_SITE_ID_COLUMN } from '../places/csv-layouts';
import type { BathingSitesTable } from './bathing.tables';

export const BATHING_FILE_ENCODING = 'windows-1252';

/** A row has the class or the season of a site. */
type BathingRow = Partial<BathingSitesTable> & Pick<BathingSitesTable, 'sourceId'>;

interface BathingLayout extends CsvLayout {
  /** Returns undefined for a row about something else. */
  convertRow: (cells: CsvCells) => z.ZodSafeParseResult<BathingRow> | undefined;
}

/** A code with its own prefix is the id of a place in another file. */
const sourceIdSchema = identifier.transform((code) =>
  code.includes(':') ? code : `baignade:${code}`,
);

const classSchema = z
  .object({
    code: sourceIdSchema,
    year: allowNumericText(z.int().min(1990).max(2200)),
    // Other numbers than 1 to 4 mark a site without a class.
    class: allowNumericText(z.int().min(0)),
  })
  .transform(({ code, year, class: classNumber }) => ({
    sourceId: code,
    quality: { year, grade: BATHING_GRADES[classNumber - 1] },
  }));

const dateSchema = z
  .string()
  .transform((text) =>
    text
      .trim()
      .replace(/^(\d\d?)\/(\d\d?)\/(\d{4})$/, '$3-$2-$1')
      .replace(/-(?=\d\b)/g, '-0'),
  )
  .pipe(z.iso.date('must be a date as day/month/year'));

const seasonSchema = z
  .object({ code: sourceIdSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'must not precede startDate',
  })
  .transform(({ code, ...season }) => ({ sourceId: code, season }));

/** Finds a column by the ASCII part of its name, which is the same in a file saved as UTF-8. */
function findCell(cells: CsvCells, namePart: string): string | undefined {
  return Object.entries(cells).find(([column]) => column.includes(namePart))?.[1];
}

const LAYOUTS: readonly BathingLayout[] = [
  {
    name: 'bathing classes',
    requiredColumns: [BATHING_SITE_ID_COLUMN, 'classement'],
    convertRow: (cells) =>
      classSchema.safeParse(
        {
          code: cells[BATHING_SITE_ID_COLUMN],
          year: findCell(cells, 'saisonbaln'),
          class: cells.classement?.trim() || 0,
        },
        { reportInput: true },
      ),
  },
  {
    name: 'bathing seasons',
    requiredColumns: [BATHING_SITE_ID_COLUMN, 'datedefin'],
    convertRow(cells) {
      if (!/^\s*saison/i.test(findCell(cells, 'typed') ?? '')) return undefined;
      const fields = {
        code: cells[BATHING_SITE_ID_COLUMN],
        startDate: findCell(cells, 'dateded'),
        endDate: cells.datedefin,
      };
      return seasonSchema.safeParse(fields, { reportInput: true });
    },
  },
];

/** Reads the ministry's file of classes, or its file of seasons and past closures. */
export async function parseBathingFile(
  path: string,
  onInvalidRow: (position: string, message: string) => void = () => undefined,
): Promise<{ rows: BathingRow[]; attribution: string }> {
  const header = await findCsvHeader(path, LAYOUTS, BATHING_FILE_ENCODING);
  const rows: BathingRow[] = [];
  let attribution = BATHING_ATTRIBUTION;
  let firstProblem: string | undefined;
  await readCsvRows(path, header, ({ position, cells, error }) => {
    const result = error ? undefined : header.layout.convertRow(cells);
    attribution = optionalText.safeParse(cells.attribution).data ?? attribution;
    if (result?.success) rows.push(result.data);
    const message = error ?? (result?.error && describeIssues(result.error));
    if (!message) return;
    firstProblem ??= `${position}: ${message}`;
    onInvalidRow(position, message);
  });
  if (rows.length > 0) return { rows, attribution };
  throw new ImportError(
    firstProblem
      ? `no valid row; ${firstProblem}`
      : 'no row has a class, or the event "Saison balnéaire"',
  );
}
