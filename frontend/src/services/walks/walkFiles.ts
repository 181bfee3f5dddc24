import { File, Paths } from 'expo-file-system';

import { replaceFileText } from '../files/textFiles';

/** Unlike text files, these are in the phone's backup, as their index is. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns null when the file is missing. */
export async function readWalkFile(path: string): Promise<string | null> {
  const file = getFile(path);
  return file.exists ? file.text() : null;
}

export async function writeWalkFile(path: string, text: string): Promise<void> {
  await replaceFileText(getFile(path), text);
}

export async function deleteWalkFile(path: string): Promise<void> {
  const file = getFile(path);
  if (file.exists) file.delete();
}
