import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'unsent-photos';

/** Only `photoId` is ever stored, because an iOS update moves the document directory. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${photoId}.jpg`);
}

/** Moves `cachedFile` out of the cache directory, which the system may empty. */
export async function savePhotoFile(photoId: string, cachedFile: File): Promise<void> {
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await cachedFile.move(getPhotoFile(photoId));
}

export async function downloadPhotoFile(photoId: string, url: string): Promise<void> {
  const cachedFile = new File(Paths.cache, `${photoId}.jpg`);
  await File.downloadFileAsync(url, cachedFile);
  await savePhotoFile(photoId, cachedFile);
}

/** Returns null when the file is missing. */
export async function getPhotoUri(photoId: string): Promise<string | null> {
  const file = getPhotoFile(photoId);
  return file.exists ? file.uri : null;
}

/** Appends the field `file`. Returns false when the file is missing. */
export async function appendPhotoFile(form: FormData, photoId: string): Promise<boolean> {
  const uri = await getPhotoUri(photoId);
  if (uri === null) return false;
  // React Native's FormData streams a file from this descriptor, which the DOM types lack.
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return true;
}

export async function deletePhotoFile(photoId: string): Promise<void> {
  const file = getPhotoFile(photoId);
  if (file.exists) file.delete();
}
