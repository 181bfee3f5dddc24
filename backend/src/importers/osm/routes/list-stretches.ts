import type { TrackStretch, TrailSurface } from '@vadrouille/domain/trails/trail-attributes';
import { pairs } from 'd3-array';

import type { OsmWay, Tags } from '../pbf/osm-elements';
import { createTagMatcher, hasTag, parseSacScale } from '../tag-values';
import type { MeasureStep } from './route-graph';

const findTaggedSurface = createTagMatcher<TrailSurface>([
  ['surface=paved|asphalt|chipseal|concrete|concrete:lanes|concrete:plates', 'paved'],
  ['surface=paving_stones|sett|cobblestone|unhewn_cobblestone|bricks|metal|wood', 'paved'],
  ['surface=gravel|fine_gravel|compacted|pebblestone|shells', 'gravel'],
  ['surface=ground|dirt|earth|soil|grass|mud|clay|sand|woodchips', 'dirt'],
  ['surface=rock|rocks|bare_rock|stone|scree', 'rock'],
  ['tracktype=grade1', 'paved'],
  ['tracktype=grade2|grade3', 'gravel'],
  ['tracktype=grade4|grade5', 'dirt'],
]);

/**
 * By OpenStreetMap's convention, a road without a `surface` tag is paved, and a path or track is
 * natural ground. Nothing is presumed of a footway, a bridge, a cycle path or a scramble.
 */
const findDefaultSurface = createTagMatcher<TrailSurface | undefined>([
  ['highway=primary|secondary|tertiary|unclassified|residential|living_street|pedestrian', 'paved'],
  ['highway=service|cycleway footway=sidewalk|crossing', 'paved'],
  ['bridge=yes|boardwalk bicycle=designated sac_scale=demanding_mountain_hiking', undefined],
  ['sac_scale=alpine_hiking|demanding_alpine_hiking|difficult_alpine_hiking', undefined],
  ['highway=path|track|bridleway', 'dirt'],
]);

type WayAttributes = Omit<TrackStretch, 'startM' | 'endM'>;

export function parseWayAttributes(tags: Tags): WayAttributes {
  const defaultSurface = findDefaultSurface(tags);
  const fitsDefault =
    !tags.has('surface') || (tags.get('surface') === 'unpaved' && defaultSurface === 'dirt');
  return {
    surface: findTaggedSurface(tags) ?? (fitsDefault ? defaultSurface : undefined),
    sacScale: parseSacScale(tags),
    isTunnelOrBridge: hasTag(tags, 'tunnel') || hasTag(tags, 'bridge') || undefined,
  };
}

function getStepKey(fromNodeId: number, toNodeId: number): string {
  return `${Math.min(fromNodeId, toNodeId)} ${Math.max(fromNodeId, toNodeId)}`;
}

/** Returns the attributes of `ways` along the walk `nodeIds`, with equal neighbours merged. */
export function listStretches(
  nodeIds: readonly number[],
  ways: readonly OsmWay[],
  measureStep: MeasureStep,
): TrackStretch[] {
  const attributesByStep = new Map<string, WayAttributes>();
  for (const way of ways) {
    const attributes = parseWayAttributes(way.tags);
    for (const key of pairs(way.nodeIds, getStepKey)) attributesByStep.set(key, attributes);
  }

  const stretches: TrackStretch[] = [];
  let distanceM = 0;
  for (const step of pairs(nodeIds)) {
    distanceM += measureStep(...step);
    const endM = Math.round(distanceM * 10) / 10;
    const attributes = attributesByStep.get(getStepKey(...step)) ?? {};
    const previous = stretches.at(-1);
    if (
      previous &&
      previous.surface === attributes.surface &&
      previous.sacScale === attributes.sacScale &&
      previous.isTunnelOrBridge === attributes.isTunnelOrBridge
    ) {
      previous.endM = endM;
    } else {
      stretches.push({ startM: previous?.endM ?? 0, endM, ...attributes });
    }
  }
  return stretches;
}
