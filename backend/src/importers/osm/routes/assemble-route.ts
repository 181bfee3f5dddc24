import {
  computePointDistanceM,
  getLengthM,
  measureTrack,
  type Track,
} from '@vadrouille/domain/trails/track';
import { isLoopTrack } from '@vadrouille/domain/trails/track-shape';
import type { TrackStretch } from '@vadrouille/domain/trails/trail-attributes';

import type { ElementLookup, LonLat, OsmRelation, OsmWay, Tags } from '../pbf/osm-elements';
import { listStretches } from './list-stretches';
import { orderRoute } from './order-route';
import type { MeasureStep } from './route-graph';

/** Any other role marks a variant, an approach, an excursion or a sight. */
const MAIN_ROLES = new Set(['', 'main', 'route', 'forward', 'backward']);

/** A route shorter than this share of its `distance` tag is a fragment. */
const MIN_MAPPED_SHARE = 0.7;

const INCOMPLETE_NOTE = /incompl[eè]t|[àa] (compl[ée]ter|terminer|finir|continuer)|unfinished/i;

export type AssembledRoute = { track: Track; stretches: TrackStretch[] } | { errorMessage: string };

/** Describes how the relation's own tags show that `track` is only part of the route. */
function findTagConflict(tags: Tags, track: Track): string | undefined {
  const segments = measureTrack(track);
  const mappedKm = getLengthM(segments) / 1000;
  const [, distance = '0'] =
    /^(\d{1,3}(?:[.,]\d+)?) ?(km)?$/i.exec(tags.get('distance') ?? '') ?? [];
  if (mappedKm < MIN_MAPPED_SHARE * Number(distance.replace(',', '.'))) {
    return `its ways cover ${mappedKm.toFixed(1)} km of distance (${distance} km)`;
  }
  if (tags.get('roundtrip') === 'yes' && !isLoopTrack(segments)) {
    return 'roundtrip is "yes", but its ways do not return to the start';
  }
  const key = ['fixme', 'FIXME', 'note'].find((name) => INCOMPLETE_NOTE.test(tags.get(name) ?? ''));
  return key && `${key} marks it as incomplete`;
}

/** Returns the main line of a route relation, or the reason why it is not whole. */
export function assembleRoute(
  { tags, members }: OsmRelation,
  lookup: ElementLookup,
): AssembledRoute {
  const ways: OsmWay[] = [];
  const positions = new Map<number, LonLat>();
  for (const { type, id, role } of members) {
    if (type === 'node' || !MAIN_ROLES.has(role)) continue;
    if (type === 'relation') return { errorMessage: `relation ${id} contains one of its stages` };
    const way = lookup.findMemberWay(id);
    if (!way) return { errorMessage: `way ${id} is not in the file` };
    for (const nodeId of way.nodeIds) {
      const position = lookup.findPosition(nodeId);
      if (!position) return { errorMessage: `node ${nodeId} is not in the file` };
      positions.set(nodeId, position);
    }
    ways.push(way);
  }
  if (positions.size < 2) return { errorMessage: 'it has no main way' };

  const getPosition = (nodeId: number): LonLat => positions.get(nodeId) as LonLat;
  const measureStep: MeasureStep = (fromNodeId, toNodeId) =>
    computePointDistanceM(getPosition(fromNodeId), getPosition(toNodeId));
  const order = orderRoute(
    ways.map(({ nodeIds }) => nodeIds),
    measureStep,
  );
  if ('errorMessage' in order) return order;
  const track = [order.nodeIds.map(getPosition)];
  const errorMessage = findTagConflict(tags, track);
  return errorMessage
    ? { errorMessage }
    : { track, stretches: listStretches(order.nodeIds, ways, measureStep) };
}
