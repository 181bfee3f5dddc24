import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';

/** Hidden files, documentation, and the files that operating systems and office suites add. */
const IGNORED_NAME =
  /^(\.|~\$|__MACOSX$|thumbs\.db$|desktop\.ini$|(readme|licen[cs]e)(\.(md|txt))?$)/i;

export interface DataFile {
  /** Absolute. */
  path: string;
  /** Relative to the data directory, with forward slashes. */
  relativePath: string;
}

async function listFilesBelow(directory: string, prefix: string): Promise<DataFile[]> {
  const files: DataFile[][] = [];
  for (const name of (await readdir(directory)).sort()) {
    if (IGNORED_NAME.test(name)) continue;
    const path = join(directory, name);
    const relativePath = prefix + name;
    const stats = await nameFileInErrors(relativePath, () => stat(path));
    files.push(
      stats.isDirectory()
        ? await listFilesBelow(path, `${relativePath}/`)
        : [{ path, relativePath }],
    );
  }
  return files.flat();
}

/** Lists the files of a data directory in name order, following symbolic links. */
export async function listDataFiles(directory: string): Promise<DataFile[]> {
  const stats = await stat(directory).catch(() => null);
  if (!stats?.isDirectory()) throw new ImportError(`${directory}: no such directory`);
  return listFilesBelow(await realpath(directory), '');
}
