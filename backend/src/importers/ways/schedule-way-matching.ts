import { refreshCatalogueHash } from '../../modules/tiles/map-version';
import { refreshTrailWays } from '../../modules/trails/trail-ways.service';
import type { ImportContext } from '../pipeline/import-context';

/** Matches the trails last, once they are published and the routing graph is swapped in. */
export async function scheduleWayMatching(context: ImportContext): Promise<void> {
  const { storageDirectory, clock, reportProgress } = context;
  context.backgroundTasks.push({
    async finish(database) {
      const failedCount =
        storageDirectory &&
        (await refreshTrailWays({ database, clock, storageDirectory }, { reportProgress }));
      if (failedCount) {
        reportProgress(`Trails left unmatched until the next import: ${failedCount}`);
      }
      await refreshCatalogueHash(database);
    },
    cancel: () => Promise.resolve(),
  });
}
