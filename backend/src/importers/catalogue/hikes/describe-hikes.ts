import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { TRAIL_PLACE_RADIUS_M } from '@vadrouille/domain/trails/limits';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { sampleTrackPositions } from '@vadrouille/domain/trails/track';
import { listTrackBoxes } from '@vadrouille/domain/trails/track-boxes';
import { ascending } from 'd3-array';
import Flatbush from 'flatbush';

import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { listWholeCandidates, selectTrackCandidate } from '../merge/match-tracks';
import type { TrackSummary } from '../source-record';
import { decodeHikeLine, type HikeLine } from './hike-line';
import { type HikeName, parseHikeName } from './parse-hike-name';
import { isConnectorName } from './resolve-hikes';

/** How much each kind of place draws walkers. A museum or a market is no reason to walk. */
const SIGHT_WEIGHTS: Partial<Record<PlaceCategory, number>> = {
  waterfall: 1,
  lake: 1,
  natural_site: 1,
  panorama: 1,
  viewpoint: 0.8,
  cave: 0.7,
  castle: 0.6,
  beach: 0.6,
  village: 0.5,
  monument: 0.35,
};

/** The interest of a sight of which nothing is known, in notability points. */
const SIGHT_BASE_INTEREST = 100;

/** The position of a lake or a village is its centre, which a path only goes around. */
const AREA_SIGHT_RADIUS_M = 400;

interface Sight {
  place: CataloguePlace;
  interest: number;
}

/** A hike's entry, with what its name, its route and its rank depend on. */
export interface Hike extends CatalogueEntry {
  track: TrackSummary;
  /** The best name that its sources give, and that name parsed. */
  sourceName: string;
  name: HikeName;
  end: Coordinates;
  midpoint: Coordinates;
  /** The publisher's D+, or else the range of the track's elevations. */
  climbM: number;
  /** Most interesting first. */
  sights: Sight[];
}

function createSightFinder(entries: readonly CatalogueEntry[]): (line: HikeLine) => Sight[] {
  const sights = entries.flatMap(({ place }): Sight[] => {
    const weight = SIGHT_WEIGHTS[place.category];
    if (!weight || place.access === 'closed' || place.access === 'specialists') return [];
    return [{ place, interest: weight * (SIGHT_BASE_INTEREST + place.notability) }];
  });
  if (sights.length === 0) return () => [];
  const index = new Flatbush(sights.length);
  for (const { place } of sights) index.add(place.lon, place.lat);
  index.finish();
  return ({ segments }) => {
    const track = segments.map(({ points }) => points);
    const boxes = listTrackBoxes(track, AREA_SIGHT_RADIUS_M);
    return [...new Set(boxes.flatMap((bbox) => index.search(...bbox)))]
      .map((sightIndex) => sights[sightIndex]!)
      .filter(({ place }) => {
        const isArea = place.category === 'lake' || place.category === 'village';
        const radiusM = isArea ? AREA_SIGHT_RADIUS_M : TRAIL_PLACE_RADIUS_M;
        return locateOnTrack(segments, place).offsetM <= radiusM;
      })
      .sort(
        (left, right) =>
          right.interest - left.interest || ascending(left.place.name, right.place.name),
      );
  };
}

function measureClimbM({ attributes, segments }: HikeLine): number {
  if (attributes.published?.gainM !== undefined) return attributes.published.gainM;
  let [minM, maxM] = [Infinity, -Infinity];
  for (const { points } of segments) {
    for (const point of points) {
      minM = Math.min(minM, point[2] ?? minM);
      maxM = Math.max(maxM, point[2] ?? maxM);
    }
  }
  return Math.max(0, maxM - minM);
}

/** Prefers the name in a curated list of places, then one that identifies the walk, then that of the selected track. */
function selectName({ cluster }: CatalogueEntry): Pick<Hike, 'sourceName' | 'name'> {
  const names = [selectTrackCandidate(cluster) ?? cluster[0], ...listWholeCandidates(cluster)]
    .filter((candidate) => !isConnectorName(candidate))
    .map(({ record }) => ({ sourceName: record.name, name: parseHikeName(record.name) }));
  const { name: sourceName } = cluster[0].record;
  const listedName = cluster.find(
    ({ record, source }) => !record.track && (record.wikipedia ?? source === 'other'),
  )?.record.name;
  if (listedName) return { sourceName: listedName, name: { text: listedName, kind: 'proper' } };
  return (
    names.find(({ name }) => name.kind === 'proper') ??
    names.find(({ name }) => name.kind === 'generic') ??
    names[0] ?? { sourceName, name: parseHikeName(sourceName) }
  );
}

/** Returns the entries that have a track. The other places must already be ranked. */
export function describeHikes(entries: readonly CatalogueEntry[]): Hike[] {
  const listSights = createSightFinder(entries);
  return entries.flatMap((entry) => {
    const { place, cluster } = entry;
    const track = place.trackHash && selectTrackCandidate(cluster)?.record.track;
    if (!track) return [];
    const line = decodeHikeLine(track);
    return {
      place,
      cluster,
      track,
      ...selectName(entry),
      end: line?.end ?? place,
      midpoint: (line && sampleTrackPositions(line.segments, 1)[0]) ?? track.center,
      climbM: line ? measureClimbM(line) : 0,
      sights: line ? listSights(line) : [],
    };
  });
}
