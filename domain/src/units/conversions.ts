const KM_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const MM_PER_INCH = 25.4;

export const KMH_PER_MPS = 3.6;
export const ZERO_CELSIUS_K = 273.15;

export function convertKmToMiles(distanceKm: number): number {
  return distanceKm / KM_PER_MILE;
}

export function convertMilesToKm(distanceMiles: number): number {
  return distanceMiles * KM_PER_MILE;
}

export function convertMetersToFeet(lengthM: number): number {
  return lengthM / METERS_PER_FOOT;
}

export function convertMmToInches(lengthMm: number): number {
  return lengthMm / MM_PER_INCH;
}

export function convertCelsiusToFahrenheit(temperatureC: number): number {
  return (temperatureC * 9) / 5 + 32;
}
