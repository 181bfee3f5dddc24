import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { getPhotoKey } from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listPhotoIds } from '../photos/photos.service';
import { getProfile } from '../users/users.service';
import type { UserRow } from '../users/users.tables';
import { readUserData } from './user-data.repository';

/** Streams a ZIP archive of `data.json` and the user's photos, which are read one at a time. */
export async function createDataExport(
  { database, objectStorage }: Pick<ServerDependencies, 'database' | 'objectStorage'>,
  user: UserRow,
): Promise<Readable> {
  const userData = {
    profile: { ...(await getProfile({ database }, user)), termsAcceptedAt: user.termsAcceptedAt },
    ...(await readUserData(database, user.id)),
  };
  const photoIds = await listPhotoIds(database, user.id);

  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  archive.on('error', (error: Error) => output.destroy(error));
  archive.addBuffer(Buffer.from(JSON.stringify(userData, null, 2)), 'data.json');
  for (const id of photoIds) {
    archive.addReadStreamLazy(`photos/${id}.jpg`, { compress: false }, (provideStream) => {
      objectStorage.getObject(getPhotoKey(id, 'full')).then(
        // A photo deleted since it was listed leaves an empty entry.
        (content) => provideStream(null, Readable.from(content ?? [])),
        (error: Error) => output.destroy(error),
      );
    });
  }
  archive.end();
  return output;
}
