import { Directory, File, Paths } from 'expo-file-system';

/** The native configuration excludes this directory of the app's documents from backups. */
export const BACKUP_EXCLUDED_DIRECTORY_NAME = 'no-backup';

/** Version 0.2 wrote these directories at the root of the documents. */
const LEGACY_DIRECTORY_NAMES = ['navigation', 'routes', 'trips'];

export const TEMPORARY_FILE_SUFFIX = '.tmp';

let pendingMigration: Promise<void> | undefined;

async function moveLegacyFiles(root: Directory): Promise<void> {
  for (const name of LEGACY_DIRECTORY_NAMES) {
    const legacyDirectory = new Directory(Paths.document, name);
    if (!legacyDirectory.exists) continue;
    new Directory(root, name).create({ intermediates: true, idempotent: true });
    for (const file of legacyDirectory.list()) {
      await file.move(new File(root, name, file.name), { overwrite: true });
    }
    legacyDirectory.delete();
  }
}

async function resolveFile(path: string): Promise<File> {
  const root = new Directory(Paths.document, BACKUP_EXCLUDED_DIRECTORY_NAME);
  pendingMigration ??= moveLegacyFiles(root).finally(() => (pendingMigration = undefined));
  await pendingMigration;
  return new File(root, path);
}

/** Returns null when the file is missing. Text files are private, and are never backed up. */
export async function readTextFile(path: string): Promise<string | null> {
  const file = await resolveFile(path);
  return file.exists ? file.text() : null;
}

/** A failed or interrupted write leaves the previous content. */
export async function replaceFileText(file: File, text: string): Promise<void> {
  const temporaryFile = new File(file.uri + TEMPORARY_FILE_SUFFIX);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(text);
  await temporaryFile.move(file, { overwrite: true });
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  await replaceFileText(await resolveFile(path), text);
}

export async function deleteTextFile(path: string): Promise<void> {
  const file = await resolveFile(path);
  if (file.exists) file.delete();
}
