import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';
import { createStore, del, get, set } from 'idb-keyval';

import { createUuid } from '@/services/createUuid';

import type { GpxPickResult } from './storedGpx';

const gpxStore = createStore('vadrouille.unsentTracks', 'tracks');

/** It sets no `accept`, with which Safari on iOS disables GPX files. */
function openFileDialog(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    document.body.append(input);
    input.click();
  }).finally(() => input.remove());
}

export async function storeGpxFile(text: string): Promise<string> {
  const id = createUuid();
  await set(id, text, gpxStore);
  return id;
}

export async function pickGpxFile(): Promise<GpxPickResult> {
  const pickedFile = await openFileDialog();
  if (!pickedFile) return 'canceled';
  if (pickedFile.size > SUBMITTED_GPX_MAX_BYTES) return 'too_large';
  const id = await storeGpxFile(await pickedFile.text());
  return { id, name: pickedFile.name };
}

export async function readGpxFile(id: string): Promise<string | null> {
  return (await get<string>(id, gpxStore)) ?? null;
}

export function deleteGpxFile(id: string): Promise<void> {
  return del(id, gpxStore);
}
