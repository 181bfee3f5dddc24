import { createStore, promisifyRequest } from 'idb-keyval';

/** Each append is one record, whose key is the name of its file and a sequence number. */
const runTransaction = createStore('vadrouille.logFiles', 'chunks');

function getKeyRange(name: string): IDBKeyRange {
  return IDBKeyRange.bound([name, 0], [name, Infinity]);
}

export function appendToLogFile(name: string, text: string): Promise<void> {
  return runTransaction('readwrite', (store) => {
    const request = store.openKeyCursor(getKeyRange(name), 'prev');
    request.onsuccess = (): void => {
      const lastKey = request.result?.key as [string, number] | undefined;
      store.add(text, [name, (lastKey?.[1] ?? 0) + 1]);
    };
    return promisifyRequest(store.transaction);
  });
}

export function readLogFile(name: string): Promise<string> {
  return runTransaction('readonly', async (store) =>
    (await promisifyRequest<string[]>(store.getAll(getKeyRange(name)))).join(''),
  );
}

export function deleteLogFile(name: string): Promise<void> {
  return runTransaction('readwrite', (store) => {
    store.delete(getKeyRange(name));
    return promisifyRequest(store.transaction);
  });
}
