import { createStore, del, get, set } from 'idb-keyval';

const photoStore = createStore('vadrouille.unsentPhotos', 'photos');
const objectUrlsByPhotoId = new Map<string, string>();

async function readPhotoBlob(photoId: string): Promise<Blob | null> {
  const content = await get<ArrayBuffer>(photoId, photoStore);
  return content ? new Blob([content], { type: 'image/jpeg' }) : null;
}

/** Stores an ArrayBuffer, because Safari's private mode rejects a Blob in IndexedDB. */
export async function savePhotoFile(photoId: string, blob: Blob): Promise<void> {
  await set(photoId, await blob.arrayBuffer(), photoStore);
}

export async function downloadPhotoFile(photoId: string, url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok)
    throw new Error(`The download of photoId (${photoId}) gave status ${response.status}`);
  await savePhotoFile(photoId, await response.blob());
}

export async function getPhotoUri(photoId: string): Promise<string | null> {
  const blob = objectUrlsByPhotoId.has(photoId) ? null : await readPhotoBlob(photoId);
  if (blob) objectUrlsByPhotoId.set(photoId, URL.createObjectURL(blob));
  return objectUrlsByPhotoId.get(photoId) ?? null;
}

export async function appendPhotoFile(form: FormData, photoId: string): Promise<boolean> {
  const blob = await readPhotoBlob(photoId);
  if (blob) form.append('file', blob, 'photo.jpg');
  return blob !== null;
}

export async function deletePhotoFile(photoId: string): Promise<void> {
  const objectUrl = objectUrlsByPhotoId.get(photoId);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPhotoId.delete(photoId);
  await del(photoId, photoStore);
}
