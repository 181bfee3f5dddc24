import { expect, it } from 'vitest';

import { drawLandscape } from '../../../../dev/server/contributions/draw-landscape';
import { computeUnsafeProbability } from './image-classifier';

// The expected value is the sum of Hentai, Porn and Sexy from nsfwjs's own `classify`.
it('scores an image as nsfwjs does', async () => {
  expect(await computeUnsafeProbability(await drawLandscape('original'))).toBeCloseTo(0.00476, 3);
});
