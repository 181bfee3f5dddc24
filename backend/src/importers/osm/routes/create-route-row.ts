import type { SourceRow } from '../../sources/source-row';
import { createTrackFields } from '../../trails/track';
import type { ElementLookup, OsmRelation, Tags } from '../pbf/osm-elements';
import { createPlaceRow } from '../places/create-place-row';
import { createTagMatcher } from '../tag-values';
import { assembleRoute } from './assemble-route';

const matchWalkingRoute = createTagMatcher([
  ['state=proposed|alternate|alternative|connection|abandoned|disused disused=yes', false],
  ['network:type=node_network|basic_network', false],
  ['route=hiking|foot|walking', true],
]);

const VARIANT_NAME = /\bvariante?\b/i;

/** Tests whether a relation is a named walking route that is open and is no variant of another. */
export function isHikingRoute(tags: Tags): boolean {
  if (tags.get('type') !== 'route' || !matchWalkingRoute(tags)) return false;
  const name = tags.get('name:fr') ?? tags.get('name');
  return name !== undefined && !VARIANT_NAME.test(name);
}

/** Returns the trail of a hiking relation. Its track is encoded, so a country's rows fit in memory. */
export function createRouteRow(relation: OsmRelation, lookup: ElementLookup): SourceRow {
  const { id, tags } = relation;
  const route = assembleRoute(relation, lookup);
  if ('errorMessage' in route) {
    return { position: `relation ${id}`, reason: 'incomplete_route', message: route.errorMessage };
  }
  const { lon, lat, track } = createTrackFields(route);
  const { position, record } = createPlaceRow('relation', id, tags, 'trail', [lon, lat]);
  // A route's `ele` tag is not the altitude of its trailhead.
  return { position, record: { ...record, elevationM: undefined, track } };
}
