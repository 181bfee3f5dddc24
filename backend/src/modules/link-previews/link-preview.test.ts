import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createDatabase } from '../../infrastructure/database/database';

const webDirectory = fileURLToPath(new URL('../../../../frontend/public', import.meta.url));
const backend = await startFileBackend({ webDirectory, publicUrl: 'https://example.org/' });
const { server, database } = backend;

it('describes a place in the preferred language, with its cover photo', async () => {
  const { id } = await insertPlace(database, { descriptionFr: 'Un lac', descriptionEn: 'A lake' });
  const photo = await insertPhoto(backend, { placeId: id });
  await database.updateTable('places').set({ coverPhotoId: photo.id }).execute();

  const { body } = await server.inject(`/place/${id}?source=message`);
  const headers = { 'accept-language': 'en-GB,fr;q=0.5' };

  expect(body).toContain('<title>Lac Vert · Vadrouille</title>');
  expect(body).toContain('"og:description" content="Un lac"');
  expect(body).toContain(`"og:url" content="https://example.org/place/${id}"`);
  expect(body).toContain(`"og:image" content="https://example.org/photos/${photo.id}/full.jpg"`);
  expect((await server.inject({ url: `/place/${id}`, headers })).body).toContain('"A lake"');
});

it('escapes the texts, and uses the default image without a photo', async () => {
  const text = '"></title><script>$&';
  const { id } = await insertPlace(database, { name: text, descriptionFr: text });

  const { body } = await server.inject(`/place/${id}`);

  expect(body).not.toContain('<script>');
  expect(body).toContain('"og:title" content="&quot;&gt;&lt;/title&gt;&lt;script&gt;$&amp;"');
  expect(body).toContain('"og:image" content="https://example.org/link-preview.png"');
  expect((await server.inject('/link-preview.png')).headers['content-type']).toBe('image/png');
});

it('serves the plain page for an unpublished place, and during a database outage', async () => {
  const { id } = await insertPlace(database, { status: 'rejected' });
  const disconnectedBackend = await startTestBackend({
    webDirectory,
    database: createDatabase(`postgres:///none?host=${backend.storageDirectory}`),
  });

  for (const { server } of [backend, disconnectedBackend]) {
    const response = await server.inject(`/place/${id}`);
    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(/Lac Vert|og:/);
  }
});
