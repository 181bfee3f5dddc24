import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { Correction } from '../catalogue/corrections/correction';

export async function saveCorrections(
  database: Database,
  filePath: string,
  corrections: Correction[],
): Promise<void> {
  await upsertRows(database, 'placeCorrections', ['filePath'], [{ filePath, corrections }]);
}

/** Lists the corrections of every imported file, those of the latest import last. */
export async function listStoredCorrections(database: Database): Promise<Correction[]> {
  const rows = await database
    .selectFrom('placeCorrections')
    .innerJoin('importedFiles', 'path', 'filePath')
    .select('corrections')
    .orderBy('importedAt')
    .orderBy('filePath')
    .execute();
  return rows.flatMap(({ corrections }) => corrections);
}
