import { File, FileMode } from 'expo-file-system';

import { FILE_CHUNK_BYTES, type PickedFile } from './pickedFile';

/** Resolves with null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    async readChunks(handleChunk): Promise<void> {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (;;) {
          const bytes = handle.readBytes(FILE_CHUNK_BYTES);
          if (bytes.length === 0) return;
          await handleChunk(bytes);
        }
      } finally {
        handle.close();
      }
    },
  };
}
