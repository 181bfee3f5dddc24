import { TILE_DIRECTORY } from '@vadrouille/domain/offline/archive-format';

import { convertToPlainPath, getContentDirectory } from './nativePaths';
import type { OfflineRegion } from './regionsStore';

/** Returns the value of `tileCachePath` for react-native-maps. Phones only. */
export function getRegionTileDirectory({ directory }: OfflineRegion): string {
  return `${convertToPlainPath(getContentDirectory(directory))}/${TILE_DIRECTORY}`;
}
