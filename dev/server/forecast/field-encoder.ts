import type { GribGrid } from '@vadrouille/backend/importers/forecast/grib/parse-grid';
import type { GribProduct } from '@vadrouille/backend/importers/forecast/grib/parse-product';
import type { RunIdentity } from '@vadrouille/backend/modules/forecast/forecast-run';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { encodeMessage } from './encode-grib';

const ORIGIN_BY_MODEL = {
  ifs: { center: 98, generatingProcess: 161 },
  arome: { center: 85, generatingProcess: 204 },
};
const PRODUCTION_STATUS = { operational: 0, test: 1 };

/** By ecCodes short name, in the units of the WMO tables. */
const PRODUCT_BY_NAME = {
  '2t': { parameter: '0/0/0', surfaceType: 103, level: 2 },
  mx2t3: { parameter: '0/0/0', surfaceType: 103, level: 2, statistic: 2 },
  mn2t3: { parameter: '0/0/0', surfaceType: 103, level: 2, statistic: 3 },
  '10u': { parameter: '0/2/2', surfaceType: 103, level: 10 },
  '10v': { parameter: '0/2/3', surfaceType: 103, level: 10 },
  tp: { parameter: '0/1/52', statistic: 1, startHour: 0 },
  tcc: { parameter: '0/6/1' },
  lsm: { parameter: '2/0/0' },
  h: { parameter: '0/3/6' },
  sp: { parameter: '0/3/0' },
  msl: { parameter: '0/3/0', surfaceType: 101 },
  '10fg': { parameter: '0/2/22', surfaceType: 103, level: 10, statistic: 2 },
  '2d': { parameter: '0/0/6', surfaceType: 103, level: 2 },
  mucape: { parameter: '0/7/6', surfaceType: 17 },
  sd: { parameter: '0/1/60' },
  rsn: { parameter: '0/1/61' },
  // On a pressure level, which `level` gives in pascals.
  t: { parameter: '0/0/0', surfaceType: 100 },
  u: { parameter: '0/2/2', surfaceType: 100 },
  v: { parameter: '0/2/3', surfaceType: 100 },
} satisfies Record<string, Partial<GribProduct>>;

export type FieldName = keyof typeof PRODUCT_BY_NAME;

export type FieldEncoder = (
  name: FieldName,
  hour: number,
  values: ArrayLike<number>,
  overrides?: Partial<GribProduct>,
) => Buffer;

/** Returns the points of `grid` in scanning order. */
export function listGridPoints(grid: GribGrid): Coordinates[] {
  return Array.from({ length: grid.columnCount * grid.rowCount }, (_, index) => ({
    lon: grid.firstLon + (index % grid.columnCount) * grid.lonStep,
    lat: grid.firstLat + Math.floor(index / grid.columnCount) * grid.latStep,
  }));
}

/** Returns a function that encodes one field of a run as a GRIB2 message. */
export function createFieldEncoder(run: RunIdentity, grid: GribGrid): FieldEncoder {
  return (name, hour, values, overrides) => {
    const isExtreme = name === 'mx2t3' || name === 'mn2t3' || name === '10fg';
    // As ECMWF does, step 0 gives its extremes the interval of step 3.
    const endHour = isExtreme ? Math.max(3, hour) : hour;
    const product = {
      ...ORIGIN_BY_MODEL[run.model],
      productionStatus: run.isDemo ? PRODUCTION_STATUS.test : PRODUCTION_STATUS.operational,
      referenceTime: run.runTime,
      surfaceType: 1,
      level: 0,
      statistic: null,
      startHour: isExtreme ? endHour - 3 : hour,
      endHour,
      ...PRODUCT_BY_NAME[name],
      ...overrides,
    };
    return encodeMessage(product, grid, new Float32Array(values));
  };
}
