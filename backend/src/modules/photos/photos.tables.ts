import type { PhotoCredit } from '@vadrouille/domain/photos/photo';
import type { Generated, JSONColumnType } from 'kysely';

export interface PhotosTable {
  id: string;
  placeId: string;
  width: number;
  height: number;
  status: Generated<'visible' | 'hidden'>;
  credit: JSONColumnType<PhotoCredit | null, string | null, string | null>;
  createdAt: Generated<Date>;
}

export interface PhotoTables {
  photos: PhotosTable;
}
