import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';
import {
  buildContributionColumns,
  type ContributionColumns,
} from '../contributions/contributions.sql';
import type { PhotosTable } from './photos.tables';

/** `place` and `placeStatus` are meaningless when `placeId` is null. */
export type PhotoRow = Selectable<PhotosTable> & ContributionColumns;

type PhotoSelection = SelectQueryBuilder<Tables, 'photos' | 'places', PhotoRow>;

export const PHOTO_ORDER_COLUMNS = ['photos.createdAt', 'photos.id'] as const;

/** Selects the photos that have a place, whatever the status of either. */
export function selectPhotos(database: Database, viewerId?: string): PhotoSelection {
  return database
    .selectFrom('photos')
    .innerJoin('places', 'places.id', 'photos.placeId')
    .selectAll('photos')
    .select(buildContributionColumns('photo', viewerId));
}

export function selectPublicPhotos(database: Database, viewerId?: string): PhotoSelection {
  return selectPhotos(database, viewerId)
    .where('photos.status', '=', 'visible')
    .where(buildUnblockedCondition('photos.userId', viewerId))
    .where('places.status', '=', 'published');
}

/** Selects photos with or without a place. */
export function selectUploads(database: Database, viewerId?: string): PhotoSelection {
  return database
    .selectFrom('photos')
    .leftJoin('places', 'places.id', 'photos.placeId')
    .selectAll('photos')
    .select(buildContributionColumns('photo', viewerId)) as unknown as PhotoSelection;
}

/** For `selectUploads`. False for an unattached photo and for that of an unpublished place. */
export const IS_PHOTO_PUBLISHED = sql<boolean>`
  (places.status = 'published' OR photos.purpose IS NOT NULL)`;
