import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { refreshOutdatedCovers } from '../places/place-statistics.service';
import { attachImportedPhotos, listReplacedPhotoIds } from './imported-photos.repository';
import { deletePhotos } from './photo-deletion.service';

/** Makes the photos and covers of places match `imported_photos`. */
export async function publishImportedPhotos(database: Database): Promise<void> {
  await attachImportedPhotos(database);
  for (const photoId of await listReplacedPhotoIds(database)) {
    await runTransaction(database, (transaction) => deletePhotos(transaction, [photoId]));
  }
  await refreshOutdatedCovers(database);
}
