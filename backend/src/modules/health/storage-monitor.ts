import { statfs } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { createCachedReader } from '../../infrastructure/cached-reader';
import { isStorageFullError } from '../../infrastructure/object-storage/storage-full';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

declare module 'fastify' {
  interface FastifyInstance {
    storageMonitor: StorageMonitor;
  }
}

type Dependencies = Pick<ServerDependencies, 'storageDirectory' | 'clock'>;

/** A disk with less free space counts as full: it fits only a few more photos. */
const MIN_FREE_BYTES = 50_000_000;

/** The free space of a bucket, a quota or the database is unknown, so a failed write counts this long. */
export const WRITE_FAILURE_TTL_MS = 600_000;

interface StorageStatus {
  /** Of the disk of STORAGE_DIR. Undefined when it cannot be read. */
  freeBytes?: number;
  isFull: boolean;
}

export interface StorageMonitor {
  getStatus(): Promise<StorageStatus>;
  recordError(error: unknown): void;
}

export function createStorageMonitor({ storageDirectory, clock }: Dependencies): StorageMonitor {
  let failureTimeMs = -Infinity;
  const readFreeBytes = createCachedReader(clock, () =>
    statfs(storageDirectory).then(
      ({ bavail, bsize }) => bavail * bsize,
      () => undefined,
    ),
  );
  return {
    async getStatus() {
      const freeBytes = await readFreeBytes();
      const hasRecentFailure = clock.getNow().getTime() - failureTimeMs < WRITE_FAILURE_TTL_MS;
      return { freeBytes, isFull: hasRecentFailure || (freeBytes ?? Infinity) < MIN_FREE_BYTES };
    },
    recordError(error) {
      if (isStorageFullError(error)) failureTimeMs = clock.getNow().getTime();
    },
  };
}

/** Passes the errors of every route to one monitor, `server.storageMonitor`. */
export function registerStorageMonitor(server: FastifyInstance, dependencies: Dependencies): void {
  const storageMonitor = createStorageMonitor(dependencies);
  server.decorate('storageMonitor', storageMonitor);
  server.addHook('onError', (_request, _reply, error, done) => {
    storageMonitor.recordError(error);
    done();
  });
}
