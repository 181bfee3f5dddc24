import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { PlaceStatus } from '@vadrouille/domain/places/place';
import type {
  DuplicatePlace,
  DuplicateQuery,
  Submission,
} from '@vadrouille/domain/submissions/submission';

import { isInFrance } from '../../geography/is-in-france';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { SigningDependencies } from '../../infrastructure/images/photo-signature';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { recordDeletion } from '../contributions/tombstones.service';
import { deletePhotos } from '../photos/photo-deletion.service';
import { convertPhotoRow, listSubmissionPhotos } from '../photos/photos.service';
import { deletePlaces, replacePlaceStatus } from '../places/place-editing.service';
import { refreshHighlightsJob } from '../trails/highlights/highlights.jobs';
import {
  anonymizeSharedSubmissions,
  findSubmissionRow,
  listPossibleDuplicates,
  listSubmissionRows,
  lockUnpublishedSubmissions,
  savePublicationTime,
  type SubmissionFilter,
  type SubmissionRow,
} from './submissions.repository';

type Dependencies = SigningDependencies & Pick<ServerDependencies, 'database'>;

/** The result contains signed photo URLs: return it only to the author or a moderator. */
export async function listSubmissions(
  dependencies: Dependencies,
  filter: SubmissionFilter,
  query: PageQuery,
): Promise<Page<Submission>> {
  const { database } = dependencies;
  const rows = await listSubmissionRows(database, filter, getCreationRange(query));
  const photoRows = await listSubmissionPhotos(
    database,
    rows.map(({ id }) => id),
  );
  const convertRow = ({ userId, ...row }: SubmissionRow): Submission => ({
    ...row,
    submittedBy: userId,
    createdAt: row.createdAt.toISOString(),
    checkedAt: row.checkedAt?.toISOString() ?? null,
    photos: photoRows
      .filter(({ placeId }) => placeId === row.id)
      .map((photoRow) => convertPhotoRow(dependencies, photoRow)),
  });
  return createPage(rows, { limit: query.limit, getKey: getCreationKey, convertRow });
}

export async function getSubmission(
  dependencies: Dependencies,
  filter: SubmissionFilter & { id: string },
): Promise<Submission> {
  const [submission] = (await listSubmissions(dependencies, filter, { limit: 1 })).items;
  if (!submission) throw new NotFoundError('submission', filter.id);
  return submission;
}

export async function findDuplicates(
  { database }: Dependencies,
  { near, category }: DuplicateQuery,
): Promise<Page<DuplicatePlace>> {
  if (!isInFrance(near)) {
    throw new InvalidInputError('near must be in metropolitan France', { near: 'outside_france' });
  }
  const items = category ? await listPossibleDuplicates(database, { ...near, category }) : [];
  return { items, nextCursor: null };
}

/**
 * Deletes unpublished places with their author's photos. A place that has other users' reviews or
 * photos stays, unpublished and without an author.
 */
async function deleteSubmissions(
  transaction: Database,
  placeIds: readonly string[],
): Promise<void> {
  const photos = await listSubmissionPhotos(transaction, placeIds);
  await deletePhotos(
    transaction,
    photos.map(({ id }) => id),
  );
  const sharedIds = await anonymizeSharedSubmissions(transaction, placeIds);
  await deletePlaces(
    transaction,
    placeIds.filter((id) => !sharedIds.includes(id)),
  );
}

export async function withdrawSubmission(
  { database }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  await recordDeletion(database, { userId, id });
  return runTransaction(database, async (transaction) => {
    await lockUnpublishedSubmissions(transaction, userId);
    const submission = await findSubmissionRow(transaction, { id, userId });
    if (!submission) throw new NotFoundError('submission', id);
    if (submission.status === 'published') {
      throw new ConflictError('already_published', `submission (${id}) is already published`);
    }
    await deleteSubmissions(transaction, [id]);
  });
}

/** Has no effect unless the place has `currentStatus`. */
export async function publishSubmission(
  transaction: Database,
  placeId: string,
  publishedAt: Date,
  currentStatus: PlaceStatus = 'pending',
): Promise<void> {
  if (await replacePlaceStatus(transaction, placeId, currentStatus, 'published')) {
    await savePublicationTime(transaction, placeId, publishedAt);
    await enqueueJob(transaction, refreshHighlightsJob, { placeIds: [placeId] });
  }
}

/** Deleting the user then leaves their published places without an author. */
export async function deleteUnpublishedSubmissions(
  transaction: Database,
  userId: string,
): Promise<void> {
  const placeIds = (await lockUnpublishedSubmissions(transaction, userId)).map(({ id }) => id);
  await deleteSubmissions(transaction, placeIds);
}
