import { getTileEntryPath } from '@vadrouille/domain/offline/archive-format';
import type { Tile } from '@vadrouille/domain/tiles/tile';
import type { z } from 'zod';

import type { OfflineRegion } from './regionsStore';
import { regionStorage } from './regionStorage';

type RegionLocation = Pick<OfflineRegion, 'directory'>;

/** Returns null when the file is missing, and rejects when it does not match `schema`. */
export async function readRegionJson<Result>(
  { directory }: RegionLocation,
  path: string,
  schema: z.ZodType<Result>,
): Promise<Result | null> {
  const text = await regionStorage.readText(directory, path);
  return text === null ? null : schema.parse(JSON.parse(text));
}

export async function hasRegionFile({ directory }: RegionLocation, path: string): Promise<boolean> {
  return (await regionStorage.readFile(directory, path)) !== null;
}

/** Returns the bytes of a PNG file, or null when the region does not contain `tile`. */
export function readRegionTile(
  { directory }: RegionLocation,
  tile: Tile,
): Promise<Uint8Array<ArrayBuffer> | null> {
  return regionStorage.readFile(directory, getTileEntryPath(tile));
}

/** Returns an image source, or null when the file is missing. Never persist it. */
export function getRegionFileUri(
  { directory }: RegionLocation,
  path: string,
): Promise<string | null> {
  return regionStorage.getFileUri(directory, path);
}
