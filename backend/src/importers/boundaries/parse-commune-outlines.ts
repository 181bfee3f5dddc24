import { computeBoundingBox } from '@vadrouille/domain/geo/coordinates';

import { encodeRings } from '../../geography/commune-outlines';
import { listRings } from '../../geography/list-rings';
import { ImportError } from '../../infrastructure/import-error';
import type { CommuneOutlinesTable } from '../../modules/towns/towns.tables';
import { assertAxisOrder } from '../files/assert-axis-order';
import { parseOrThrow } from '../files/field-schemas';
import { readGeoJson } from '../files/read-geojson';
import { divisionSchema } from './parse-boundaries';

const INSEE_CODE = /^(?:\d\d|2[AB])\d{3}$/;
const OVERSEAS_CODE = /^9[78]/;

/** The axis order is the same throughout a file, so a few outlines reveal it. */
const AXIS_SAMPLE_COUNT = 100;

type ParsedOutline = Omit<CommuneOutlinesTable, 'communeCode'> & { name: string };

/** An invalid feature fails the file, since a missing outline would mislabel its places. */
export async function parseCommuneOutlines(
  path: string,
): Promise<{ outlines: ParsedOutline[]; attribution?: string }> {
  const outlinesByCode = new Map<string, ParsedOutline>();
  const { attribution } = await readGeoJson(path, (feature, position) => {
    const { geometry, properties } = parseOrThrow(divisionSchema, feature, position);
    // A code that was stored as a number has lost its leading zero.
    const code = properties.code.toUpperCase().replace(/^\d{4}$/, '0$&');
    if (!INSEE_CODE.test(code)) {
      throw new ImportError(`${position}: properties.code (${code}) is not a commune's INSEE code`);
    }
    if (outlinesByCode.has(code)) {
      throw new ImportError(`${position}: properties.code (${code}) is repeated`);
    }
    if (OVERSEAS_CODE.test(code)) return;
    const rings = listRings(geometry);
    const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(rings.flat());
    const bounds = { minLon, minLat, maxLon, maxLat };
    outlinesByCode.set(code, { code, name: properties.nom, ...bounds, rings: encodeRings(rings) });
  });
  const outlines = [...outlinesByCode.values()];
  if (outlines.length === 0) throw new ImportError('no commune of metropolitan France');
  assertAxisOrder(
    outlines
      .slice(0, AXIS_SAMPLE_COUNT)
      .map(({ minLon, minLat }) => ({ lon: minLon, lat: minLat })),
  );
  return { outlines, attribution };
}
