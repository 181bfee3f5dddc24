import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { PlaceRow } from '../places/places.sql';

export interface ModeratedPlace extends Pick<PlaceRow, 'id' | 'status' | 'source'> {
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
    .select(['id', 'status', 'source', 'submissions.userId as authorId', 'submissions.publishedAt'])
    .select(sql<boolean>`status_before_withdrawal IS NOT NULL`.as('isWithdrawn'))
    .where('places.id', '=', id)
    .forNoKeyUpdate('places')
    .executeTakeFirst();
}
