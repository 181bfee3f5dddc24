import { openImage } from '@vadrouille/backend/infrastructure/images/open-image';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';

const WIDTH_PX = 1200;
const HEIGHT_PX = 800;
const RIDGE_COUNT = 5;
const RIDGE_SEGMENT_COUNT = 12;

function drawRidge(getRandom: () => number, hue: number, ridgeIndex: number): string {
  const points = Array.from({ length: RIDGE_SEGMENT_COUNT + 1 }, (_point, index) => [
    (index * WIDTH_PX) / RIDGE_SEGMENT_COUNT,
    160 + ridgeIndex * 120 + getRandom() * (170 - ridgeIndex * 20),
  ]);
  const fill = `hsl(${hue - ridgeIndex * 12}, 30%, ${68 - ridgeIndex * 12}%)`;
  return `<polygon fill="${fill}" points="0,${HEIGHT_PX} ${points.join(' ')} ${WIDTH_PX},${HEIGHT_PX}"/>`;
}

/** Draws mountain ridges as a JPEG. Each `seed` gives another picture. */
export async function drawLandscape(seed: string): Promise<Buffer> {
  const getRandom = createSeededRandom(seed);
  const hue = Math.round(170 + getRandom() * 70);
  const ridges = Array.from({ length: RIDGE_COUNT }, (_ridge, index) =>
    drawRidge(getRandom, hue, index),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <linearGradient id="sky" x2="0" y2="0.45">
      <stop stop-color="hsl(${hue}, 55%, 74%)"/><stop offset="1" stop-color="hsl(35, 90%, 88%)"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${150 + getRandom() * 900}" cy="150" r="60" fill="hsl(45, 100%, 95%)"/>
    ${ridges.join('')}
  </svg>`;
  return (await openImage(Buffer.from(svg))).jpeg().toBuffer();
}
