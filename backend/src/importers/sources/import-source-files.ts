import { nameFileInErrors } from '../../infrastructure/import-error';
import type { DataFile } from '../pipeline/data-directory';
import { type FileResult, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { findFileHash } from '../pipeline/import.repository';
import { cleanSourceRows } from './clean-source-rows';
import { getUnqualifiedId, qualifyLocalIds } from './local-ids';
import { parseSourceFile } from './parse-source-file';
import { type FileRevision, removeAbsentRecords } from './remove-absent-records';
import {
  deleteSourceRecords,
  insertSourceRecords,
  listFileSourceIds,
} from './source-records.repository';
import { isInvalidRowReason } from './source-row';

async function importSourceFile(
  { transaction, readSourceIds, skipRow }: ImportContext,
  file: DataFile,
  siblingPaths: readonly string[],
): Promise<FileResult & { revision: FileRevision }> {
  const { path, relativePath } = file;
  const parsedFile = await nameFileInErrors(relativePath, () => parseSourceFile(path));
  // A row that is now filtered out loses its stored version. An invalid row keeps it.
  const filteredIds: string[] = [];
  const invalidIds = new Set<string | undefined>();
  const cleanRows = cleanSourceRows(parsedFile, (position, { reason, message, sourceId }) => {
    skipRow({ file: relativePath, position, reason, message });
    if (isInvalidRowReason(reason)) invalidIds.add(sourceId);
    else if (sourceId) filteredIds.push(sourceId);
  });

  const records = cleanRows.map((row) => row.record);
  await qualifyLocalIds(transaction, records, file);
  const readIds = new Set(records.map(({ id }) => id));
  for (const id of readIds) readSourceIds.add(id);
  const isImported = (await findFileHash(transaction, path)) !== undefined;
  const storedIds = isImported ? await listFileSourceIds(transaction, path) : [];
  // An invalid row whose id is unreadable may be any of the stored rows.
  const absentIds = invalidIds.has(undefined)
    ? []
    : storedIds.filter((id) => !readIds.has(id) && !invalidIds.has(getUnqualifiedId(id)));
  await deleteSourceRecords(transaction, [...filteredIds, ...readIds], siblingPaths);
  await insertSourceRecords(
    transaction,
    cleanRows.map(({ position, record }) => ({
      position,
      record,
      sourceId: record.id,
      filePath: path,
    })),
  );
  const attributions = new Set(records.map(({ attribution }) => attribution).filter(Boolean));
  return {
    rowCount: parsedFile.rows.length,
    attribution: [...attributions].join('\n') || undefined,
    revision: { file, storedRowCount: storedIds.length, absentIds },
  };
}

/** Reads the files of places and trails into the stored source records. */
export async function importSourceFiles(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  const revisions: FileRevision[] = [];
  await importChangedFiles(context, files, async (file) => {
    const siblingPaths = files.filter((other) => other !== file).map((other) => other.path);
    const { revision, ...result } = await importSourceFile(context, file, siblingPaths);
    revisions.push(revision);
    return result;
  });
  // Removals come last, since a row may have moved to a file that is read later.
  for (const revision of revisions) await removeAbsentRecords(context, revision);
}
