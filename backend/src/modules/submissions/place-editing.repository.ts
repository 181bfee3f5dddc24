import type { Selectable, Updateable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { PlacesTable } from '../places/places.tables';

export type EditablePlace = Pick<
  Selectable<PlacesTable>,
  'lat' | 'lon' | 'category' | 'descriptionFr' | 'descriptionEn'
>;

export function lockPlace(transaction: Database, id: string): Promise<EditablePlace | undefined> {
  return transaction
    .selectFrom('places')
    .select(['lat', 'lon', 'category', 'descriptionFr', 'descriptionEn'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updatePlace(
  database: Database,
  id: string,
  changes: Updateable<PlacesTable>,
): Promise<void> {
  await database.updateTable('places').set(changes).where('id', '=', id).execute();
}
