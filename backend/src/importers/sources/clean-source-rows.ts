import { TRACK_MAX_LENGTH_M } from '@vadrouille/domain/trails/limits';

import { cleanSourceRecord } from '../catalogue/clean-source-record';
import type { CleanRecord } from '../catalogue/source-record';
import { isSameRow } from './local-ids';
import { describeRecord, type ParsedSourceFile, type RowRejection } from './source-row';

export interface CleanRow {
  position: string;
  record: CleanRecord;
}

/** Returns the rows of one file that may describe a place, and reports the others. */
export function cleanSourceRows(
  { rows, attribution = '' }: ParsedSourceFile,
  onRejection: (position: string, rejection: RowRejection) => void,
): CleanRow[] {
  const cleanRows: CleanRow[] = [];
  const firstRowsById = new Map<string, CleanRow>();
  for (const row of rows) {
    if ('reason' in row) {
      onRejection(row.position, row);
      continue;
    }
    const { position, record } = row;
    const lengthM = record.track?.lengthM;
    if (lengthM !== undefined && (lengthM === 0 || lengthM > TRACK_MAX_LENGTH_M)) {
      const message = `the line's length (${lengthM} m) must be from 1 to ${TRACK_MAX_LENGTH_M} m`;
      onRejection(position, { reason: 'invalid_row', message, sourceId: record.id });
      continue;
    }
    const credits = [record.producer, record.attribution ?? attribution].filter(Boolean);
    const result = cleanSourceRecord(Object.assign(record, { attribution: credits.join(', ') }));
    if (typeof result === 'string') {
      onRejection(position, {
        reason: result,
        message: describeRecord(record),
        sourceId: record.id,
      });
      continue;
    }
    const firstRow = firstRowsById.get(result.id);
    if (firstRow && !isSameRow(firstRow.record, result)) {
      const message = `id (${result.id}) is that of another place, in ${firstRow.position}`;
      onRejection(position, { reason: 'invalid_row', message, sourceId: record.id });
      continue;
    }
    const cleanRow = { position, record: result };
    cleanRows.push(cleanRow);
    if (!firstRow) firstRowsById.set(result.id, cleanRow);
  }
  return cleanRows;
}
