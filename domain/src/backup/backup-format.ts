import { z } from 'zod';

/**
 * A backup is in JSON Lines, so that it is written and read one record at a time: a header, the
 * records, then a trailer. Increment the version for a new record type. A record has the version of
 * its device store, whose migrations read it.
 */
export const BACKUP_VERSION = 1;
export const BACKUP_FORMAT_NAME = 'vadrouille-backup';
export const BACKUP_MEDIA_TYPE = 'application/octet-stream';

export const BACKUP_MAX_BYTES = 2_000_000_000;
export const BACKUP_RECORD_MAX_BYTES = 32_000_000;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});

export const backupTrailerSchema = z.object({ type: z.literal('end'), recordCount: z.int() });

export const backupRecordSchema = z.object({
  type: z.enum(['favorites', 'checklists', 'trips', 'walks', 'track']),
  /** The walk that a track belongs to. */
  id: z.string().optional(),
  version: z.int().positive(),
  state: z.unknown(),
});
export type BackupRecord = z.infer<typeof backupRecordSchema>;

export type BackupErrorCode = 'foreign' | 'truncated' | 'damaged' | 'newer' | 'oversized';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
