import type { DownloadOptions } from '../../infrastructure/download/download-client';

export const WIKIMEDIA_CLIENT_OPTIONS: DownloadOptions = {
  // Wikimedia allows 200 requests per minute to a client whose User-Agent has a contact.
  minIntervalMs: 350,
  // The query service may send nothing until its own timeout of 60 s.
  idleTimeoutMs: 70_000,
};
