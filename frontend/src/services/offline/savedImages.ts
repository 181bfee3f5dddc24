import { findThumbnailUri } from './savedPlaces';

/** Replies keep the server's URLs, which favorites persist. Only this map contains local URIs. */
const uriByApiUrl = new Map<string, string>();

/** Makes `findSavedImageUri(url)` return the saved thumbnail of `placeId`. */
export async function registerSavedImage(placeId: string, url: string | null): Promise<void> {
  const uri = url && (await findThumbnailUri(placeId));
  if (url && uri) uriByApiUrl.set(url, uri);
}

export function findSavedImageUri(url: string): string | undefined {
  return uriByApiUrl.get(url);
}
