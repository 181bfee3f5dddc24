import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type {
  OwnReviewQuery,
  Review,
  ReviewChanges,
  ReviewInput,
  ReviewWithPlace,
} from '@vadrouille/domain/reviews/review';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { assertOwnClientId } from '../../http/client-id';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { CheckDependencies } from '../content-check/check-content';
import { assertNotDeleted, recordDeletion } from '../contributions/tombstones.service';
import {
  checkText,
  deleteDismissedFlags,
  hideResentContent,
  lockOwnContent,
  type Visibility,
} from '../contributions/visibility.service';
import { assertPlacePublished, getPublishedPlace } from '../places/places.service';
import {
  deleteReviews,
  findPublicReview,
  findReview,
  insertReview,
  listReviewsOfPlace,
  listReviewsOfUser,
  updateReview,
} from './reviews.repository';
import type { ReviewRow } from './reviews.sql';

export { deleteReviews, redirectReviews, replaceText } from './reviews.repository';

type Dependencies = CheckDependencies & Pick<ServerDependencies, 'database' | 'clock'>;

/** The author's calendar may be this far ahead of UTC. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export function convertReviewRow({ placeStatus, ...row }: ReviewRow): ReviewWithPlace {
  return {
    ...row,
    isPlaceRemoved: placeStatus !== 'published',
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export function createReviewPage(rows: ReviewRow[], { limit }: PageQuery): Page<ReviewWithPlace> {
  return createPage(rows, { limit, getKey: getCreationKey, convertRow: convertReviewRow });
}

async function getReview(database: Database, id: string): Promise<Review> {
  const row = await findReview(database, id);
  if (!row) throw new NotFoundError('review', id);
  return convertReviewRow(row);
}

function assertVisitMonth({ clock }: Dependencies, visitMonth?: string | null): void {
  if (visitMonth && Date.parse(visitMonth) > clock.getNow().getTime() + MAX_UTC_OFFSET_MS) {
    throw new InvalidInputError(`visitMonth (${visitMonth}) must not be in the future`, {
      visitMonth: 'in_future',
    });
  }
}

/** A new text unhides only a review that the automatic check hid. Others need a moderator. */
function getVisibilityAfterEdit({ hiddenReason }: Visibility, checked: Visibility): Visibility {
  if (hiddenReason === 'flags') return { ...checked, status: 'hidden', hiddenReason };
  if (hiddenReason !== 'moderator') return checked;
  const checkReasons = [...checked.checkReasons, 'previously_removed' as const];
  return { status: 'hidden', hiddenReason: 'check', checkReasons: [...new Set(checkReasons)] };
}

export async function createReview(
  dependencies: Dependencies,
  userId: string,
  placeId: string,
  { id = randomUUID(), ...input }: ReviewInput,
): Promise<Review> {
  const { database, clock } = dependencies;
  let row = await findReview(database, id);
  if (!row) {
    const place = await getPublishedPlace(database, placeId);
    assertVisitMonth(dependencies, input.visitMonth);
    const visibility = await checkText(dependencies, input.text, place.id);
    const values = { id, userId, placeId: place.id, createdAt: clock.getNow() };
    row = await runTransaction(database, async (transaction) => {
      await assertNotDeleted(transaction, { userId, id });
      await insertReview(transaction, { ...values, ...input, ...visibility });
      await hideResentContent(transaction, { targetType: 'review', targetId: id });
      return findReview(transaction, id);
    });
  }
  if (!row) {
    throw new ConflictError('already_reviewed', `The user has already reviewed place (${placeId})`);
  }
  assertOwnClientId(row, userId, id);
  return convertReviewRow(row);
}

export async function editOwnReview(
  dependencies: Dependencies,
  userId: string,
  id: string,
  changes: ReviewChanges,
): Promise<Review> {
  const { database, clock } = dependencies;
  const { text, visitMonth } = changes;
  assertVisitMonth(dependencies, visitMonth);
  const placeId = (await findReview(database, id))?.placeId;
  const checked = text === undefined ? undefined : await checkText(dependencies, text, placeId);

  return runTransaction(database, async (transaction) => {
    const target = { targetType: 'review', targetId: id } as const;
    await lockOwnContent(transaction, target, userId);
    const review = await getReview(transaction, id);
    if (review.isPlaceRemoved) {
      throw new ConflictError('place_removed', `place (${review.placeId}) is not published`);
    }
    const hasNewText = text !== undefined && text !== review.text;
    const isResubmitted = hasNewText || review.hiddenReason === 'moderator';
    const { status, hiddenReason, checkReasons } = review;
    const visibility =
      isResubmitted &&
      getVisibilityAfterEdit(review, checked ?? { status, hiddenReason, checkReasons });
    if (visibility) await deleteDismissedFlags(transaction, target);
    await updateReview(transaction, id, { ...changes, ...visibility, editedAt: clock.getNow() });
    if (visibility) await hideResentContent(transaction, target);
    return getReview(transaction, id);
  });
}

export async function deleteOwnReview(
  { database }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  await recordDeletion(database, { userId, id });
  return runTransaction(database, async (transaction) => {
    await lockOwnContent(transaction, { targetType: 'review', targetId: id }, userId);
    await deleteReviews(transaction, { id });
  });
}

export async function getPublicReview(
  database: Database,
  id: string,
  viewerId?: string,
): Promise<ReviewWithPlace & { userId: string }> {
  const row = await findPublicReview(database, id, viewerId);
  if (!row) throw new NotFoundError('review', id);
  return { ...convertReviewRow(row), userId: row.userId };
}

export async function listPlaceReviews(
  { database }: Dependencies,
  placeId: string,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<Review>> {
  await assertPlacePublished(database, placeId);
  const rows = await listReviewsOfPlace(database, placeId, getCreationRange(query), viewerId);
  return createReviewPage(rows, query);
}

export async function listOwnReviews(
  { database }: Dependencies,
  userId: string,
  { placeId, ...query }: OwnReviewQuery,
): Promise<Page<ReviewWithPlace>> {
  const rows = await listReviewsOfUser(database, { userId, placeId }, getCreationRange(query));
  return createReviewPage(rows, query);
}
