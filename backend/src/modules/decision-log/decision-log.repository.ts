import type { LoggedDecision } from '@vadrouille/domain/moderation/decision';
import { type Insertable, type Selectable, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildAuthorColumn } from '../users/users.sql';
import type { ModerationDecisionsTable } from './decision-log.tables';

export type DecisionRow = Selectable<ModerationDecisionsTable> &
  Pick<LoggedDecision, 'moderator' | 'author' | 'text'> & { photoId: string | null };

// Clients choose ids, so another user's content may have taken the id of a deleted target.
const IS_BY_AUTHOR = sql`user_id IS NOT DISTINCT FROM author_id`;

const DETAIL_COLUMNS = [
  sql<string | null>`CASE target_type
    WHEN 'photo' THEN (SELECT id FROM photos WHERE id = target_id AND ${IS_BY_AUTHOR})
    WHEN 'danger' THEN (SELECT photo_id FROM dangers WHERE id = target_id AND ${IS_BY_AUTHOR})
    WHEN 'place' THEN (
      SELECT id FROM photos WHERE place_id = target_id AND ${IS_BY_AUTHOR}
      ORDER BY created_at, id LIMIT 1
    )
  END`.as('photoId'),
  sql<string | null>`CASE target_type
    WHEN 'review' THEN (SELECT text FROM reviews WHERE id = target_id AND ${IS_BY_AUTHOR})
    WHEN 'reply' THEN (SELECT text FROM replies WHERE id = target_id AND ${IS_BY_AUTHOR})
    WHEN 'danger' THEN (SELECT note FROM dangers WHERE id = target_id AND ${IS_BY_AUTHOR})
  END`.as('text'),
  buildAuthorColumn('authorId'),
  buildAuthorColumn('moderatorId').rawBuilder.as('moderator'),
];

export function insertDecision(
  database: Database,
  { placeId, ...decision }: Insertable<ModerationDecisionsTable> & { placeId: string | null },
): Promise<DecisionRow> {
  const placeName = database.selectFrom('places').select('name').where('id', '=', placeId);
  return database
    .insertInto('moderationDecisions')
    .values({ ...decision, placeName })
    .returningAll()
    .returning(DETAIL_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Lists the decisions that match `filter`, newest first. An author's list omits their own `resolve`. */
export function listDecisionRows(
  database: Database,
  filter: { authorId?: string; targetId?: string },
  range: CreationRange,
): Promise<DecisionRow[]> {
  const selection = database
    .selectFrom('moderationDecisions')
    .selectAll()
    .select(DETAIL_COLUMNS)
    .where((builder) => builder.and(filter))
    .$if(filter.authorId !== undefined, (query) =>
      query.where(sql<boolean>`(action <> 'resolve' OR moderator_id IS DISTINCT FROM author_id)`),
    );
  return applyCreationRange(selection, ['createdAt', 'id'], range).execute();
}
