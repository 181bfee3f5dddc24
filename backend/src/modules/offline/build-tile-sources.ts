import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createTileSource, type TileSource } from '../tiles/tile-source';

const IDLE_TIMEOUT_MS = 10_000;

/** Each idle source, with the timer that closes it. */
const idleSourcesByServer = new WeakMap<ServerDependencies, Map<TileSource, NodeJS.Timeout>>();

/** Returns a source with a render process of its own, so live tiles never queue behind a build. */
export function acquireTileSource(dependencies: ServerDependencies): TileSource {
  const idleSources = idleSourcesByServer.get(dependencies);
  const [tileSource] = idleSources?.keys() ?? [];
  if (!idleSources || !tileSource) return createTileSource(dependencies);
  clearTimeout(idleSources.get(tileSource));
  idleSources.delete(tileSource);
  return tileSource;
}

/** Keeps the render process for the next step, since a new one takes about a second to start. */
export function releaseTileSource(dependencies: ServerDependencies, tileSource: TileSource): void {
  const idleSources =
    idleSourcesByServer.get(dependencies) ?? new Map<TileSource, NodeJS.Timeout>();
  const closeTimer = setTimeout(() => {
    idleSources.delete(tileSource);
    void tileSource.close();
  }, IDLE_TIMEOUT_MS);
  idleSourcesByServer.set(dependencies, idleSources.set(tileSource, closeTimer.unref()));
}
