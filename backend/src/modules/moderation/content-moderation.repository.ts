import type { Database } from '../../infrastructure/database/database';

export async function movePhoto(database: Database, id: string, placeId: string): Promise<void> {
  await database.updateTable('photos').set({ placeId }).where('id', '=', id).execute();
}
