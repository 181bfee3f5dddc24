import { archiveTilesSchema, regionBoundingBoxSchema } from '@vadrouille/domain/offline/archive';
import { manifestSchema } from '@vadrouille/domain/offline/archive-format';
import { z } from 'zod';

import { createPersistedStore } from '../storage/createPersistedStore';

const regionFieldsSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  bbox: regionBoundingBoxSchema,
  /** Relative to the storage's root. Each download has a new one, so it can key a cache. */
  directory: z.uuid(),
});

const regionSchema = regionFieldsSchema.extend({
  sizeBytes: z.int(),
  downloadedAt: z.iso.datetime(),
  manifest: manifestSchema.extend({ formatVersion: z.int() }),
});
export type OfflineRegion = z.infer<typeof regionSchema>;

const remoteArchiveSchema = z.object({
  url: z.string(),
  sizeBytes: z.int(),
  tiles: archiveTilesSchema.optional(),
});
export type RemoteArchive = z.infer<typeof remoteArchiveSchema>;

/** An update has the `id` of the region that it replaces. */
const downloadSchema = regionFieldsSchema.extend({
  /** Null until the server has built it. */
  archive: remoteArchiveSchema.nullable(),
  /** Set by a failure that needs the user: the code of a `RegionError` or an `ApiError`. */
  errorCode: z.string().nullable(),
});
export type RegionDownload = z.infer<typeof downloadSchema>;

export const regionsStore = createPersistedStore({
  name: 'regions',
  version: 1,
  schema: z.object({ regions: z.array(regionSchema), downloads: z.array(downloadSchema) }),
  initialState: { regions: [], downloads: [] },
});

/** Returns the complete regions, newest first. */
export function useRegions(): OfflineRegion[] {
  return regionsStore.useStore(({ regions }) => regions);
}

export function useTotalRegionBytes(): number {
  return useRegions().reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function getRegions(): OfflineRegion[] {
  return regionsStore.getState().regions;
}

/** Returns the unfinished downloads, in the order that they run. */
export function useRegionDownloads(): RegionDownload[] {
  return regionsStore.useStore(({ downloads }) => downloads);
}

export function findDownload(directory: string): RegionDownload | undefined {
  return regionsStore.getState().downloads.find((download) => download.directory === directory);
}

export function patchDownload(directory: string, fields: Partial<RegionDownload>): void {
  regionsStore.update(({ regions, downloads }) => ({
    regions,
    downloads: downloads.map((download) =>
      download.directory === directory ? { ...download, ...fields } : download,
    ),
  }));
}

/** Turns a download into a region in one write. Does nothing if it has been canceled. */
export function commitDownload(
  directory: string,
  content: Pick<OfflineRegion, 'sizeBytes' | 'downloadedAt' | 'manifest'>,
): void {
  regionsStore.update((state) => {
    const download = state.downloads.find((candidate) => candidate.directory === directory);
    if (!download) return state;
    const { id, name, bbox } = download;
    return {
      regions: [
        { id, name, bbox, directory, ...content },
        ...state.regions.filter((region) => region.id !== id),
      ],
      downloads: state.downloads.filter((candidate) => candidate !== download),
    };
  });
}
