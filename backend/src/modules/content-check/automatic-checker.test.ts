import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { drawLandscape } from '../../../../dev/server/contributions/draw-landscape';
import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { createJpeg } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { describeWithRealFiles } from '../../../../test/real-files';
import { computeUnsafeProbability } from '../../infrastructure/images/image-classifier';
import { checkSubmission } from '../submissions/submission-check.jobs';
import { automaticChecker } from './automatic-checker';

vi.mock('../../infrastructure/images/image-classifier', { spy: true });

const backend = await startFileBackend({ submissionChecker: automaticChecker });
const { database, server } = backend;

describe('rules', () => {
  it.each([
    [
      { name: 'Ploumanac’h', text: 'Suuuuper !!! 😍 Eau claire.Frais le matin, 3.5 km/h.' },
      'approve',
    ],
    [
      { name: 'Wolfsschlucht', text: 'Au bout du cul-de-sac, du fromage râpé et un p’tit café.' },
      'approve',
    ],
    [{ name: 'Citadelle de Bitche', text: 'Grab a bite before the GR20.' }, 'approve'],
    [{ text: 'Cheap watches at https://shop.example/now' }, 'reject', 'spam_link'],
    [{ name: 'Promo sur example.com' }, 'reject', 'spam_link'],
    [{ text: 'Hahaha' }, 'approve'],
    [{ text: 'Héhéhé, mdrrr.' }, 'approve'],
    [{ text: 'Cheap watches at hahaha.com' }, 'reject', 'spam_link'],
    [{ name: 'Hahaha' }, 'reject', 'gibberish'],
    [{ name: 'asdfghjkl' }, 'reject', 'gibberish'],
    [{ name: 'aaaaaaaa' }, 'reject', 'gibberish'],
    [{ name: '1234 !!' }, 'reject', 'gibberish'],
    [{ text: 'xkcdqz wrtpsd zzkqj' }, 'reject', 'gibberish'],
    [{ text: 'Quel endroit de MERDE.' }, 'review', 'profanity'],
    [{ name: 'Fucking great beach' }, 'review', 'profanity'],
    [{ name: 'PLAGE CONLAU', nearbyPlaceNames: ['Plage de Conleau'] }, 'reject', 'duplicate'],
    [{ name: 'Conleau beach', nearbyPlaceNames: ['Plage de Conleau'] }, 'reject', 'duplicate'],
    [
      { name: 'Plage des Pins', nearbyPlaceNames: ['Plage de Conleau'] },
      'review',
      'possible_duplicate',
    ],
    [
      { name: 'Lac Blanc supérieur', nearbyPlaceNames: ['Lac Blanc'] },
      'review',
      'possible_duplicate',
    ],
  ])('gives %j the verdict %s', async (content, verdict, ...reasons) => {
    expect(await automaticChecker.checkContent(content)).toEqual({ verdict, reasons });
  });
});

describe('submissions', () => {
  let submissionCount = 0;

  async function submitPhoto(file) {
    const user = await createContributor(backend);
    const photoIds = [(await user.uploadPhoto({ file })).json().id];
    await user.submitPlace({ photoIds, lat: 46 + submissionCount++ / 10, lon: 2 });
    await backend.runPendingJobs();
    return (await user.listItems('/me/submissions'))[0];
  }

  it('publishes an original photo, and hides a resized copy and a blank one', async () => {
    const file = await drawLandscape('original');
    const copy = await sharp(file).resize(700).jpeg({ quality: 60 }).toBuffer();

    expect(await submitPhoto(file)).toMatchObject({ status: 'published', reasons: [] });
    expect(await submitPhoto(copy)).toMatchObject({ status: 'pending', reasons: ['reused_photo'] });
    expect(await submitPhoto(await createJpeg())).toMatchObject({
      status: 'pending',
      reasons: ['blank_photo'],
    });
  });

  it('hides a photo that the classifier finds unsafe, or cannot classify', async () => {
    computeUnsafeProbability.mockResolvedValueOnce(0.9).mockRejectedValueOnce(new Error('Timeout'));

    expect(await submitPhoto()).toMatchObject({ status: 'pending', reasons: ['unsafe_photo'] });
    expect(await submitPhoto()).toMatchObject({ status: 'pending', reasons: ['check_failed'] });
  });

  it('publishes only one of two identical places that are checked concurrently', async () => {
    const users = await createContributors(backend, 2);
    const responses = await Promise.all(users.map((user) => user.submitPlace()));

    await Promise.all(responses.map((response) => checkSubmission(backend, response.json().id)));

    const lists = await Promise.all(users.map((user) => user.listItems('/me/submissions')));
    expect(lists.map(([{ status }]) => status).sort()).toEqual(['published', 'rejected']);
  });
});

it('applies the same checks to added photos and to reviews', async () => {
  const user = await createContributor(backend);
  const { id: placeId } = await insertPlace(database);
  const hidden = { status: 'hidden', hiddenReason: 'check' };

  const photo = (await user.uploadPhoto({ placeId, file: await createJpeg() })).json();
  const spamResponse = await user.writeReview(placeId, { text: 'See www.example.org' });
  const review = (await user.writeReview(placeId, { text: 'Shitty path.' })).json();

  expect(photo).toMatchObject({ ...hidden, checkReasons: ['blank_photo'] });
  expect(spamResponse.json().error.fields).toEqual({ text: 'spam_link' });
  expect(review).toMatchObject({ ...hidden, checkReasons: ['profanity'] });
  expect((await server.inject(`/places/${placeId}`)).json()).toMatchObject({
    ratingCount: 0,
    thumbnailUrl: null,
    popularity: 0,
  });
  const response = await user.sendRequest('PATCH', `/reviews/${review.id}`, {
    text: 'Muddy path.',
  });
  expect(response.json()).toMatchObject({ status: 'visible', checkReasons: [] });
});

it('publishes one of six simultaneous uploads of a picture', async () => {
  const file = await drawLandscape('simultaneous');
  const users = await createContributors(backend, 6);
  const places = await Promise.all(users.map(() => insertPlace(database)));
  // No upload is stored until all have searched for the picture.
  let resolveProbability;
  const promise = new Promise((resolve) => (resolveProbability = resolve));
  for (const user of users) {
    computeUnsafeProbability.mockImplementationOnce(() => {
      if (user === users.at(-1)) resolveProbability(0);
      return promise;
    });
  }

  const responses = await Promise.all(
    users.map((user, index) => user.uploadPhoto({ placeId: places[index].id, file })),
  );

  const reasons = responses.map((response) => response.json().checkReasons.join());
  expect(reasons.sort()).toEqual(['', ...Array(5).fill('reused_photo')]);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'real photos', (directory) => {
  it('approves every one', async () => {
    const photoDirectory = path.join(directory, 'photos');
    const names = (await readdir(photoDirectory)).filter((name) => name.endsWith('.jpg'));
    const contents = await Promise.all(
      names.map((name) => readFile(path.join(photoDirectory, name))),
    );
    const photos = contents.map((content) => ({ content, isReused: false }));

    expect(photos).not.toHaveLength(0);
    expect(await automaticChecker.checkContent({ photos })).toEqual({
      verdict: 'approve',
      reasons: [],
    });
  });
});
