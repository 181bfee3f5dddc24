import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Archive, ArchiveErrorCode } from '@vadrouille/domain/offline/archive';
import type { TileScale } from '@vadrouille/domain/tiles/limits';
import type { Generated, Selectable } from 'kysely';

export interface OfflineArchivesTable {
  id: Generated<string>;
  bbox: BoundingBox;
  scale: TileScale;
  status: Generated<Archive['status']>;
  progress: Generated<number>;
  errorCode: ArchiveErrorCode | null;
  /** An HMAC of the user or network that requested the build. Null once the build has ended. */
  clientHash: Buffer | null;
  /** Names the stored object. Each build attempt has its own. */
  fileId: string | null;
  sizeBytes: Generated<number>;
  placeIds: Generated<string[]>;
  /** From `computeContentHash`. The archive is served only while it is unchanged. */
  contentHash: string | null;
  /** From `readDataVersion`. A new request reuses the archive only while it is unchanged. */
  dataVersion: string | null;
  /** The time of the latest request for the archive or its status. */
  usedAt: Date;
}

export type ArchiveRow = Selectable<OfflineArchivesTable>;

export interface OfflineTables {
  offlineArchives: OfflineArchivesTable;
}
