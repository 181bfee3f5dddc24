import { ImportError } from '../../infrastructure/import-error';
import type { DataFile } from '../pipeline/data-directory';
import type { ImportContext } from '../pipeline/import-context';
import { listContributedSourceIds } from '../publishing/contributed-places.repository';
import { isMassRemoval } from './is-mass-removal';
import { deleteFileRecords } from './source-records.repository';

/** The records that were in the previous version of a file and are not in the new one. */
export interface FileRevision {
  file: DataFile;
  storedRowCount: number;
  absentIds: readonly string[];
}

/** Throws when a new version of `file` is probably incomplete, unless removals are allowed. */
export function assertNoMassRemoval(
  { allowRemovals }: ImportContext,
  file: DataFile,
  removedRowCount: number,
  storedRowCount: number,
): void {
  if (allowRemovals || !isMassRemoval(removedRowCount, storedRowCount)) return;
  throw new ImportError(
    `${file.relativePath}: this version would remove ${removedRowCount} of ${storedRowCount} ` +
      'rows, which is over a tenth. If the file is complete, run again with --allow-removals.',
  );
}

/**
 * Deletes the records that a file no longer has, which unpublishes the places that have no other
 * source. The records of a place with contributions stay, and so does the place.
 */
export async function removeAbsentRecords(
  context: ImportContext,
  { file, storedRowCount, absentIds }: FileRevision,
): Promise<void> {
  if (absentIds.length === 0) return;
  const { transaction, readSourceIds, reportProgress } = context;
  const contributedIds = new Set(await listContributedSourceIds(transaction));
  const movedIds = absentIds.filter((id) => readSourceIds.has(id));
  const removedIds = absentIds.filter((id) => !readSourceIds.has(id) && !contributedIds.has(id));
  assertNoMassRemoval(context, file, removedIds.length, storedRowCount);
  await deleteFileRecords(transaction, file.path, [...movedIds, ...removedIds]);
  const keptCount = absentIds.length - movedIds.length - removedIds.length;
  reportProgress(
    `Rows no longer in ${file.relativePath}: ${removedIds.length} removed, ` +
      `${movedIds.length} moved, ${keptCount} kept for their contributions`,
  );
}
