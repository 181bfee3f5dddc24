/** Absorbs rounding errors on a plateau, and in a change of exactly the threshold. */
const EPSILON_M = 1e-6;

/**
 * Returns the indexes of the alternating lows and highs that bound every rise and fall of at least
 * `thresholdM`. Among equal elevations, the first is the turning point.
 */
export function findTurningPoints(elevationsM: readonly number[], thresholdM: number): number[] {
  const indexes: number[] = [];
  let direction: 'up' | 'down' | undefined;
  let [lowIndex, lowM] = [0, Infinity];
  let [highIndex, highM] = [0, -Infinity];
  elevationsM.forEach((elevationM, index) => {
    if (direction !== 'up' && elevationM - lowM >= thresholdM - EPSILON_M) {
      indexes.push(lowIndex);
      direction = 'up';
      highM = -Infinity;
    } else if (direction !== 'down' && highM - elevationM >= thresholdM - EPSILON_M) {
      indexes.push(highIndex);
      direction = 'down';
      lowM = Infinity;
    }
    if (elevationM < lowM - EPSILON_M) [lowIndex, lowM] = [index, elevationM];
    if (elevationM > highM + EPSILON_M) [highIndex, highM] = [index, elevationM];
  });
  if (direction) indexes.push(direction === 'up' ? highIndex : lowIndex);
  return indexes;
}
