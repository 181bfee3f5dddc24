import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';

/** Largest difference per channel, out of 255, that palette reduction and blending cause. */
const CHANNEL_TOLERANCE = 6;
/** A server's first tile waits for its render process to start. */
const DRAW_TIMEOUT_MS = 60_000;

/** Returns the share, from 0 to 1, of the element's pixels on screen that have a `#RRGGBB` color. */
async function measureColorShare(locator: Locator, color: string): Promise<number> {
  const pixels = await sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const channels = Buffer.from(color.slice(1), 'hex');
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += channels.length) {
    const isMatch = channels.every(
      (value, index) => Math.abs(pixels[offset + index] - value) <= CHANNEL_TOLERANCE,
    );
    if (isMatch) matchCount++;
  }
  return matchCount / (pixels.length / channels.length);
}

/** Waits until more than `minShare` of the element's pixels have `color`. */
export async function expectColorShare(locator: Locator, color: string, minShare: number) {
  await expect
    .poll(() => measureColorShare(locator, color), { timeout: DRAW_TIMEOUT_MS })
    .toBeGreaterThan(minShare);
}
