import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { drawLandscape } from '../dev/server/contributions/draw-landscape';
import { createSignedInUser } from './factories/user-factory';
import type { TestBackend } from './test-backend';

/** Signs a new user in, and returns functions that send their contributions to the API. */
export async function createContributor(
  backend: TestBackend,
  overrides?: Parameters<typeof createSignedInUser>[1],
) {
  const user = await createSignedInUser(backend, overrides);
  const sendRequest = (method, url: string, payload?: object) =>
    backend.server.inject({ method, url, payload, headers: user.headers });

  async function uploadPhoto({
    file,
    ...fields
  }: { file?: Buffer; id?: string; placeId?: string; challengeId?: string } = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([file ?? (await drawLandscape(randomUUID()))]), 'image.jpg');
    return sendRequest('POST', '/photos', form);
  }

  async function submitPlace(fields: Record<string, unknown> = {}) {
    const photoIds = fields.photoIds ?? [(await uploadPhoto()).json().id];
    const place = { name: 'Crique de Moréac', category: 'beach', lat: 47.62, lon: -2.79 };
    return sendRequest('POST', '/places', { ...place, photoIds, ...fields });
  }

  return {
    ...user,
    sendRequest,
    uploadPhoto,
    submitPlace,
    listItems: async (url: string) => (await sendRequest('GET', url)).json().items,
    writeReview: (placeId: string, fields: object = {}) =>
      sendRequest('POST', `/places/${placeId}/reviews`, { rating: 5, text: 'Superbe.', ...fields }),
    castVote: (targetType: string, targetId: string, kind: string) =>
      sendRequest('POST', '/votes', { targetType, targetId, kind }),
  };
}

export function createContributors(backend: TestBackend, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createContributor(backend)));
}

/** Lists the stored files of `photoId`, relative to the storage directory. */
export async function listPhotoFiles({ storageDirectory }: TestBackend, photoId: string) {
  const paths = await readdir(storageDirectory, { recursive: true });
  return paths.filter((path) => path.includes(photoId));
}
