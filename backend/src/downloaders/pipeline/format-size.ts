import { sum } from 'd3-array';

import type { PlannedFile } from './download-source';

export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Math.ceil(byteCount / 1e3)} kB`;
}

export function formatTotalSize(files: readonly PlannedFile[]): string {
  if (files.length === 0) return 'up to date';
  const unknownCount = files.filter(({ byteCount }) => byteCount === undefined).length;
  if (unknownCount === files.length) return 'unknown size';
  const size = formatByteCount(sum(files, ({ byteCount }) => byteCount));
  return unknownCount > 0 || files.some((file) => file.isSizeEstimated) ? `about ${size}` : size;
}
