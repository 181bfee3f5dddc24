import type { Catalogue } from '../catalogue/catalogue-place';
import { getSource } from '../catalogue/sources';
import type { ImportContext } from '../pipeline/import-context';
import type { StoredRecord } from '../sources/source-records.repository';
import { describeRecord } from '../sources/source-row';

/** Counts each record read in this run as imported, merged or skipped. */
export function countReadRows(
  { readPaths, readSourceIds, summary, skipRow }: ImportContext,
  storedRecords: readonly StoredRecord[],
  { places, skipReasonsById }: Catalogue,
): void {
  // The first id of a village chosen by fame is that of no row.
  const uncountedBestIds = new Set(
    places.map(({ sourceIds }) => sourceIds.find((id) => getSource({ id }) !== 'geonames')),
  );
  for (const { filePath, position, record } of storedRecords) {
    const file = readPaths.get(filePath);
    if (!file || !readSourceIds.has(record.id)) continue;
    const reason = skipReasonsById.get(record.id);
    if (reason) skipRow({ file, position, reason, message: describeRecord(record) });
    else if (uncountedBestIds.delete(record.id)) summary.importedRowCount++;
    else summary.mergedRowCount++;
  }
}
