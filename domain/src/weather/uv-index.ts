import { RADIANS_PER_DEGREE } from '../geo/coordinates';

const GAIN_PER_METER = 0.06 / 1000;

/** Transmission under a clear, scattered and broken sky (US National Weather Service). */
const CLOUD_FACTORS = [
  { maxCloudCover: 0.2, factor: 1 },
  { maxCloudCover: 0.5, factor: 0.89 },
  { maxCloudCover: 0.875, factor: 0.73 },
];
const OVERCAST_FACTOR = 0.31;

interface UvInput {
  /** The angle of the sun above the horizon. */
  sunAltitudeDeg: number;
  month: number;
  cloudCover: number;
  elevationM: number;
}

/** Approximates the annual cycle of total ozone at 45° N: highest in April, lowest in October. */
function estimateOzoneDu(month: number): number {
  return 325 + 35 * Math.cos(((month - 4) * Math.PI) / 6);
}

/** Estimates the UV index from the clear-sky formula of Madronich (2007). */
export function estimateUvIndex(input: UvInput): number {
  const cosZenith = Math.max(0, Math.sin(input.sunAltitudeDeg * RADIANS_PER_DEGREE));
  const clearSkyIndex = 12.5 * cosZenith ** 2.42 * (estimateOzoneDu(input.month) / 300) ** -1.23;
  const cloudFactor =
    CLOUD_FACTORS.find(({ maxCloudCover }) => input.cloudCover <= maxCloudCover)?.factor ??
    OVERCAST_FACTOR;
  return Math.round(clearSkyIndex * cloudFactor * (1 + GAIN_PER_METER * input.elevationM));
}
