import type { PhotoCredit, PhotoPurpose } from '@vadrouille/domain/photos/photo';
import type { JSONColumnType } from 'kysely';

import type { VoteTargetColumns } from '../contributions/contributions.tables';

export interface PhotosTable extends VoteTargetColumns {
  /** An upload with neither a place nor a `purpose` is unattached: private, then deleted. */
  placeId: string | null;
  purpose: PhotoPurpose | null;
  challengeId: string | null;
  /** Null for an imported photo. */
  userId: string | null;
  width: number;
  height: number;
  credit: JSONColumnType<PhotoCredit | null, string | null, string | null>;
  /** A bit string from `computePerceptualHash`. */
  perceptualHash: string | null;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    photos: PhotosTable;
  }
}
