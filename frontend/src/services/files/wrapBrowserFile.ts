import { FILE_CHUNK_BYTES, type PickedFile } from './pickedFile';

export function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    async readChunks(handleChunk): Promise<void> {
      for (let offset = 0; offset < file.size; offset += FILE_CHUNK_BYTES) {
        const chunk = file.slice(offset, offset + FILE_CHUNK_BYTES);
        await handleChunk(new Uint8Array(await chunk.arrayBuffer()));
      }
    },
  };
}
