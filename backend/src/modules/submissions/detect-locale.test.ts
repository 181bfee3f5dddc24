import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { up } from '../../infrastructure/database/migrations/0026-tombstones';
import { detectLocale } from './detect-locale';

const FRENCH_TEXT = 'Une crique abritée du vent, accessible à marée basse.';
const ENGLISH_TEXT = 'Quiet beach near Saint-Jean-de-Luz';

const backend = await startFileBackend();
const { database } = backend;

async function submitDescription(description) {
  const author = await createContributor(backend, { locale: 'en' });
  return (await author.submitPlace({ description })).json().id;
}

function getDescriptions(id) {
  return database
    .selectFrom('places')
    .select(['descriptionFr', 'descriptionEn'])
    .where('id', '=', id)
    .executeTakeFirst();
}

it.each([
  ['Très belle vue', 'en', 'fr'],
  ['petite cascade sympa', 'en', 'fr'],
  ['TRÈS JOLIE PLAGE', 'en', 'fr'],
  [ENGLISH_TEXT, 'fr', 'en'],
  ['Nice walk from Col de la Croix de Fer to Lac de Grand Maison', 'fr', 'en'],
  ['Parking', 'fr', 'fr'],
  ['', 'en', 'en'],
])('detects %j with the fallback %s as %s', async (text, fallbackLocale, expected) => {
  expect(await detectLocale(text, fallbackLocale)).toBe(expected);
});

it('stores a French description typed in the English app as French', async () => {
  const id = await submitDescription(FRENCH_TEXT);

  expect(await getDescriptions(id)).toEqual({ descriptionFr: FRENCH_TEXT, descriptionEn: null });
});

it('migrates the descriptions stored under the wrong language', async () => {
  const frenchId = await submitDescription(FRENCH_TEXT);
  const englishId = await submitDescription(ENGLISH_TEXT);
  await database
    .updateTable('places')
    .set({ descriptionFr: null, descriptionEn: FRENCH_TEXT })
    .where('id', '=', frenchId)
    .execute();
  await sql`DROP TABLE tombstones`.execute(database);

  await up(database);

  expect(await getDescriptions(frenchId)).toEqual({
    descriptionFr: FRENCH_TEXT,
    descriptionEn: null,
  });
  expect(await getDescriptions(englishId)).toEqual({
    descriptionFr: null,
    descriptionEn: ENGLISH_TEXT,
  });
});
