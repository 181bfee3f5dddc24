import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import Pbf from 'pbf';

import { NANODEGREES_PER_DEGREE, type OsmHeader } from './osm-elements';

const SUPPORTED_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

function readBoundingBox(pbf: Pbf): BoundingBox | undefined {
  const sides = [NaN, NaN, NaN, NaN];
  pbf.readMessage((field) => {
    if (field <= sides.length) sides[field - 1] = pbf.readSVarint() / NANODEGREES_PER_DEGREE;
  }, null);
  const [left = NaN, right = NaN, top = NaN, bottom = NaN] = sides;
  return left < right && bottom < top ? [left, bottom, right, top] : undefined;
}

/** Decodes a `HeaderBlock`, and rejects a file that needs an unsupported feature. */
export function decodeHeader(bytes: Uint8Array): OsmHeader {
  const pbf = new Pbf(bytes);
  const header: OsmHeader = {};
  pbf.readFields((field) => {
    if (field === 1) header.bbox = readBoundingBox(pbf);
    else if (field === 32) header.replicatedAt = new Date(pbf.readVarint() * 1000);
    else if (field === 4 || field === 5) {
      const feature = pbf.readString();
      // LocationsOnWays is declared optional, but such a file omits the untagged nodes.
      if (field === 4 ? !SUPPORTED_FEATURES.has(feature) : feature === 'LocationsOnWays') {
        throw new Error(`unsupported feature ${JSON.stringify(feature)}; use a plain extract`);
      }
    }
  }, null);
  return header;
}
