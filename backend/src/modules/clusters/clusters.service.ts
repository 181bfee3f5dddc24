import { clusterPoints } from '@vadrouille/domain/map/cluster-points';
import type { Cluster, ClusterList, ClusterQuery } from '@vadrouille/domain/map/clusters';
import type { PointSet } from '@vadrouille/domain/map/point-set';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { readPlaceRevision, type RevisionScope } from '../catalogue/place-revisions.repository';
import { createPlaceCriteria } from '../places/place-conditions.repository';
import type { QueryRewrite } from '../places/place-page';
import { searchPlaces } from '../places/places.service';
import { findTownQuery } from '../places/query-correction.service';
import { listPins, readPointRecords } from './clusters.repository';
import { decodePointSet } from './decode-point-set';
import type { PointSetCache } from './point-set-cache';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;
type PointQuery = Omit<ClusterQuery, 'bbox' | 'zoom'>;

/** Returns how a search reads a text that matches nothing as typed. */
async function findQueryRewrite(
  dependencies: Dependencies,
  filter: PointQuery,
  words: string[],
): Promise<QueryRewrite | undefined> {
  const { correctedQuery, aroundTown } = await searchPlaces(dependencies, { ...filter, limit: 1 });
  if (aroundTown) return (await findTownQuery(dependencies.database, words))?.rewrite;
  return correctedQuery ? { words: correctedQuery.split(' ') } : undefined;
}

/** A text's correction depends on popularity, and `lesserKnown` on ratings too. */
function getRevisionScope({ q, lesserKnown }: PointQuery): RevisionScope {
  return q || lesserKnown ? 'all' : 'attributes';
}

async function loadPointSet(
  dependencies: Dependencies,
  { q, includeWeather, ...filter }: PointQuery,
  today: string,
): Promise<PointSet> {
  const words = q?.trim() ? splitSearchWords(q) : undefined;
  const readRecords = (rewrite?: QueryRewrite): Promise<Buffer> =>
    readPointRecords(
      dependencies.database,
      { words, ...createPlaceCriteria(filter, today), ...rewrite },
      includeWeather ? today : undefined,
    );
  const records = await readRecords();
  const rewrite =
    records.length === 0 &&
    words &&
    (await findQueryRewrite(dependencies, { q, ...filter }, words));
  return decodePointSet(rewrite ? await readRecords(rewrite) : records);
}

/** Adds `place` to each cluster of one, and drops a place that was unpublished in the meantime. */
async function addPinPlaces(database: Database, clusters: Cluster[]): Promise<Cluster[]> {
  const placeIds = clusters.filter(({ placeCount }) => placeCount === 1).map(({ id }) => id);
  const placeById = new Map((await listPins(database, placeIds)).map((pin) => [pin.id, pin]));
  return clusters
    .map((cluster) => ({ ...cluster, place: placeById.get(cluster.id) }))
    .filter(({ placeCount, place }) => placeCount > 1 || place);
}

export async function listClusters(
  dependencies: Dependencies,
  cache: PointSetCache,
  { bbox, zoom, ...query }: ClusterQuery,
): Promise<ClusterList> {
  const { database, clock } = dependencies;
  const today = getParisDate(clock.getNow());
  const points = await cache.getPointSet(
    JSON.stringify(query),
    `${today} ${await readPlaceRevision(database, getRevisionScope(query))}`,
    () => loadPointSet(dependencies, query, today),
  );
  const items = await addPinPlaces(database, clusterPoints(points, bbox, zoom));
  return { items, extent: points.extent };
}
