import { File } from 'expo-file-system';

import type { PickedFile } from '../files/pickedFile';
import { OPEN_TRACK_PATH, usePendingTrackFile } from './pendingTrackFile';

/** iOS copies the file there, and leaves its deletion to the app. */
const INBOX_URL = /^file:.*\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

function openSharedFile(url: string): PickedFile {
  const file = new File(url);
  return {
    name: file.name,
    sizeBytes: file.size,
    // Unlike a picked document, the file of another app's content provider has no file handle.
    async readChunks(handleChunk): Promise<void> {
      const bytes = await file.bytes();
      if (INBOX_URL.test(url)) file.delete();
      await handleChunk(bytes);
    },
  };
}

/** "Open with" starts the app with the file's URL. Any other URL is returned unchanged. */
export function redirectFileUrl({ path }: { path: string }): string {
  if (!/^(content|file):/.test(path)) return path;
  usePendingTrackFile.setState({ source: () => openSharedFile(path) });
  return OPEN_TRACK_PATH;
}
