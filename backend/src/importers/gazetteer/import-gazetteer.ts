import { BUNDLED_TOWNS_PATH } from '../../geography/bundled-geography';
import { nameFileInErrors } from '../../infrastructure/import-error';
import {
  hasGazetteer,
  refreshTowns,
  saveGazetteerEntries,
} from '../../modules/towns/gazetteer.service';
import type { DataFile } from '../pipeline/data-directory';
import { type FileResult, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { parseGeoNames } from './parse-geonames';

const BUNDLED_GAZETTEER: DataFile = { path: BUNDLED_TOWNS_PATH, relativePath: 'the bundled towns' };

async function importGeoNamesFile(
  { transaction, skipRow }: ImportContext,
  file: DataFile,
): Promise<FileResult> {
  const entries = await nameFileInErrors(file.relativePath, () =>
    parseGeoNames(file.path, (position, message) =>
      skipRow({ file: file.relativePath, position, reason: 'invalid_row', message }),
    ),
  );
  await saveGazetteerEntries(transaction, entries, file === BUNDLED_GAZETTEER);
  return { rowCount: entries.length, attribution: 'GeoNames, CC BY 4.0' };
}

/** Imports GeoNames dumps, or the bundled towns while the database has no gazetteer. */
export async function importGazetteer(
  context: ImportContext,
  dumps: readonly DataFile[],
): Promise<void> {
  const { transaction, readPaths } = context;
  const files = dumps.length > 0 || (await hasGazetteer(transaction)) ? dumps : [BUNDLED_GAZETTEER];
  await importChangedFiles(context, files, (file) => importGeoNamesFile(context, file));
  const hasNewCommunes = [...readPaths.values()].some((path) =>
    /^boundaries\/communes/i.test(path),
  );
  if (!hasNewCommunes && !files.some((file) => readPaths.has(file.path))) return;

  await refreshTowns(transaction);
}
