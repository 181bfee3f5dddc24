import { basename } from 'node:path';

import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';

import type { NewOsmExtract } from './extracts.repository';

/** Gives "bretagne" for bretagne-latest.osm.pbf and bretagne-260101.osm.pbf. */
function getRegionName(path: string): string {
  return basename(path).replace(
    /(?:-(?:latest|\d{4}-\d\d-\d\d|\d{4}|\d{6}|\d{8}))?(?:\.osm)?\.pbf$/i,
    '',
  );
}

function containsCenter(outer: NewOsmExtract, inner: NewOsmExtract): boolean {
  const center = { lon: (inner.minLon + inner.maxLon) / 2, lat: (inner.minLat + inner.maxLat) / 2 };
  return isInBoundingBox(center, [outer.minLon, outer.minLat, outer.maxLon, outer.maxLat]);
}

/** Tests whether two files are versions of one extract: by path, or by region name and area. */
export function isSameExtract(left: NewOsmExtract, right: NewOsmExtract): boolean {
  return (
    left.path === right.path ||
    (getRegionName(left.path) === getRegionName(right.path) &&
      containsCenter(left, right) &&
      containsCenter(right, left))
  );
}
