import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { BathingSitesTable } from './bathing.tables';

export async function readBathingSites(
  database: Database,
): Promise<Map<string, BathingSitesTable>> {
  const rows = await database.selectFrom('bathingSites').selectAll().execute();
  return new Map(rows.map((row) => [row.sourceId, row]));
}

export async function saveBathingSites(
  database: Database,
  sites: Iterable<BathingSitesTable>,
): Promise<void> {
  await upsertRows(database, 'bathingSites', ['sourceId'], sites);
}
