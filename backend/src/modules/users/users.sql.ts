import type { Author } from '@vadrouille/domain/contributions/author';
import { type AliasedRawBuilder, sql } from 'kysely';

export function buildAuthorColumn(
  userIdColumn: string,
): AliasedRawBuilder<Author | null, 'author'> {
  return sql<Author | null>`(
    SELECT json_build_object('id', users.id, 'displayName', users.display_name)
    FROM users WHERE users.id = ${sql.ref(userIdColumn)}
  )`.as('author');
}
