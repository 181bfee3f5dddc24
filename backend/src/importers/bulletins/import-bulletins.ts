import { text as joinText } from 'node:stream/consumers';

import type { Boundary } from '../../geography/geography-input';
import type { Database } from '../../infrastructure/database/database';
import { nameFileInErrors } from '../../infrastructure/import-error';
import {
  refreshPlaceAlerts,
  upsertBulletins,
  upsertMassifs,
} from '../../modules/bulletins/bulletins.service';
import type { BulletinsTable } from '../../modules/bulletins/bulletins.tables';
import { readText } from '../files/read-text';
import type { DataFile } from '../pipeline/data-directory';
import type { ImportContext } from '../pipeline/import-context';
import { parseAvalancheBulletin, parseMassifs } from './parse-avalanche';
import { parseFireDanger } from './parse-fire-danger';
import { parseVigilance } from './parse-vigilance';

/** Excludes the publisher's list of vigilance files. */
export const BULLETIN_FILE_PATTERN = /^bulletins\/(?!.*-tree).+\.(xml|csv|(geo)?json)(\.gz)?$/i;

/** `name` determines the format. */
export async function parseBulletinFile(
  path: string,
  name: string,
): Promise<{ bulletins?: BulletinsTable[]; massifs?: Boundary[] }> {
  if (/\.csv(\.gz)?$/i.test(name)) return { bulletins: await parseFireDanger(path) };
  if (/(\.geojson|massifs[^/]*\.json)(\.gz)?$/i.test(name))
    return { massifs: await parseMassifs(path) };
  const text = await joinText(readText(path));
  const isXml = /\.xml(\.gz)?$/i.test(name);
  return { bulletins: isXml ? [parseAvalancheBulletin(text)] : parseVigilance(text) };
}

/** Returns the number of bulletins and outlines in `file`. */
export async function storeBulletinFile(
  database: Database,
  { path, relativePath }: DataFile,
): Promise<number> {
  const { bulletins = [], massifs = [] } = await nameFileInErrors(relativePath, () =>
    parseBulletinFile(path, relativePath),
  );
  if (bulletins.length > 0) await upsertBulletins(database, bulletins);
  if (massifs.length > 0) await upsertMassifs(database, massifs);
  return bulletins.length + massifs.length;
}

/** The step of a data import. It records no file, since a changed one would repeat the merge. */
export async function importBulletins(
  { transaction, clock, afterPublication, reportProgress }: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  for (const file of files) await storeBulletinFile(transaction, file);
  if (files.length > 0) reportProgress(`Read ${files.length} bulletin files`);
  // Without any file, the import may still add places under a stored bulletin.
  afterPublication.push((database) => refreshPlaceAlerts({ database, clock }));
}
