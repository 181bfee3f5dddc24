import type { LoggedDecision } from '@vadrouille/domain/moderation/decision';
import type { Insertable, Selectable } from 'kysely';

import type { CreationRange } from '../../http/pagination';
import { applyCreationRange } from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildAuthorColumn } from '../votes/votes.repository';
import type { ModerationDecisionsTable } from './moderation.tables';

export type DecisionRow = Selectable<ModerationDecisionsTable> &
  Pick<LoggedDecision, 'moderator' | 'author'>;

const USER_COLUMNS = [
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
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Lists the decisions that match `filter`, newest first. */
export function listDecisionRows(
  database: Database,
  filter: { authorId?: string; targetId?: string },
  range: CreationRange,
): Promise<DecisionRow[]> {
  const selection = database
    .selectFrom('moderationDecisions')
    .selectAll()
    .select(USER_COLUMNS)
    .where((builder) => builder.and(filter));
  return applyCreationRange(selection, ['createdAt', 'id'], range).execute();
}
