import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { computeNameKey } from './commune-index';
import type { OutlineMatch, OutlineSearch } from './commune-outlines';
import type { Commune } from './geography-input';

/** A summit, a bridge or a lake on a border belongs to the commune that its source states. */
const BORDER_TOLERANCE_M = 100;

/** The outlines stop at the high-water mark, so beaches, piers and rocks lie outside them. */
const SHORE_WIDTH_M = 1000;

/** A rock near one shore of a bay may belong to the commune on the other. */
const BAY_WIDTH_M = 2000;

/** The width of the territorial sea, whose islets and lighthouses belong to a commune. */
export const OFFSHORE_MAX_DISTANCE_M = 23_000;

function findNamedCommune(matches: readonly OutlineMatch[], name?: string): Commune | undefined {
  if (!name) return undefined;
  const key = computeNameKey(name);
  return matches
    .map(({ outline }) => outline.commune)
    .find((commune) =>
      [commune.name, ...commune.formerNames].some((other) => computeNameKey(other) === key),
    );
}

/** Returns undefined when neither the outlines nor the source determine the commune. */
export function findOutlinedCommune(
  searchOutlines: OutlineSearch,
  position: Coordinates,
  sourceCommune?: string,
): Commune | undefined {
  const matches = searchOutlines(position, BORDER_TOLERANCE_M);
  if (matches[0]?.distanceM === 0) {
    const namedCommune = matches.length > 1 ? findNamedCommune(matches, sourceCommune) : undefined;
    return namedCommune ?? matches[0].outline.commune;
  }
  const [shoreMatch] = searchOutlines(position, SHORE_WIDTH_M);
  const radiusM = shoreMatch ? BAY_WIDTH_M : OFFSHORE_MAX_DISTANCE_M;
  const candidates = sourceCommune ? searchOutlines(position, radiusM) : [];
  return findNamedCommune(candidates, sourceCommune) ?? shoreMatch?.outline.commune;
}
