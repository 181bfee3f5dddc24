export interface ExtractOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface StoredArchive {
  entries: { path: string; size: number }[];
  /** Writes the entries as the directory's files, and rejects on a wrong checksum. */
  extractEntries: (options: ExtractOptions) => Promise<void>;
}

/** Named directories, each with one archive and the files extracted from it. */
export interface RegionStorage {
  getFreeBytes: () => Promise<number>;
  /** Returns 0 when `directory` has no archive. */
  getArchiveSize: (directory: string) => Promise<number>;
  appendToArchive: (directory: string, bytes: Uint8Array) => Promise<void>;
  /** Keeps at most the first `maxBytes` of the archive. */
  truncateArchive: (directory: string, maxBytes: number) => Promise<void>;
  openArchive: (directory: string) => Promise<StoredArchive>;
  deleteArchive: (directory: string) => Promise<void>;
  /** Returns null when the file is missing. */
  readFile: (directory: string, path: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  readText: (directory: string, path: string) => Promise<string | null>;
  /** Returns a URI that is valid until the app closes, or null when the file is missing. */
  getFileUri: (directory: string, path: string) => Promise<string | null>;
  listDirectories: () => Promise<string[]>;
  deleteDirectory: (directory: string) => Promise<void>;
  /** Runs one writing `operation` at a time, also across a browser's tabs. */
  runWithWriteLock: (operation: () => Promise<void>) => Promise<void>;
}
