import { deleteGpxFile } from './gpxFiles';
import type { StoredGpx } from './storedGpx';

/** Deletes the file in the background. A failure only leaves an unused file. */
export function releaseGpxFile(gpxFile: StoredGpx | undefined): void {
  if (gpxFile) deleteGpxFile(gpxFile.id).catch(() => undefined);
}
