import { type Selectable, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { PlacesTable } from '../places/places.tables';

export interface ModeratedPlace extends Selectable<PlacesTable> {
  authorId: string | null;
  /** Null for a catalogue place, and for a submission that was never published. */
  publishedAt: Date | null;
  /** An import unpublished the place, because it was merged or filtered out. */
  isWithdrawn: boolean;
}

export function lockModeratedPlace(
  transaction: Database,
  id: string,
): Promise<ModeratedPlace | undefined> {
  return transaction
    .selectFrom('places')
    .leftJoin('submissions', 'submissions.placeId', 'places.id')
    .leftJoin('importedPlaces', 'importedPlaces.placeId', 'places.id')
    .selectAll('places')
    .select(['submissions.userId as authorId', 'submissions.publishedAt'])
    .select(sql<boolean>`status_before_withdrawal IS NOT NULL`.as('isWithdrawn'))
    .where('places.id', '=', id)
    .forNoKeyUpdate('places')
    .executeTakeFirst();
}
