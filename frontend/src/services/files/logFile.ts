import { Directory, File, Paths } from 'expo-file-system';

import { BACKUP_EXCLUDED_DIRECTORY_NAME } from './textFiles';

function getFile(name: string): File {
  return new File(new Directory(Paths.document, BACKUP_EXCLUDED_DIRECTORY_NAME, 'logs'), name);
}

/** Takes the same time whatever the size of the file, which it creates if needed. */
export async function appendToLogFile(name: string, text: string): Promise<void> {
  const file = getFile(name);
  if (!file.exists) file.create({ intermediates: true });
  file.write(text, { append: true });
}

/** Returns an empty string when the file is missing. */
export async function readLogFile(name: string): Promise<string> {
  const file = getFile(name);
  return file.exists ? file.text() : '';
}

export async function deleteLogFile(name: string): Promise<void> {
  const file = getFile(name);
  if (file.exists) file.delete();
}
