import {
  computeBoundingBox,
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import { createIndexedLine, findNearestPoint } from '@vadrouille/domain/navigation/indexed-line';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { Place } from '@vadrouille/domain/places/place';
import {
  computePointDistanceM,
  getCoordinates,
  type Track,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';
import { pairs, sum } from 'd3-array';

import { findIslandExtentM } from '../../geography/shorelines';

/** A shorter tidal way is a slipway or a flight of steps. */
const MIN_PASSAGE_LENGTH_M = 80;
const TRACK_TOLERANCE_M = 30;
const PLACE_TOLERANCE_M = 200;
/** An island is located at its centre, and its tidal way ends at its shore. */
const ISLAND_TOLERANCE_M = 1000;
const ISLAND_NAME = /^(?:l['’])?[iî]l(?:e|ot)s? /i;
const ISLAND_TEXT =
  /^(?:l['’][iî]l(?:e|ot)|[^.]*(?:est une? (?:\S+ )?|sur (?:une? (?:\S+ )?|l['’]))[iî]l(?:e|ot))\b/i;
/** A larger island has a bridge or a ferry. */
const ISLET_MAX_EXTENT_M = 2400;
/** Up to this extent, the box of an island contains little else, so it needs no text as evidence. */
const UNNAMED_ISLET_MAX_EXTENT_M = 1050;
/** About 1 km. */
const SEARCH_MARGIN_DEGREES = 0.015;

/** Such a place is on the mainland side of any passage that starts at it. */
const MAINLAND_CATEGORIES: readonly PlaceCategory[] = ['beach', 'village', 'market'];

const LOW_WATER = '(?:marées? basses?|basses? mers?|low (?:tide|water))';
const CROSSING =
  '(?:accessible|acc[eèé]d|accès|rejoin|relié|presqu.île|travers|(?<!pêche\\w* )à pied|reach|(?<!fishing )on foot|\\bcross)';
const PASSAGE_TEXT = new RegExp(
  [
    `${CROSSING}[^.]{0,80}${LOW_WATER}`,
    `${LOW_WATER}[^.]{0,40}${CROSSING}`,
    '(?:chaussée|route|passage|passe|chemin) submersible',
    '(?:coupé|isolé)[^.]{0,50}marée haute',
    'tidal (?:island|causeway)',
  ].join('|'),
  'i',
);
/** A place that also has one of these stays within reach at high water. */
const PERMANENT_LINK = /(?:par|by) (?:un|une|le|la|a) (?:pont|passerelle|bridge)/i;

type Site = Pick<Place, 'name' | 'category' | 'lat' | 'lon' | 'descriptionFr' | 'descriptionEn'>;

function listWaysNear(track: Track, ways: readonly TrackSegment[]): TrackSegment[] {
  const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(track.flat());
  const margin = SEARCH_MARGIN_DEGREES;
  const bbox = [minLon - margin, minLat - margin, maxLon + margin, maxLat + margin] as const;
  return ways.filter(
    (way) => way.length > 1 && way.some((point) => isInBoundingBox(getCoordinates(point), bbox)),
  );
}

function computeLengthM(edges: [TrackSegment[number], TrackSegment[number]][]): number {
  return sum(edges, ([start, end]) => computePointDistanceM(start, end));
}

function findPassageOnTrack(track: Track, ways: readonly TrackSegment[]): Coordinates | undefined {
  const nearWays = listWaysNear(track, ways);
  if (nearWays.length === 0) return undefined;
  const line = createIndexedLine(track);
  const followedEdges = nearWays
    .flatMap((way) => pairs(way))
    .filter((ends) =>
      ends
        .map(getCoordinates)
        .every((end) => computeDistanceM(end, findNearestPoint(line, end)) <= TRACK_TOLERANCE_M),
    );
  const isCrossed = computeLengthM(followedEdges) >= MIN_PASSAGE_LENGTH_M;
  return isCrossed ? getCoordinates(followedEdges[0]![0]) : undefined;
}

function isAtPassage(site: Site, ways: readonly TrackSegment[]): boolean {
  const longWays = listWaysNear([[[site.lon, site.lat]]], ways).filter(
    (way) => computeLengthM(pairs(way)) >= MIN_PASSAGE_LENGTH_M,
  );
  if (longWays.length === 0 || MAINLAND_CATEGORIES.includes(site.category)) return false;
  const nearest = findNearestPoint(createIndexedLine(longWays), site);
  return (
    computeDistanceM(site, nearest) <=
    (ISLAND_NAME.test(site.name) ? ISLAND_TOLERANCE_M : PLACE_TOLERANCE_M)
  );
}

function joinDescriptions({ descriptionFr, descriptionEn }: Site): string {
  return `${descriptionFr ?? ''}. ${descriptionEn ?? ''}`;
}

/** True for a place on a small island with no known bridge. `site` is on a tidal coast. */
export function isOnIslet(site: Site): boolean {
  const text = joinDescriptions(site);
  if (site.category === 'trail' || PERMANENT_LINK.test(text)) return false;
  const extentM = findIslandExtentM(site);
  const isDescribed =
    !MAINLAND_CATEGORIES.includes(site.category) &&
    (ISLAND_NAME.test(site.name) || ISLAND_TEXT.test(text));
  if (extentM === undefined) return isDescribed;
  return extentM <= (isDescribed ? ISLET_MAX_EXTENT_M : UNNAMED_ISLET_MAX_EXTENT_M);
}

/**
 * Locates the tidal way that a hike follows or that leads to a place. Outside the imported roads,
 * the only evidence is the description.
 */
export function locateTidalPassage(
  site: Site,
  track: Track | undefined,
  tidalWays: readonly TrackSegment[],
): Coordinates | undefined {
  const position = track && findPassageOnTrack(track, tidalWays);
  if (position) return position;
  const text = joinDescriptions(site);
  const isDescribed = PASSAGE_TEXT.test(text) && !PERMANENT_LINK.test(text);
  return isDescribed || (!track && isAtPassage(site, tidalWays)) ? site : undefined;
}
