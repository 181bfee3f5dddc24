export function roundToTenth(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * 10) / 10 + 0;
}
