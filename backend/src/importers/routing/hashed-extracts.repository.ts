import type { Database } from '../../infrastructure/database/database';
import type { OsmExtract } from '../osm/extracts.repository';

export type HashedExtract = OsmExtract & { sha256: string };

/** Lists the imported extracts with the hash of their file, from the most recent data. */
export function listHashedExtracts(database: Database): Promise<HashedExtract[]> {
  return database
    .selectFrom('osmExtracts')
    .innerJoin('importedFiles', 'importedFiles.path', 'osmExtracts.path')
    .selectAll('osmExtracts')
    .select('importedFiles.sha256')
    .orderBy('replicatedAt', (order) => order.desc().nullsLast())
    .orderBy('osmExtracts.id', 'desc')
    .execute();
}
