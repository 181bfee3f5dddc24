import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { QueryRewrite } from './place-page';
import { searchPlaces } from './places.service';
import { findTownQuery } from './query-correction.service';

/** Returns how a search rewrites a text that matches nothing as typed. */
export async function findQueryRewrite(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  query: PlaceFilter,
): Promise<QueryRewrite | undefined> {
  if (!query.q?.trim()) return undefined;
  const { correctedQuery, aroundTown } = await searchPlaces(dependencies, { ...query, limit: 1 });
  if (aroundTown) {
    return (await findTownQuery(dependencies.database, splitSearchWords(query.q)))?.rewrite;
  }
  return correctedQuery ? { words: correctedQuery.split(' ') } : undefined;
}
