import type { Clock } from '../../infrastructure/clock';
import type { DownloadClient } from '../../infrastructure/download/download-client';
import type { DownloadConfig } from '../download-config';

export interface DownloadContext {
  config: DownloadConfig;
  client: DownloadClient;
  /** Applies the rate limits of Wikidata, Wikipedia and Commons. */
  wikimediaClient: DownloadClient;
  dataDirectory: string;
  clock?: Clock;
}

export interface Staging {
  /** Outlives an interrupted run, so that the next one resumes from its files. */
  directory: string;
  /** For files that never expire. It is deleted only once the new file is installed. */
  durableDirectory: string;
  /** The path of the new file, before it replaces the stored one. */
  outputPath: string;
  /** Prints at most one message every few seconds. */
  reportProgress: (message: string) => void;
  reportNotice: (message: string) => void;
  /** Installs `outputPath` as an incomplete version, which stays outdated but can be imported. */
  installPartialFile: () => Promise<void>;
}

export interface PlannedFile {
  /** Relative to the data directory. */
  relativePath: string;
  /** The size of the transfer, if it is known. */
  byteCount?: number;
  isSizeEstimated?: boolean;
  /** Identifies the request parameters. A stored file of another key is outdated. */
  requestKey: string;
  /** The publisher's version. Without one, a stored file expires after a day. */
  validator?: string;
  /** Writes and verifies `outputPath`. Returns the row count, if a decrease indicates an error. */
  createFile: (staging: Staging) => Promise<number | void>;
}

export interface DownloadSource {
  name: string;
  planFiles: (context: DownloadContext) => Promise<PlannedFile[]>;
}
