import { findDepartment } from '@vadrouille/domain/places/departments';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDate, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { max } from 'd3-array';
import { z } from 'zod';

import { ImportError } from '../../infrastructure/import-error';
import type { BulletinsTable } from '../../modules/bulletins/bulletins.tables';
import { parseOrThrow } from '../files/field-schemas';
import { findCsvHeader, readCsvRows } from '../files/read-csv';

const LAYOUT = {
  name: 'Météo des forêts',
  requiredColumns: ['date', 'numdep', 'niveauj1', 'niveauj2'],
};

/** The file covers a whole season, but an issue applies for two days. */
const MAX_ISSUE_AGE_MS = 3 * DAY_MS;

const levelSchema = z
  .string()
  .trim()
  .regex(/^[1-4]?$/, 'must be empty, or a level from 1 to 4');

const rowSchema = z.object({
  date: z
    .string()
    .transform((text) => text.trim().replace(' ', 'T'))
    .pipe(z.iso.datetime({ offset: true }))
    .transform((text) => new Date(text)),
  // A spreadsheet drops the leading zero.
  numdep: z.string().transform((code) => code.trim().toUpperCase().padStart(2, '0')),
  niveauj1: levelSchema,
  niveauj2: levelSchema,
});

function convertRow(row: z.infer<typeof rowSchema>): BulletinsTable[] {
  const department = findDepartment(row.numdep);
  if (!department) return [];
  // The levels are those of the two days after the issue.
  return [row.niveauj1, row.niveauj2].flatMap((level, index): BulletinsTable[] => {
    if (level === '') return [];
    const date = addDays(getParisDate(row.date), index + 1);
    const [startsAt, endsAt] = [getParisDayStart(date), getParisDayStart(addDays(date, 1))];
    const period = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
    return [
      {
        kind: 'fire',
        zoneCode: department.code,
        zoneName: department.name,
        issuedAt: row.date,
        startsAt,
        endsAt,
        ratings: [{ ...period, level: Number(level) }],
        isDemo: false,
      },
    ];
  });
}

/** Reads the last issues of a `mdf_YYYY.csv` file as one bulletin per department and day. */
export async function parseFireDanger(path: string): Promise<BulletinsTable[]> {
  const rows: z.infer<typeof rowSchema>[] = [];
  await readCsvRows(path, await findCsvHeader(path, [LAYOUT]), ({ position, cells, error }) => {
    if (error) throw new ImportError(`${position}: ${error}`);
    rows.push(parseOrThrow(rowSchema, cells, position));
  });
  const newestMs = max(rows, ({ date }) => date.getTime()) ?? 0;
  return rows
    .filter(({ date }) => newestMs - date.getTime() < MAX_ISSUE_AGE_MS)
    .flatMap(convertRow);
}
