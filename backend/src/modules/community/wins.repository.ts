import type { SelectQueryBuilder } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { buildUnblockedCondition } from '../blocks/blocks.sql';

interface WinRow {
  id: string;
  month: string;
  themeFr: string;
  themeEn: string;
  endsAt: Date;
  photoId: string;
}

export function selectPublicWins(
  database: Database,
  authorId: string,
  viewerId?: string,
): SelectQueryBuilder<Tables, 'challenges' | 'photos', WinRow> {
  return database
    .selectFrom('challenges')
    .innerJoin('photos', 'photos.id', 'challenges.winnerPhotoId')
    .select(['challenges.id', 'month', 'themeFr', 'themeEn', 'endsAt', 'photos.id as photoId'])
    .where('photos.userId', '=', authorId)
    .where('photos.status', '=', 'visible')
    .where(buildUnblockedCondition('photos.userId', viewerId));
}

export function listPublicWins(
  database: Database,
  authorId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<WinRow[]> {
  const selection = selectPublicWins(database, authorId, viewerId);
  return applyCreationRange(selection, ['endsAt', 'challenges.id'], range).execute();
}
