import type { PublicProfile, Win } from '@vadrouille/domain/explorers/public-profile';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';

import { ForbiddenError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import type { SigningDependencies } from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { isBlocked } from '../blocks/blocks.repository';
import { createPhotoPage } from '../photos/photos.service';
import { createReviewPage } from '../reviews/reviews.service';
import {
  type AuthorFilter,
  countPublicContent,
  findExplorer,
  listPublicPhotosOfAuthor,
  listPublicReviewsOfAuthor,
} from './explorers.repository';
import { listPublicWins } from './wins.repository';

type Dependencies = SigningDependencies & Pick<ServerDependencies, 'database'>;

/** Checks that `targetId` has a public profile, and is not `userId`. */
export async function assertOtherExplorer(
  database: Database,
  targetId: string,
  userId: string,
): Promise<void> {
  if (targetId === userId) {
    throw new ForbiddenError('own_account', `user (${targetId}) is the signed-in user`);
  }
  if (!(await findExplorer(database, targetId))) throw new NotFoundError('explorer', targetId);
}

export async function getPublicProfile(
  { database }: Dependencies,
  { authorId, viewerId }: AuthorFilter,
): Promise<PublicProfile> {
  const explorer = await findExplorer(database, authorId);
  if (!explorer) throw new NotFoundError('explorer', authorId);
  return {
    id: explorer.id,
    displayName: explorer.displayName,
    joinMonth: explorer.createdAt.toISOString().slice(0, 7),
    ...(await countPublicContent(database, authorId)),
    isBlocked:
      viewerId !== undefined &&
      (await isBlocked(database, { blockerId: viewerId, blockedId: authorId })),
  };
}

export async function listExplorerPhotos(
  dependencies: Dependencies,
  query: PageQuery,
  filter: AuthorFilter,
): Promise<Page<PhotoWithPlace>> {
  const range = getCreationRange(query);
  const rows = await listPublicPhotosOfAuthor(dependencies.database, filter, range);
  return createPhotoPage(dependencies, rows, query);
}

export async function listExplorerReviews(
  { database }: Dependencies,
  query: PageQuery,
  filter: AuthorFilter,
): Promise<Page<ReviewWithPlace>> {
  const rows = await listPublicReviewsOfAuthor(database, filter, getCreationRange(query));
  return createReviewPage(rows, query);
}

export async function listExplorerWins(
  { database }: Dependencies,
  query: PageQuery,
  { authorId, viewerId }: AuthorFilter,
): Promise<Page<Win>> {
  return createPage(await listPublicWins(database, authorId, getCreationRange(query), viewerId), {
    limit: query.limit,
    getKey: ({ id, endsAt }) => getCreationKey({ id, createdAt: endsAt }),
    convertRow: (row) => ({
      ...row,
      theme: { fr: row.themeFr, en: row.themeEn },
      thumbnailUrl: getPhotoUrl(row.photoId, 'thumbnail'),
    }),
  });
}
