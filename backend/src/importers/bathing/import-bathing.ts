import { nameFileInErrors } from '../../infrastructure/import-error';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { readBathingSites, saveBathingSites } from './bathing-sites.repository';
import { parseBathingFile } from './parse-bathing-file';

/** Any CSV file of bathing/, and the ministry's two files under their own names in places/. */
export const BATHING_FILE_PATTERN =
  /^(bathing\/.+|places\/.*(ristiques.des.sites.de.baignade|informations.sur.la.saison).*)\.[ct]sv(\.gz)?$/i;

/** Keeps the latest class and season of each site, whatever the order of the files. */
export function importBathingFiles(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  const { transaction, skipRow } = context;
  return importChangedFiles(context, files, async ({ path, relativePath }) => {
    const { rows, attribution } = await nameFileInErrors(relativePath, () =>
      parseBathingFile(path, (position, message) =>
        skipRow({ file: relativePath, position, reason: 'invalid_row', message }),
      ),
    );
    const sites = await readBathingSites(transaction);
    for (const { sourceId, quality, season } of rows) {
      const site = sites.get(sourceId) ?? { sourceId, quality: null, season: null };
      if (quality && quality.year >= (site.quality?.year ?? 0)) site.quality = quality;
      const storedYear = site.season?.endDate.slice(0, 4) ?? '';
      if (season && season.endDate >= storedYear) site.season = season;
      sites.set(sourceId, site);
    }
    await saveBathingSites(transaction, sites.values());
    return { rowCount: rows.length, attribution };
  });
}
