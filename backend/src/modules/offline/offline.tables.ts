import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Archive, ArchiveErrorCode } from '@vadrouille/domain/offline/archive';
import type { TileScale } from '@vadrouille/domain/tiles/limits';
import type { Generated, Selectable } from 'kysely';

export interface OfflineArchivesTable {
  id: Generated<string>;
  bbox: BoundingBox;
  scale: TileScale;
  /** A paused archive contains only tiles and has no job. An identical request reuses them. */
  status: Generated<Archive['status'] | 'paused'>;
  progress: Generated<number>;
  errorCode: ArchiveErrorCode | null;
  /** Consecutive attempts that threw. An outage or a killed process is not counted. */
  errorCount: Generated<number>;
  /** An HMAC of the user or network that requested the build. Null once the build has ended. */
  clientHash: Buffer | null;
  /** The part of the latest attempt, which is the only one that may still be committed. */
  fileId: string | null;
  sizeBytes: Generated<number>;
  /** The version of the map when the first tiles were written. */
  mapVersion: string | null;
  tileBytes: Generated<number>;
  tileHash: Generated<string>;
  placeIds: Generated<string[]>;
  photoIds: Generated<string[]>;
  dangerIds: Generated<string[]>;
  /** From `readContentHash`. The archive is kept only while it is unchanged. */
  contentHash: string | null;
  /** From `readDataVersion`. A new request reuses the archive only while it is unchanged. */
  dataVersion: string | null;
  /** The time of the latest request for the archive or its status. */
  usedAt: Date;
}

export type ArchiveRow = Selectable<OfflineArchivesTable>;

/** The rows whose content an archive contains. */
export type ArchivedIds = Pick<ArchiveRow, 'placeIds' | 'photoIds' | 'dangerIds'>;

/** The ZIP file is the concatenation of its parts: those with tiles, then one with the rest. */
export interface OfflineArchivePartsTable {
  /** Names the stored object. */
  fileId: string;
  /** Null once the part is discarded. The row stays until the object is deleted. */
  archiveId: string | null;
  /** Null until the object is complete. */
  startOffset: number | null;
  sizeBytes: Generated<number>;
  tileCount: Generated<number>;
  /** The records of its tiles in the ZIP file's central directory. */
  centralHeaders: Generated<Buffer>;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    offlineArchives: OfflineArchivesTable;
    offlineArchiveParts: OfflineArchivePartsTable;
  }
}
