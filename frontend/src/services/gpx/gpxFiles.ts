import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';
import { File, Paths } from 'expo-file-system';

import { createUuid } from '@/services/createUuid';

import type { GpxPickResult } from './storedGpx';

/** Only `id` is ever stored, because an iOS update moves the document directory. */
function getGpxFile(id: string): File {
  return new File(Paths.document, 'unsent-tracks', `${id}.gpx`);
}

/** Resolves with the id of the stored file. */
export async function storeGpxFile(content: string | Uint8Array): Promise<string> {
  const id = createUuid();
  const file = getGpxFile(id);
  file.create({ intermediates: true });
  file.write(content);
  return id;
}

/** Opens the system's file picker, and stores a copy of the chosen file. */
export async function pickGpxFile(): Promise<GpxPickResult> {
  // Neither system has a built-in media type for GPX, so a type filter would hide such files.
  const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!pickedFile) return 'canceled';
  if (pickedFile.size > SUBMITTED_GPX_MAX_BYTES) return 'too_large';
  const id = await storeGpxFile(await pickedFile.bytes());
  // An Android document URI may end with an opaque id instead of a file name.
  return { id, name: /[^/:]+\.\w+$/.exec(decodeURIComponent(pickedFile.uri))?.[0] };
}

/** Returns null when the file is missing. */
export async function readGpxFile(id: string): Promise<string | null> {
  const file = getGpxFile(id);
  return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
}

export async function deleteGpxFile(id: string): Promise<void> {
  const file = getGpxFile(id);
  if (file.exists) file.delete();
}
