export interface SavedFile {
  /** With its extension, from which iOS derives the type. It must not contain a path separator. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
}
