import { clusterPoints } from '@vadrouille/domain/map/cluster-points';
import type { Cluster, ClusterList, ClusterQuery } from '@vadrouille/domain/map/clusters';
import { includesUnlistedPlaces } from '@vadrouille/domain/places/listing';

import type { Database } from '../../infrastructure/database/database';
import { listPins } from './clusters.repository';
import type { PointSetCache } from './point-set-cache';

/** Adds `place` to each cluster of one, and drops a place that was unpublished in the meantime. */
async function addPinPlaces(database: Database, clusters: Cluster[]): Promise<Cluster[]> {
  const placeIds = clusters.filter(({ placeCount }) => placeCount === 1).map(({ id }) => id);
  const placeById = new Map((await listPins(database, placeIds)).map((pin) => [pin.id, pin]));
  return clusters
    .map((cluster) => ({ ...cluster, place: placeById.get(cluster.id) }))
    .filter(({ placeCount, place }) => placeCount > 1 || place);
}

export async function listClusters(
  database: Database,
  cache: PointSetCache,
  { bbox, zoom, ...query }: ClusterQuery,
): Promise<ClusterList> {
  const includeUnlisted = includesUnlistedPlaces({ ...query, zoom });
  const pointSet = await cache.getPointSet({ ...query, includeUnlisted });
  const items = await addPinPlaces(database, clusterPoints(pointSet, bbox, zoom));
  return { items, extent: pointSet.extent };
}
