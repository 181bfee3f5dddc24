import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { Photo } from '@vadrouille/domain/photos/photo';

import { NotFoundError } from '../../http/http-error';
import { createPage, creationKeySchema, decodeCursor, getCreationKey } from '../../http/pagination';
import type { ServerDependencies } from '../../server-dependencies';
import { isPlacePublished } from '../places/place-visibility.repository';
import { getPhotoKey, getPhotoUrl, type PhotoVariant } from './photo-files';
import { findVisiblePhoto, listVisiblePhotos, type PhotoRow } from './photos.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'objectStorage'>;

function convertPhotoRow({ id, placeId, width, height, credit, createdAt }: PhotoRow): Photo {
  return {
    id,
    placeId,
    url: getPhotoUrl(id, 'full'),
    thumbnailUrl: getPhotoUrl(id, 'thumbnail'),
    width,
    height,
    credit,
    createdAt: createdAt.toISOString(),
  };
}

export async function listPlacePhotos(
  { database }: Dependencies,
  placeId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Photo>> {
  if (!(await isPlacePublished(database, placeId))) throw new NotFoundError('place', placeId);
  const after = decodeCursor(cursor, creationKeySchema);
  const rows = await listVisiblePhotos(database, { placeId, after, rowCount: limit + 1 });
  return createPage(rows, { limit, getKey: getCreationKey, convertRow: convertPhotoRow });
}

export async function readPhotoFile(
  { database, objectStorage }: Dependencies,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const photo = await findVisiblePhoto(database, photoId);
  const content = photo && (await objectStorage.getObject(getPhotoKey(photo.id, variant)));
  if (!content) throw new NotFoundError('photo', photoId);
  return content;
}
