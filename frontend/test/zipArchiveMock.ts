import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js/index-native.cjs';
import { File } from 'expo-file-system';

// Mocks react-native-zip-archive, on expo-file-system's in-memory mock. Unlike the native
// library it does not validate entry paths, so that tests exercise the app's own check.

const listeners = new Set();

function openFile(plainPath) {
  return new File(`file://${encodeURI(plainPath)}`);
}

async function readEntries(source) {
  const options = { checkCrc32: true, useWebWorkers: false, filenameValidation: 'tolerant' };
  return new ZipReader(new Uint8ArrayReader(await openFile(source).bytes()), options).getEntries();
}

export async function listContents(source) {
  const entries = await readEntries(source);
  return entries.map((entry) => ({ path: entry.filename, size: entry.uncompressedSize }));
}

export async function unzip(source, target, { signal }) {
  const entries = await readEntries(source);
  for (const [index, entry] of entries.entries()) {
    if (signal.aborted) throw Object.assign(new Error('Canceled'), { code: 'ERR_CANCELLED' });
    const file = openFile(`${target}/${entry.filename}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(await entry.arrayBuffer()));
    listeners.forEach((listener) => listener({ progress: (index + 1) / entries.length }));
  }
  return target;
}

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
