import type { ServerDependencies } from '../../server-dependencies';
import { readMapDataHash } from './tiles.repository';

/** Increment it with any change to what is drawn, so that the cache is replaced. */
export const STYLE_VERSION = 1;

/** An import by any process changes the served tiles within this delay. */
const VERSION_TTL_MS = 1000;

/** While the database is unreachable, the reader keeps its last version, so the cache still serves. */
export function createVersionReader({
  database,
  clock,
}: Pick<ServerDependencies, 'database' | 'clock'>): () => Promise<string> {
  let latest: { version: string; readAtMs: number } | undefined;
  let pendingRead: Promise<string> | undefined;

  async function readVersion(): Promise<string> {
    let version = latest?.version;
    try {
      version = `${STYLE_VERSION}.${await readMapDataHash(database)}`;
    } catch (error) {
      if (version === undefined) throw error;
    } finally {
      pendingRead = undefined;
    }
    latest = { version, readAtMs: clock.getNow().getTime() };
    return version;
  }

  return async () =>
    latest && Math.abs(clock.getNow().getTime() - latest.readAtMs) < VERSION_TTL_MS
      ? latest.version
      : (pendingRead ??= readVersion());
}
