import type { ArchiveErrorCode } from '@vadrouille/domain/offline/archive';

export type RegionErrorCode =
  ArchiveErrorCode | 'storage_full' | 'damaged_archive' | 'unsupported_version';

export class RegionError extends Error {
  override readonly name = 'RegionError';
  readonly code: RegionErrorCode;

  constructor(code: RegionErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
