import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { Photo, PhotoWithPlace, QueuedPhoto } from '@vadrouille/domain/photos/photo';

import { InvalidInputError, NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import {
  getPhotoKey,
  getPhotoUrl,
  type PhotoVariant,
} from '../../infrastructure/images/photo-files';
import {
  createSignedQuery,
  isPhotoSignatureValid,
  type SigningDependencies,
} from '../../infrastructure/images/photo-signature';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { assertPlacePublished, findPublishedPlace } from '../places/places.service';
import {
  findUpload,
  isPhotoPublic,
  listPhotosOfPlace,
  listPhotosOfUser,
  updatePhotoPlace,
} from './photos.repository';
import type { PhotoRow } from './photos.sql';

export { findPublicPhoto, listPhotoIds, redirectPhotos } from './photos.repository';
export { isPictureInUse } from './picture-search.repository';
export { attachPhotos, listSubmissionPhotos } from './submission-photos.repository';

type Dependencies = SigningDependencies & Pick<ServerDependencies, 'database' | 'objectStorage'>;

/** Signs the URLs of a photo that is not public: return one only to its author or a moderator. */
export function convertUploadRow(
  dependencies: SigningDependencies,
  { perceptualHash, placeStatus, ...row }: PhotoRow,
): QueuedPhoto {
  const isPublic =
    row.status === 'visible' && (placeStatus === 'published' || row.purpose !== null);
  const query = isPublic ? '' : createSignedQuery(dependencies, row.id);
  return {
    ...row,
    place: row.placeId === null ? null : row.place,
    url: getPhotoUrl(row.id, 'full') + query,
    thumbnailUrl: getPhotoUrl(row.id, 'thumbnail') + query,
    createdAt: row.createdAt.toISOString(),
  };
}

export function convertPhotoRow(dependencies: SigningDependencies, row: PhotoRow): PhotoWithPlace {
  return { ...convertUploadRow(dependencies, row), place: row.place, placeId: row.place.id };
}

export function createUploadPage(
  dependencies: SigningDependencies,
  rows: PhotoRow[],
  { limit }: PageQuery,
): Page<QueuedPhoto> {
  const convertRow = (row: PhotoRow): QueuedPhoto => convertUploadRow(dependencies, row);
  return createPage(rows, { limit, getKey: getCreationKey, convertRow });
}

export function createPhotoPage(
  dependencies: SigningDependencies,
  rows: PhotoRow[],
  { limit }: PageQuery,
): Page<PhotoWithPlace> {
  const convertRow = (row: PhotoRow): PhotoWithPlace => convertPhotoRow(dependencies, row);
  return createPage(rows, { limit, getKey: getCreationKey, convertRow });
}

export async function listPlacePhotos(
  dependencies: Dependencies,
  placeId: string,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<Photo>> {
  const { database } = dependencies;
  await assertPlacePublished(database, placeId);
  const rows = await listPhotosOfPlace(database, placeId, getCreationRange(query), viewerId);
  return createPhotoPage(dependencies, rows, query);
}

export async function listOwnPhotos(
  dependencies: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<PhotoWithPlace>> {
  const rows = await listPhotosOfUser(dependencies.database, userId, getCreationRange(query));
  return createPhotoPage(dependencies, rows, query);
}

interface PhotoCredentials {
  signature?: string;
  viewerId?: string;
}

async function isPhotoReadable(
  dependencies: Dependencies,
  id: string,
  { signature, viewerId }: PhotoCredentials,
): Promise<boolean> {
  const { database, clock } = dependencies;
  if (await isPhotoPublic(database, id, clock.getNow())) return true;
  const row = await findUpload(database, id);
  if (!row) return false;
  return row.userId === viewerId || isPhotoSignatureValid(dependencies, id, signature ?? '');
}

export async function readPhotoFile(
  dependencies: Dependencies,
  { id, variant }: { id: string; variant: PhotoVariant },
  credentials: PhotoCredentials,
): Promise<Buffer> {
  const content =
    (await isPhotoReadable(dependencies, id, credentials)) &&
    (await dependencies.objectStorage.getObject(getPhotoKey(id, variant)));
  if (!content) throw new NotFoundError('photo', id);
  return content;
}

/** Returns the id of the photo's new place, which differs from `placeId` after a merge. */
export async function movePhoto(
  transaction: Database,
  id: string,
  placeId: string,
): Promise<string> {
  const place = await findPublishedPlace(transaction, placeId);
  if (!place) {
    throw new InvalidInputError(`placeId (${placeId}) must be a published place`, {
      placeId: 'not_found',
    });
  }
  await updatePhotoPlace(transaction, id, place.id);
  return place.id;
}
