import { KMH_PER_MPS } from '@vadrouille/domain/units/conversions';

import { PRESSURE_LEVELS_HPA, type PressureLevel } from '../../modules/forecast/pressure-levels';
import { type GribProduct, parseProduct, readParameter } from './grib/parse-product';

type Range = readonly [min: number, max: number];
type LevelVariable =
  `temperature${PressureLevel}K` | `${'eastward' | 'northward'}Wind${PressureLevel}Mps`;

/** These refine the hours. A step that has nothing else is ignored. */
export const DETAIL_VARIABLE_RANGES = {
  gustKmh: [-1, 600],
  dewPointK: [150, 340],
  capeJkg: [-100, 30_000],
  snowWaterMm: [-10, 50_000],
  snowDensityKgm3: [-1, 1100],
  ...(Object.fromEntries(
    PRESSURE_LEVELS_HPA.flatMap((level): [LevelVariable, Range][] => [
      [`temperature${level}K`, [190, 340]],
      [`eastwardWind${level}Mps`, [-150, 150]],
      [`northwardWind${level}Mps`, [-150, 150]],
    ]),
  ) as Record<LevelVariable, Range>),
} as const;

/** The valid range of each variable. GRIB has no checksum, so this is what reveals damaged data. */
export const VARIABLE_RANGES = {
  temperatureK: [190, 340],
  maxTemperatureK: [190, 340],
  minTemperatureK: [190, 340],
  eastwardWindMps: [-120, 120],
  northwardWindMps: [-120, 120],
  precipitationMm: [-1, 5000],
  cloudCover: [-0.01, 1.01],
  landFraction: [-0.01, 1.01],
  terrainM: [-500, 5000],
  surfacePressurePa: [45_000, 115_000],
  seaLevelPressurePa: [85_000, 115_000],
  ...DETAIL_VARIABLE_RANGES,
} as const;
export type Variable = keyof typeof VARIABLE_RANGES;

export const ECMWF_CENTER = 98;

const SURFACE = { ground: 1, isobaric: 100, meanSeaLevel: 101, heightAboveGround: 103 };
const STATISTIC = { accumulation: 1, maximum: 2, minimum: 3 };

const AT_2_M = { surfaceType: SURFACE.heightAboveGround, level: 2 };
const AT_10_M = { surfaceType: SURFACE.heightAboveGround, level: 10 };

type FieldDefinition = [variable: Variable, criteria: Partial<GribProduct>, unitFactor?: number];

/** A parameter number from 192 is local to its centre. */
const FIELD_DEFINITIONS: readonly FieldDefinition[] = [
  ['temperatureK', { parameter: '0/0/0', ...AT_2_M, statistic: null }],
  ['maxTemperatureK', { parameter: '0/0/0', ...AT_2_M, statistic: STATISTIC.maximum }],
  ['minTemperatureK', { parameter: '0/0/0', ...AT_2_M, statistic: STATISTIC.minimum }],
  ['eastwardWindMps', { parameter: '0/2/2', ...AT_10_M, statistic: null }],
  ['northwardWindMps', { parameter: '0/2/3', ...AT_10_M, statistic: null }],
  ['precipitationMm', { parameter: '0/1/8' }],
  ['precipitationMm', { parameter: '0/1/52', statistic: STATISTIC.accumulation }],
  ['precipitationMm', { parameter: '0/1/193', center: ECMWF_CENTER }, 1000],
  ['cloudCover', { parameter: '0/6/1', statistic: null }, 0.01],
  ['cloudCover', { parameter: '0/6/192', center: ECMWF_CENTER }],
  ['landFraction', { parameter: '2/0/0' }],
  ['terrainM', { parameter: '0/3/6', surfaceType: SURFACE.ground }],
  ['surfacePressurePa', { parameter: '0/3/0', surfaceType: SURFACE.ground }],
  ['seaLevelPressurePa', { parameter: '0/3/0', surfaceType: SURFACE.meanSeaLevel }],
  ['seaLevelPressurePa', { parameter: '0/3/1' }],
  ['gustKmh', { parameter: '0/2/22' }, KMH_PER_MPS],
  ['dewPointK', { parameter: '0/0/6', ...AT_2_M }],
  ['capeJkg', { parameter: '0/7/6' }],
  ['snowWaterMm', { parameter: '0/1/60' }],
  ['snowWaterMm', { parameter: '0/1/254', center: ECMWF_CENTER }, 1000],
  ['snowDensityKgm3', { parameter: '0/1/61' }],
  ...PRESSURE_LEVELS_HPA.flatMap((level): FieldDefinition[] => {
    const surface = { surfaceType: SURFACE.isobaric, level: level * 100 };
    return [
      [`temperature${level}K`, { parameter: '0/0/0', ...surface }],
      [`eastwardWind${level}Mps`, { parameter: '0/2/2', ...surface }],
      [`northwardWind${level}Mps`, { parameter: '0/2/3', ...surface }],
    ];
  }),
];

export interface FieldIdentity {
  variable: Variable;
  /** Converts a decoded value to the unit of `variable`. */
  unitFactor: number;
  product: GribProduct;
}

/** Returns undefined for a message that the forecast does not use. */
export function identifyField(header: Buffer): FieldIdentity | undefined {
  const parameter = readParameter(header);
  if (!FIELD_DEFINITIONS.some(([, criteria]) => criteria.parameter === parameter)) return undefined;
  const product = parseProduct(header);
  const definition = FIELD_DEFINITIONS.find(([, criteria]) =>
    Object.entries(criteria).every(([key, value]) => product[key as keyof GribProduct] === value),
  );
  return definition && { variable: definition[0], unitFactor: definition[2] ?? 1, product };
}
