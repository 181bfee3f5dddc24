import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SavedFile } from './savedFile';

/** Opens the share sheet, from which the user stores or sends the file. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next call deletes it.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  const file = new File(directory, name);
  file.create({ intermediates: true });
  if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
  else await content.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
