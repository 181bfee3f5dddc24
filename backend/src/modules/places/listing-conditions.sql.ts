import { RESTRICTED_ACCESS_VALUES } from '@vadrouille/domain/places/access';
import { buildNamedCondition } from '@vadrouille/domain/places/listing';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import { TSQUERY_BUILDER } from '../../infrastructure/search/text-query';

type Condition = RawBuilder<SqlBool>;

/** The equivalent of `isVisitable`. */
export const IS_VISITABLE: Condition = sql`places.access <> ALL(${sql.lit(`{${RESTRICTED_ACCESS_VALUES.join()}}`)})`;

/** The equivalent of `isListed`. It implies `IS_VISITABLE`. */
export const IS_LISTED: Condition = sql`places.is_listed`;

/** Returns the `tsquery` that an unlisted place must match to be found by `words`. */
export function buildNamedQuery(words: readonly string[]): string {
  return buildNamedCondition(words, TSQUERY_BUILDER);
}

/** `namedQuery` evaluates to a result of `buildNamedQuery`. */
export function buildListedOrNamedCondition(namedQuery: Expression<string>): Condition {
  return sql`(${IS_LISTED} OR places.search_vector @@ ${namedQuery}::tsquery)`;
}
