const MINUTES_PER_KM = 12;
const GAIN_PER_MINUTE_M = 10;
const LOSS_PER_MINUTE_M = 20;

/** Returns the walking time without breaks. */
export function computeDurationMin(distanceKm: number, gainM: number, lossM: number): number {
  return distanceKm * MINUTES_PER_KM + gainM / GAIN_PER_MINUTE_M + lossM / LOSS_PER_MINUTE_M;
}

/** Rounds to the minute before splitting, so 119.6 gives 2 hours and 0 minutes. */
export function splitDuration(durationMin: number): { hours: number; minutes: number } {
  const roundedMin = Math.round(durationMin);
  return { hours: Math.floor(roundedMin / 60), minutes: roundedMin % 60 };
}
