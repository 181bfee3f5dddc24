import { randomUUID } from 'node:crypto';

import { encodePhoto } from '@vadrouille/backend/infrastructure/images/encode-photo';
import { storePhotoFiles } from '@vadrouille/backend/infrastructure/images/photo-files';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import type { PhotosTable } from '@vadrouille/backend/modules/photos/photos.tables';
import type { Insertable } from 'kysely';
import sharp from 'sharp';

export function createJpeg(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

let encodedPhoto: ReturnType<typeof encodePhoto> | undefined;

export async function insertPhoto(
  { database, objectStorage }: Pick<ServerDependencies, 'database' | 'objectStorage'>,
  values: Partial<Insertable<PhotosTable>> & { placeId: string },
) {
  const id = values.id ?? randomUUID();
  const photo = await (encodedPhoto ??= createJpeg().then((jpeg) => encodePhoto(jpeg)));
  await storePhotoFiles(objectStorage, id, photo);
  return database
    .insertInto('photos')
    .values({ id, width: photo.width, height: photo.height, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}
