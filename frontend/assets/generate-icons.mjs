// Regenerates the PNG icons from mark.svg: `node frontend/assets/generate-icons.mjs`.
import { Buffer } from 'node:buffer';
import path from 'node:path';

import sharp from 'sharp';

/** The light theme's `primary`. */
const BACKGROUND_COLOR = '#27594A';

/** `size` is in pixels; `markRatio` and `cornerRatio` are fractions of it. */
const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: 'icon.png', size: 1024, markRatio: 0.76, cornerRatio: 0, isOpaque: true },
  // Android launchers may mask everything outside the central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: 0.54, cornerRatio: 0 },
  { fileName: 'splash-icon.png', size: 1024, markRatio: 0.72, cornerRatio: 0.5 },
  { fileName: 'favicon.png', size: 96, markRatio: 0.875, cornerRatio: 0.22 },
  { fileName: '../public/link-preview.png', size: 512, markRatio: 0.76, cornerRatio: 0 },
];

for (const { fileName, size, markRatio, cornerRatio, isOpaque } of ICONS) {
  const mark = await sharp(path.join(import.meta.dirname, 'mark.svg'))
    .resize(Math.round(size * markRatio))
    .toBuffer();
  const background = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * cornerRatio}" fill="${BACKGROUND_COLOR}"/></svg>`;
  const icon = sharp(Buffer.from(background)).composite([{ input: mark }]);
  if (isOpaque) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(path.join(import.meta.dirname, fileName));
}

// Android draws only the alpha channel of a notification icon, which must be white and 96 px.
const notificationSize = { width: 96, height: 96 };
const alphaChannel = await sharp(path.join(import.meta.dirname, 'mark.svg'))
  .resize(notificationSize)
  .flatten()
  .threshold()
  .extractChannel(0)
  .raw()
  .toBuffer();
await sharp({ create: { ...notificationSize, channels: 3, background: 'white' } })
  .joinChannel(alphaChannel, { raw: { ...notificationSize, channels: 1 } })
  .png({ compressionLevel: 9 })
  .toFile(path.join(import.meta.dirname, 'notification-icon.png'));
