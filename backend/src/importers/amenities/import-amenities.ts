import { nameFileInErrors } from '../../infrastructure/import-error';
import {
  countFileAmenities,
  listAmenityRecords,
  replaceAmenities,
  replaceFileAmenities,
} from '../../modules/amenities/amenities.service';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { assertNoMassRemoval } from '../sources/remove-absent-records';
import { mergeAmenities } from './merge-amenities';
import { parseAmenityFile } from './parse-amenity-file';

export function importAmenityFiles(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  const { transaction, skipRow } = context;
  return importChangedFiles(context, files, async (file) => {
    const { path, relativePath } = file;
    const { amenities, rejections, attribution } = await nameFileInErrors(relativePath, () =>
      parseAmenityFile(path),
    );
    for (const rejection of rejections) skipRow({ file: relativePath, ...rejection });
    const storedRowCount = await countFileAmenities(transaction, path);
    assertNoMassRemoval(context, file, storedRowCount - amenities.length, storedRowCount);
    await replaceFileAmenities(transaction, path, amenities);
    return { rowCount: amenities.length + rejections.length, attribution };
  });
}

/** Derives the amenities from the rows of every amenity file and OSM extract. */
export async function refreshAmenities({ transaction, readPaths }: ImportContext): Promise<void> {
  if (![...readPaths.values()].some((path) => /^(amenities|osm)\//i.test(path))) return;
  await replaceAmenities(transaction, mergeAmenities(await listAmenityRecords(transaction)));
}
