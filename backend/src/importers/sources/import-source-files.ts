import { cleanSourceRecord } from '../catalogue/clean-source-record';
import type { CleanRecord } from '../catalogue/source-record';
import type { DataFile } from '../pipeline/data-directory';
import { type FileResult, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { nameFileInErrors } from '../pipeline/import-error';
import { qualifyLocalIds } from './local-ids';
import { parseSourceFile } from './parse-source-file';
import { replaceSourceRecords } from './source-records.repository';
import { describeRecord } from './source-row';

async function importSourceFile(
  { transaction, skipRow }: ImportContext,
  { path, relativePath }: DataFile,
  siblingPaths: readonly string[],
): Promise<FileResult> {
  const parsedFile = await nameFileInErrors(relativePath, () => parseSourceFile(path));
  const attributions = new Set<string>();
  const cleanRows: { position: string; record: CleanRecord }[] = [];
  for (const row of parsedFile.rows) {
    if ('reason' in row) {
      skipRow({ file: relativePath, ...row });
      continue;
    }
    const { position, record } = row;
    const attribution = record.attribution ?? parsedFile.attribution;
    const result = cleanSourceRecord({ ...record, attribution: attribution ?? '' });
    if (typeof result === 'string') {
      skipRow({ file: relativePath, position, reason: result, message: describeRecord(record) });
      continue;
    }
    cleanRows.push({ position, record: result });
    if (attribution) attributions.add(attribution);
  }

  await qualifyLocalIds(
    transaction,
    cleanRows.map((row) => row.record),
    path,
  );
  const storedRecords = cleanRows.map((row) => ({
    ...row,
    sourceId: row.record.id,
    filePath: path,
  }));
  await replaceSourceRecords(transaction, storedRecords, siblingPaths);
  return {
    rowCount: parsedFile.rows.length,
    attribution: [...attributions].join('; ') || undefined,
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
