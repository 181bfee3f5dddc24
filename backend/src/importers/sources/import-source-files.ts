import type { DataFile } from '../pipeline/data-directory';
import { type FileResult, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { nameFileInErrors } from '../pipeline/import-error';
import { cleanSourceRows } from './clean-source-rows';
import { qualifyLocalIds } from './local-ids';
import { parseSourceFile } from './parse-source-file';
import { deleteSourceRecords, insertSourceRecords } from './source-records.repository';
import { isRowFault } from './source-row';

async function importSourceFile(
  { transaction, readSourceIds, skipRow }: ImportContext,
  file: DataFile,
  siblingPaths: readonly string[],
): Promise<FileResult> {
  const { path, relativePath } = file;
  const parsedFile = await nameFileInErrors(relativePath, () => parseSourceFile(path));
  // A row that is now filtered out loses its held version. A faulty row keeps it.
  const filteredIds: string[] = [];
  const cleanRows = cleanSourceRows(parsedFile, (position, { reason, message, sourceId }) => {
    skipRow({ file: relativePath, position, reason, message });
    if (sourceId && !isRowFault(reason)) filteredIds.push(sourceId);
  });

  const records = cleanRows.map((row) => row.record);
  await qualifyLocalIds(transaction, records, file);
  for (const { id } of records) readSourceIds.add(id);
  await deleteSourceRecords(
    transaction,
    [...filteredIds, ...records.map(({ id }) => id)],
    siblingPaths,
  );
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
  };
}

/** Reads the files of places and trails into the held source records. */
export function importSourceFiles(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  return importChangedFiles(context, files, (file) => {
    const siblingPaths = files.filter((other) => other !== file).map((other) => other.path);
    return importSourceFile(context, file, siblingPaths);
  });
}
