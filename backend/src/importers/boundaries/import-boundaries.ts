import { nameFileInErrors } from '../../infrastructure/import-error';
import { saveBoundaries } from '../../modules/towns/gazetteer.service';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { parseBoundaries } from './parse-boundaries';

export const BOUNDARIES_ATTRIBUTION = 'IGN, Admin Express, Licence Ouverte 2.0';

export function importBoundaries(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  return importChangedFiles(context, files, async ({ path, relativePath }) => {
    const parsed = await nameFileInErrors(relativePath, () => parseBoundaries(path));
    const { boundaries, attribution = BOUNDARIES_ATTRIBUTION } = parsed;
    await saveBoundaries(context.transaction, boundaries);
    return { rowCount: boundaries.length, attribution };
  });
}
