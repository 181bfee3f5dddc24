import { upsertRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import type { ImportedPhotosTable } from '../pipeline/import.tables';

export function listImportedPhotos(database: Database): Promise<ImportedPhotosTable[]> {
  return database.selectFrom('importedPhotos').selectAll().execute();
}

export async function saveImportedPhotos(
  database: Database,
  photos: readonly ImportedPhotosTable[],
): Promise<void> {
  await upsertRows(database, 'importedPhotos', ['id'], photos);
}

export async function deleteImportedPhoto(database: Database, photoId: string): Promise<void> {
  await database.deleteFrom('importedPhotos').where('id', '=', photoId).execute();
}

export function listUnattachedPhotos(database: Database): Promise<ImportedPhotosTable[]> {
  return database
    .selectFrom('importedPhotos')
    .leftJoin('photos', 'photos.id', 'importedPhotos.id')
    .selectAll('importedPhotos')
    .where('photos.id', 'is', null)
    .orderBy('sortIndex')
    .execute();
}
