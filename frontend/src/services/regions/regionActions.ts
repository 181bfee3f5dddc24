import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { regionBoundingBoxSchema } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_COUNT, MAX_REGION_TILE_COUNT } from '@vadrouille/domain/offline/limits';
import { countRegionTiles } from '@vadrouille/domain/offline/region-tiles';

import { createUuid } from '../createUuid';
import { patchDownload, type RegionDownload, regionsStore } from './regionsStore';
import { regionStorage } from './regionStorage';

export const MISSING_FILES_CODE = 'missing_files';

export type RegionValidationError = 'limit_reached' | 'region_too_large' | 'out_of_coverage';

/** Returns why `bbox` cannot become a new region, from the device's own checks. */
export function findRegionValidationError(bbox: BoundingBox): RegionValidationError | undefined {
  const { regions, downloads } = regionsStore.getState();
  const slotCount = new Set([...regions, ...downloads].map(({ id }) => id)).size;
  if (slotCount >= MAX_REGION_COUNT) return 'limit_reached';
  if (!regionBoundingBoxSchema.safeParse(bbox).success) return 'out_of_coverage';
  return countRegionTiles(bbox) > MAX_REGION_TILE_COUNT ? 'region_too_large' : undefined;
}

/** Queues a download for the region `id`, unless it has one. A saved copy stays in use meanwhile. */
export function queueDownload({
  id,
  name,
  bbox,
}: Pick<RegionDownload, 'id' | 'name' | 'bbox'>): void {
  const download = { id, name, bbox, directory: createUuid(), archive: null, errorCode: null };
  regionsStore.update((state) =>
    state.downloads.some((existing) => existing.id === id)
      ? state
      : { ...state, downloads: [...state.downloads, download] },
  );
}

/** Adds a region. Its download continues across screens, lost connections and restarts. */
export function saveRegion(area: {
  name: string;
  bbox: BoundingBox;
}): 'queued' | RegionValidationError {
  const validationError = findRegionValidationError(area.bbox);
  if (!validationError) queueDownload({ ...area, id: createUuid() });
  return validationError ?? 'queued';
}

export function retryDownload({ directory }: RegionDownload): void {
  patchDownload(directory, { errorCode: null });
}

export function renameRegion(id: string, name: string): void {
  const applyName = <Item extends { id: string }>(item: Item): Item =>
    item.id === id ? { ...item, name } : item;
  regionsStore.update(({ regions, downloads }) => ({
    regions: regions.map(applyName),
    downloads: downloads.map(applyName),
  }));
}

async function deleteRecords(
  isTarget: (record: Pick<RegionDownload, 'id' | 'directory'>) => boolean,
): Promise<void> {
  const state = regionsStore.getState();
  regionsStore.update(({ regions, downloads }) => ({
    regions: regions.some(isTarget) ? regions.filter((region) => !isTarget(region)) : regions,
    downloads: downloads.filter((download) => !isTarget(download)),
  }));
  await regionsStore.hydrate();
  // `deleteOrphanedFiles` retries a deletion that fails.
  await Promise.allSettled(
    [...state.regions, ...state.downloads]
      .filter(isTarget)
      .map(({ directory }) => regionStorage.deleteDirectory(directory)),
  );
  // On a full disk, the list can be written only now.
  if (!regionsStore.isSynced()) await regionsStore.hydrate();
}

/** Keeps the region that the download would have replaced. */
export function cancelDownload({ directory }: RegionDownload): Promise<void> {
  return deleteRecords((record) => record.directory === directory);
}

export function deleteRegion(id: string): Promise<void> {
  return deleteRecords((record) => record.id === id);
}

/** Deletes replaced and canceled directories, and the archives of complete regions. */
export async function deleteOrphanedFiles(): Promise<void> {
  // Listed first: a directory is created only after its record has been stored.
  const directories = await regionStorage.listDirectories();
  if (directories.length === 0) return;
  await regionsStore.hydrate();
  if (!regionsStore.isSynced()) return;
  const { regions, downloads } = regionsStore.getState();
  for (const directory of directories) {
    const isOwner = (record: { directory: string }): boolean => record.directory === directory;
    if (regions.some(isOwner)) await regionStorage.deleteArchive(directory);
    else if (!downloads.some(isOwner)) await regionStorage.deleteDirectory(directory);
  }
}

/**
 * Turns each region without files into a download that waits for the user. A phone's backup has
 * the list but not the files, and a browser can evict one without the other.
 */
export async function markMissingRegions(): Promise<void> {
  await regionsStore.hydrate();
  // Read first: a region is listed only after its files have been written.
  const { regions } = regionsStore.getState();
  if (regions.length === 0) return;
  const directories = await regionStorage.listDirectories();
  for (const { id, name, bbox, directory } of regions) {
    if (directories.includes(directory)) continue;
    const download = {
      id,
      name,
      bbox,
      directory: createUuid(),
      archive: null,
      errorCode: MISSING_FILES_CODE,
    };
    regionsStore.update((state) => {
      if (!state.regions.some((region) => region.directory === directory)) return state;
      const hasUpdate = state.downloads.some((existing) => existing.id === id);
      return {
        regions: state.regions.filter((region) => region.directory !== directory),
        downloads: hasUpdate ? state.downloads : [...state.downloads, download],
      };
    });
  }
}
