import { File, Paths } from 'expo-file-system';

/** Returns null when the file is missing. `path` is relative to the app's private documents. */
export async function readTextFile(path: string): Promise<string | null> {
  const file = new File(Paths.document, path);
  return file.exists ? file.text() : null;
}

/** A failed or interrupted write leaves the previous content. */
export async function writeTextFile(path: string, text: string): Promise<void> {
  const temporaryFile = new File(Paths.document, `${path}.tmp`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(text);
  await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
}

export async function deleteTextFile(path: string): Promise<void> {
  const file = new File(Paths.document, path);
  if (file.exists) file.delete();
}
