import { hashFile } from '../../infrastructure/files';
import { nameFileInErrors } from '../../infrastructure/import-error';
import type { DataFile } from './data-directory';
import type { ImportContext } from './import-context';
import { findFileHash, saveImportedFile } from './import.repository';

export interface FileResult {
  rowCount: number;
  /** Publisher and licence, one per line, for the app's data credits. */
  attribution?: string;
}

export function computeFileHash({ path, relativePath }: DataFile): Promise<string> {
  return nameFileInErrors(relativePath, () => hashFile('sha256', path));
}

/** Calls `importFile` for each file whose content differs from that of its last import. */
export async function importChangedFiles(
  { transaction, force, summary, readPaths, reportProgress }: ImportContext,
  files: readonly DataFile[],
  importFile: (file: DataFile) => Promise<FileResult>,
  computeHash: (file: DataFile) => Promise<string> = computeFileHash,
): Promise<void> {
  for (const file of files) {
    const sha256 = await computeHash(file);
    if (!force && sha256 === (await findFileHash(transaction, file.path))) {
      summary.unchangedFileCount++;
      continue;
    }
    const { rowCount, attribution = null } = await importFile(file);
    await saveImportedFile(transaction, { path: file.path, sha256, attribution });
    readPaths.set(file.path, file.relativePath);
    summary.readFileCount++;
    reportProgress(`Read ${file.relativePath}: ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}`);
  }
}
