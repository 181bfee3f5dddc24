import { RELEVANCE_BONUSES } from '@vadrouille/domain/places/ranking';
import { CATEGORY_WORDS } from '@vadrouille/domain/search/category-words';
import { extractSearchTerms } from '@vadrouille/domain/search/search-terms';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { buildRelevanceQueries, POPULARITY_BAND_BOUNDS } from './place-relevance';
import { IS_SAMPLED, listPlacesByRelevance } from './place-relevance.repository';
import { findBestCorrection } from './query-correction.repository';
import { indexPlaces } from './search-index.repository';

const { database } = await startFileBackend();

// Every place is in the sample, so a text with a few matches is broad.
const { rows: sampledRows } = await sql<{ id: string }>`
  SELECT id FROM generate_series(1, 20000) AS index, CAST('00000000-0000-4000-8000-' || left(md5(index::text), 12) AS uuid) AS id
  WHERE ${IS_SAMPLED} LIMIT 150`.execute(database);

const places = fc
  .sample(
    fc.record({
      name: fc.constantFrom(
        'Moulin',
        'Moulins',
        'Moulin Neuf',
        'Moulinet',
        'Vieux Moulin',
        'Château Saint-Martin',
        'Châteauneuf',
        'Sainte-Marie',
        'Mou',
      ),
      category: fc.constantFrom('trail', 'castle', 'monument', 'market'),
      commune: fc.constantFrom('Moulins', 'Vannes', 'Saintes', 'Castres'),
      departmentCode: fc.constantFrom('56', '39'),
      notability: fc.constantFrom(0, 250, 350, 550, ...POPULARITY_BAND_BOUNDS),
      communityScore: fc.constantFrom(-1, 0, 49, 50),
    }),
    { seed: 1, numRuns: sampledRows.length },
  )
  .map((values, index) => ({
    ...values,
    ...sampledRows[index],
    lon: 2,
    lat: 46,
    status: 'published',
    source: values.notability < 100 ? 'community' : 'catalogue',
  }));
await database.insertInto('places').values(places).execute();
const getIds = (items) => items.map(({ id }) => id);
await indexPlaces(database, getIds(places));

async function listExpectedIds(text) {
  const queries = buildRelevanceQueries(text.split(' '));
  const bonuses = Object.entries(RELEVANCE_BONUSES).map(
    ([name, points]) => sql`(search_vector @@ ${queries[name]}::tsquery)::integer * ${points}`,
  );
  const { rows } = await sql`
    SELECT id FROM places WHERE search_vector @@ ${queries.match}::tsquery
    ORDER BY popularity + ${sql.join(bonuses, sql` + `)} DESC, id DESC`.execute(database);
  return getIds(rows);
}

it.each(['m', 'mou', 'moulin', 'moulins', 'moulin n', 'chateau', 'st', 'vannes', 'castle vannes'])(
  'ranks %j by band as a sort of every match does, with or without a filter',
  async (text) => {
    const expectedIds = await listExpectedIds(text);
    expect(expectedIds.length).toBeGreaterThan(7);
    for (const filter of [{}, { bbox: [0, 40, 10, 50] }]) {
      const criteria = { ...filter, words: text.split(' ') };
      const ids = [];
      for (let after; ids.length < expectedIds.length;) {
        const rows = await listPlacesByRelevance(database, criteria, { after, rowCount: 7 });
        ids.push(...getIds(rows));
        after = [rows.at(-1).sortKey, rows.at(-1).id];
      }
      expect(ids).toEqual(expectedIds);
    }
  },
);

it('matches each prefix of a term of the name, the commune or the category', async () => {
  for (const word of ['chateauneuf', 'castre', 'monument', 'moulinet', 'randonnee', 'sainte']) {
    for (let length = 1; length <= word.length; length += 1) {
      const prefix = word.slice(0, length);
      const expectedPlaces = places.filter(({ name, commune, category }) =>
        extractSearchTerms(`${name} ${commune} ${CATEGORY_WORDS[category]}`).some((term) =>
          term.startsWith(prefix),
        ),
      );
      const rows = await listPlacesByRelevance(database, { words: [prefix] }, { rowCount: 200 });
      expect(getIds(rows).sort(), prefix).toEqual(getIds(expectedPlaces).sort());
    }
  }
});

it.each([
  [['moulin neu', 'sainte marie', 'vieux vannes', 'xylophone']],
  [['xylophone', 'vanne castl', 'castr', 'vann']],
])('chooses the one of %j that has the most relevant match', async (texts) => {
  const candidates = texts.map((text) => text.split(' '));
  for (const criteria of [{}, { category: ['market'] }, { lesserKnown: true }]) {
    const corrections = await Promise.all(
      candidates.map(async (words) => ({
        words,
        rows: await listPlacesByRelevance(database, { ...criteria, words }, { rowCount: 5 }),
      })),
    );
    const getScore = ({ rows }) => rows[0]?.sortKey ?? -1000;
    const [expected] = corrections.sort((left, right) => getScore(right) - getScore(left));

    expect(await findBestCorrection(database, criteria, { candidates, rowCount: 5 })).toEqual(
      expected,
    );
  }
});
