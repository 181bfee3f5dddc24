import { Directory } from 'expo-file-system';

/** Deletes a directory of the in-memory file system, which jest-expo's own mock keeps. */
export const deleteAsync = jest.fn(async (uri, { idempotent = false } = {}) => {
  await Promise.resolve();
  const directory = new Directory(uri);
  if (directory.exists || !idempotent) directory.delete();
});
