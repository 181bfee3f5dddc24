import type { DownloadClient } from '../../infrastructure/download/download-client';
import type { DownloadConfig } from '../download-config';

export interface DownloadContext {
  config: DownloadConfig;
  client: DownloadClient;
  /** Applies the rate limits of Wikidata, Wikipedia and Commons. */
  wikimediaClient: DownloadClient;
  dataDirectory: string;
}

export interface Staging {
  /** Outlives an interrupted run, so that the next one resumes from its files. */
  directory: string;
  /** For files that never expire. It is deleted only once the new file is in place. */
  durableDirectory: string;
  /** Where the new file is written, before it replaces the held one. */
  outputPath: string;
  /** Prints at most one message every few seconds. */
  reportProgress: (message: string) => void;
  reportWarning: (message: string) => void;
}

export interface PlannedFile {
  /** Relative to the data directory. */
  relativePath: string;
  /** The size of the transfer, if it is known. */
  byteCount?: number;
  isSizeEstimated?: boolean;
  /** Identifies what is requested. A held file of another key is outdated. */
  requestKey: string;
  /** The publisher's version. Without one, a held file expires after a day. */
  validator?: string;
  /** Writes and verifies `outputPath`. Returns the row count, if a drop in it is suspicious. */
  createFile: (staging: Staging) => Promise<number | void>;
}

export interface DownloadSource {
  name: string;
  planFiles: (context: DownloadContext) => Promise<PlannedFile[]>;
}
