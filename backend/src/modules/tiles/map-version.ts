import { createCachedReader } from '../../infrastructure/cached-reader';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { readMapDataHash } from './tiles.repository';

export { refreshCatalogueHash } from './tiles.repository';

/** Increment it with any change to the rendering, so that the cache is replaced. */
export const STYLE_VERSION = 4;

/** While the database is unreachable, the reader keeps its last version, so the cache still serves. */
export function createVersionReader({
  database,
  clock,
}: Pick<ServerDependencies, 'database' | 'clock'>): () => Promise<string> {
  return createCachedReader(
    clock,
    async () => `${STYLE_VERSION}.${await readMapDataHash(database)}`,
  );
}
