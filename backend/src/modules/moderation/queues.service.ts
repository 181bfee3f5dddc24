import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { QueueCounts, SuspendedUser } from '@vadrouille/domain/moderation/queue';
import type { QueuedPhoto } from '@vadrouille/domain/photos/photo';
import type { Reply } from '@vadrouille/domain/replies/reply';
import type { ReviewWithPlace } from '@vadrouille/domain/reviews/review';

import { createPage, getCreationKey as getKey, getCreationRange } from '../../http/pagination';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createUploadPage } from '../photos/photos.service';
import { createReplyPage } from '../reviews/replies.service';
import { createReviewPage } from '../reviews/reviews.service';
import {
  countQueuedItems,
  listHiddenPhotos,
  listHiddenReplies,
  listHiddenReviews,
  listSuspendedUserRows,
} from './queues.repository';

export function getQueueCounts(
  { database, clock }: ServerDependencies,
  moderatorId: string,
): Promise<QueueCounts> {
  return countQueuedItems(database, clock.getNow(), moderatorId);
}

export async function listQueuedPhotos(
  dependencies: ServerDependencies,
  query: PageQuery,
): Promise<Page<QueuedPhoto>> {
  const rows = await listHiddenPhotos(dependencies.database, getCreationRange(query));
  return createUploadPage(dependencies, rows, query);
}

export async function listQueuedReviews(
  { database }: ServerDependencies,
  query: PageQuery,
): Promise<Page<ReviewWithPlace>> {
  return createReviewPage(await listHiddenReviews(database, getCreationRange(query)), query);
}

export async function listQueuedReplies(
  { database }: ServerDependencies,
  query: PageQuery,
): Promise<Page<Reply>> {
  return createReplyPage(await listHiddenReplies(database, getCreationRange(query)), query);
}

export async function listSuspendedUsers(
  { database }: ServerDependencies,
  query: PageQuery,
): Promise<Page<SuspendedUser>> {
  const rows = await listSuspendedUserRows(database, getCreationRange(query));
  return createPage(rows, { ...query, getKey, convertRow: (row) => row });
}
