import type { DownloadOptions } from '../../infrastructure/download/download-client';

export const WIKIMEDIA_CLIENT_OPTIONS = {
  paces: [
    { hostnamePattern: /^upload\./, minIntervalMs: 1000 },
    // Ten requests per second are allowed, but eight photos reach the limit of 25 Mbit/s.
    { hostnamePattern: /^thumb\./, minIntervalMs: 125 },
    // The APIs together allow 200 requests per minute to a client whose User-Agent has a contact.
    { hostnamePattern: /./, minIntervalMs: 350, slowResponse: { durationMs: 1000, pauseMs: 5000 } },
  ],
  // The query service may send nothing until its own timeout of 60 s.
  idleTimeoutMs: 70_000,
} satisfies DownloadOptions;
