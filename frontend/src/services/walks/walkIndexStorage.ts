import { TEMPORARY_FILE_SUFFIX } from '../files/textFiles';
import type { TextStorage } from '../storage/textStorage';
import { readWalkFile, writeWalkFile } from './walkFiles';

function getFilePath(key: string): string {
  return `walks/${key}.json`;
}

/** A file, since Android cannot read an AsyncStorage entry over 2 MB and the index has no limit. */
export const walkIndexStorage: TextStorage = {
  async getItem(key) {
    const path = getFilePath(key);
    // A move deletes its destination first, so a killed app can leave only the temporary file.
    return (await readWalkFile(path)) ?? readWalkFile(path + TEMPORARY_FILE_SUFFIX);
  },
  setItem: (key, text) => writeWalkFile(getFilePath(key), text),
};
