import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PHOTO_MAX_BYTES, UPLOAD_MAX_BYTES } from '@vadrouille/domain/photos/photo';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributors, listPhotoFiles } from '../../../../test/contribution-client';
import { createJpeg } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { describeWithRealFiles } from '../../../../test/real-files';
import { expireUnattachedPhotosJob } from './photo-deletion.service';

const backend = await startFileBackend();
const { database, server, clock } = backend;
const [author, otherUser] = await createContributors(backend, 2);
const { id: placeId } = await insertPlace(database);

afterEach(() => clock.setNow(null));

async function readStoredFiles(photoId) {
  const paths = await listPhotoFiles(backend, photoId);
  expect(paths).toHaveLength(2);
  return Promise.all(paths.map((file) => readFile(path.join(backend.storageDirectory, file))));
}

async function expectNoMetadata(photoId) {
  for (const content of await readStoredFiles(photoId)) {
    const { exif, xmp, iptc, icc, orientation } = await sharp(content).metadata();
    expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
    expect(content.includes('image.jpg')).toBe(false);
  }
}

describe('POST /photos', () => {
  it('stores a rotated, geotagged 12-megapixel photo upright, small and without metadata', async () => {
    const raw = { width: 1344, height: 1008, channels: 3 };
    const file = await sharp(randomBytes(1344 * 1008 * 3), { raw })
      .resize(4032, 3024, { kernel: 'nearest' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 37/1 0/1' } })
      .jpeg()
      .toBuffer();

    const photo = (await author.uploadPhoto({ file, placeId })).json();

    expect(photo).toMatchObject({
      width: 1536,
      height: 2048,
      status: 'visible',
      userId: author.id,
    });
    const response = await server.inject(photo.url);
    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
    await expectNoMetadata(photo.id);
  });

  it('keeps one row and one pair of files when an upload is repeated, even concurrently', async () => {
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => author.uploadPhoto({ id, placeId })));
    const expectedFiles = await readStoredFiles(id);
    responses.push(await author.uploadPhoto({ id: id.toUpperCase(), placeId }));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body)).size).toBe(1);
    expect((await otherUser.uploadPhoto({ id })).json().error.code).toBe('id_in_use');
    expect(Buffer.concat(await readStoredFiles(id)).equals(Buffer.concat(expectedFiles))).toBe(
      true,
    );
  });

  it('serves an unattached upload to its author only', async () => {
    const { url } = (await author.uploadPhoto()).json();

    const { statusCode, headers } = await author.sendRequest('GET', url);

    expect([statusCode, headers['cache-control']]).toEqual([200, 'no-store']);
    expect((await otherUser.sendRequest('GET', url)).statusCode).toBe(404);
    expect((await backend.server.inject(url)).statusCode).toBe(404);
  });

  it('keeps two different files with the same name', async () => {
    const first = (await author.uploadPhoto({ placeId, file: await createJpeg(300, 200) })).json();
    const second = (await author.uploadPhoto({ placeId, file: await createJpeg(400, 200) })).json();

    const getWidth = async ({ url }) =>
      (await sharp((await server.inject(url)).rawPayload).metadata()).width;
    expect([await getWidth(first), await getWidth(second)]).toEqual([300, 400]);
  });

  it.each([
    ['required', async () => Buffer.alloc(0)],
    ['unsupported_format', async () => Buffer.from('not an image')],
    ['unsupported_format', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['corrupt_image', async () => (await createJpeg()).subarray(0, 1500)],
    [
      'too_many_pixels',
      async () => {
        const file = await createJpeg();
        // The frame header contains the height and the width, here 30,000 each.
        file.writeUInt32BE(0x75307530, file.indexOf('ffc0', 0, 'hex') + 5);
        return file;
      },
    ],
  ])('returns 422 with %s', async (code, createFile) => {
    const response = await author.uploadPhoto({ file: await createFile() });

    expect([response.statusCode, response.json().error.fields]).toEqual([422, { file: code }]);
  });

  it('rejects an oversized file, a malformed body and an unknown place', async () => {
    const postBody = (contentType, payload) =>
      server.inject({
        method: 'POST',
        url: '/photos',
        headers: { ...author.headers, 'content-type': contentType },
        payload,
      });
    const responses = [
      await author.uploadPhoto({ file: Buffer.alloc(UPLOAD_MAX_BYTES + 1) }),
      await postBody('multipart/form-data; boundary=x', Buffer.alloc(2 * UPLOAD_MAX_BYTES)),
      await postBody(
        'multipart/form-data; boundary=x',
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      ),
      await postBody('multipart/form-data', 'no boundary'),
      await postBody('application/json', '{}'),
      await author.uploadPhoto({ placeId: randomUUID() }),
    ];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([413, 413, 422, 422, 422, 404]);
  });

  it('leaves no row or file when the storage fails, so that a retry succeeds', async () => {
    const id = randomUUID();
    vi.spyOn(backend.objectStorage, 'putObject').mockRejectedValueOnce(
      Object.assign(new Error('Storage is unreachable'), { code: 'ECONNREFUSED' }),
    );

    expect((await author.uploadPhoto({ id })).statusCode).toBe(503);
    expect(await listPhotoFiles(backend, id)).toEqual([]);
    expect((await author.uploadPhoto({ id })).statusCode).toBe(201);
    expect(await listPhotoFiles(backend, id)).toHaveLength(2);
  });

  it("leaves no file when the update of the place's statistics fails", async () => {
    const id = randomUUID();
    const place = await insertPlace(database);
    await sql`
      ALTER TABLE places ADD CHECK (id <> ${sql.lit(place.id)} OR cover_photo_id IS NULL)
    `.execute(database);

    expect((await author.uploadPhoto({ id, placeId: place.id })).statusCode).toBe(500);
    expect(await listPhotoFiles(backend, id)).toEqual([]);
  });
});

it('deletes a photo with its files for its author only, and replaces the cover', async () => {
  const place = await insertPlace(database);
  const cover = (await author.uploadPhoto({ placeId: place.id })).json();
  const next = (await author.uploadPhoto({ placeId: place.id })).json();

  expect((await otherUser.sendRequest('DELETE', `/photos/${cover.id}`)).statusCode).toBe(403);
  expect((await author.sendRequest('DELETE', `/photos/${cover.id}`)).statusCode).toBe(204);

  expect((await server.inject(cover.url)).statusCode).toBe(404);
  expect((await server.inject(`/places/${place.id}`)).json().thumbnailUrl).toBe(next.thumbnailUrl);
  await backend.runPendingJobs();
  expect(await listPhotoFiles(backend, cover.id)).toEqual([]);
});

it('expires only the unattached uploads that are older than seven days', async () => {
  const ids = [
    (await author.uploadPhoto()).json().id,
    (await author.uploadPhoto({ placeId })).json().id,
  ];
  clock.setNow(new Date(Date.now() + 86_400_000));
  ids.push((await author.uploadPhoto()).json().id);

  clock.setNow(new Date(Date.now() + 7.5 * 86_400_000));
  await expireUnattachedPhotosJob.run(backend, {}, 1);
  await backend.runPendingJobs();

  const fileLists = await Promise.all(ids.map((id) => listPhotoFiles(backend, id)));
  expect(fileLists.map((files) => files.length)).toEqual([0, 2, 2]);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'photos from phones', (directory) => {
  const uploadSample = async (name) =>
    (await author.uploadPhoto({ file: await readFile(path.join(directory, 'exif', name)) })).json();

  it.each(['HMD_Nokia_8.3_5G.jpg', 'iphone_hdr_NO.jpg'])(
    'strips the metadata of %s',
    async (name) => {
      await expectNoMetadata((await uploadSample(name)).id);
    },
  );

  it('turns every orientation upright', async () => {
    const samples = [];
    for (const orientation of [3, 5, 6]) {
      const photo = await uploadSample(`landscape_${orientation}.jpg`);
      expect(photo.width).toBeGreaterThan(photo.height);
      const [content] = await readStoredFiles(photo.id);
      samples.push(await sharp(content).greyscale().resize(4, 4, { fit: 'fill' }).raw().toBuffer());
    }
    const differences = samples.flatMap((sample) =>
      [...sample].map((value, index) => Math.abs(value - samples[0][index])),
    );
    expect(Math.max(...differences)).toBeLessThan(10);

    const portrait = await uploadSample('portrait_8.jpg');
    expect(portrait.height).toBeGreaterThan(portrait.width);
  });

  it.each(['IMG_5195.HEIC', 'HMD_Nokia_8.3_5G_hdr.heif'])(
    'names the cause for %s',
    async (name) => {
      expect((await uploadSample(name)).error.fields).toEqual({ file: 'unsupported_format' });
    },
  );
});
