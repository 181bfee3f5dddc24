import { createStore, del, get, set } from 'idb-keyval';

const fileStore = createStore('vadrouille.textFiles', 'files');

export async function readTextFile(path: string): Promise<string | null> {
  return (await get<string>(path, fileStore)) ?? null;
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  await set(path, text, fileStore);
}

export async function deleteTextFile(path: string): Promise<void> {
  await del(path, fileStore);
}
