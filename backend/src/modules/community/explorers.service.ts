import type { PublicProfile, Win } from '@vadrouille/domain/explorers/public-profile';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { PhotoWithPlace } from '@vadrouille/domain/photos/photo';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';

import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import type { SigningDependencies } from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { isBlocked } from '../blocks/blocks.service';
import { createPhotoPage } from '../photos/photos.service';
import { createReviewPage } from '../reviews/reviews.service';
import { getExplorer } from '../users/users.service';
import {
  type AuthorFilter,
  countPublicContent,
  listPublicPhotosOfAuthor,
  listPublicReviewsOfAuthor,
  listPublicWins,
} from './explorers.repository';

type Dependencies = SigningDependencies & Pick<ServerDependencies, 'database'>;

export async function getPublicProfile(
  { database }: Dependencies,
  { authorId, viewerId }: AuthorFilter,
): Promise<PublicProfile> {
  const explorer = await getExplorer(database, authorId);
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
