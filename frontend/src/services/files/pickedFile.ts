export const FILE_CHUNK_BYTES = 256 * 1024;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the file from its start, and waits for `handleChunk` before each further read. */
  readChunks: (handleChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>;
}
