import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getNames, getPage } from '../../../../test/list-requests';
import { replaceTowns } from '../towns/towns.repository';
import { indexPlaces } from './search-index.repository';

const { database, server } = await startFileBackend();

for (const [name, category, commune, notability, departmentCode] of [
  ['Château de Chambord', 'castle', 'Chambord', 900],
  ["Château d'Annecy", 'castle', 'Annecy', 550],
  ["Palais de l'Isle", 'monument', 'Annecy', 600],
  ["Lac d'Annecy", 'lake', 'Annecy', 800],
  ['Basilique du Sacré-Cœur', 'monument', 'Paris', 900],
  ['Cathédrale Notre-Dame de Paris', 'monument', 'Paris', 980],
  ['Notre-Dame', 'monument', 'Gap', 20],
  ["Pont d'Arc", 'natural_site', "Vallon-Pont-d'Arc", 700],
  ['Le Mont-Saint-Michel', 'village', 'Le Mont-Saint-Michel', 900],
  ['Abbaye du Mont-Saint-Michel', 'monument', 'Le Mont-Saint-Michel', 920],
  ['Sainte-Chapelle', 'monument', 'Paris', 850],
  ['Petite France', 'monument', 'Strasbourg', 700],
  ['Saut du Doubs', 'waterfall', 'Villers-le-Lac', 600],
  ['Cascades du Hérisson', 'waterfall', 'Bonlieu', 650, '39'],
  ['La Cascade', 'waterfall', 'Gap', 10],
  ['Conleau', 'beach', 'Vannes', 200, '56'],
  ['Remparts de Vannes', 'monument', 'Vannes', 500, '56'],
  ['Plage de la Croisette', 'beach', 'Cannes', 500, '06'],
  ['Pont du Gard', 'monument', 'Vers-Pont-du-Gard', 900],
  ['Port Racine', 'monument', 'La Hague', 300, '50'],
  ['Fort Saint-Jean', 'castle', 'Marseille', 500],
  ['Marché des Lices', 'market', 'Rennes', 300],
  ['Abbaye Saint-Vanne', 'monument', 'Verdun', 520],
  ['Lyons-la-Forêt', 'village', 'Lyons-la-Forêt', 750],
  ['Opéra de Lyon', 'monument', 'Lyon', 700],
  ['Tour Eiffel', 'monument', 'Paris', 950],
  ['Cathédrale Notre-Dame de Laon', 'monument', 'Laon', 720],
  ['Avallon', 'village', 'Avallon', 730],
  ["Tour d'Avalon", 'castle', 'Pontcharra', 70],
  ['GR 20', 'trail', 'Calenzana', 700],
]) {
  await insertPlace(database, { name, category, commune, notability, departmentCode });
}

const searchNames = (q) => getNames(server, { q });

describe('matching', () => {
  it.each([
    ['Château de Chambord', ['chateau', 'CHÂTEAU', 'château'.normalize('NFD'), 'châteaux']],
    ['Basilique du Sacré-Cœur', ['sacre coeur', 'Sacré-Cœur']],
    ["Pont d'Arc", ["pont d'arc", 'pont d’arc', 'pont d arc', 'le pont de arc']],
    ['Abbaye du Mont-Saint-Michel', ['st michel', 'saint-michel', 'St. Mich']],
    ['Sainte-Chapelle', ['ste', 'sainte', 'ste chapelle']],
    ['Saut du Doubs', ['Villers-le-Lac', 'villers le lac']],
    ['Conleau', ['plage vannes', 'beaches in vannes', 'vannes plages']],
    ['GR 20', ['gr20', 'GR 20']],
    ['Tour Eiffel', ['tour eiffel', 'eiffel tower']],
    ['Cascades du Hérisson', ['cascade jura', 'waterfalls in the Jura', 'jura']],
    ['Conleau', ['plage morbihan', 'plages de Bretagne', 'brittany beaches']],
  ])('puts %s first in the same list for %j', async (expectedName, queries) => {
    const [firstList, ...otherLists] = await Promise.all(queries.map(searchNames));

    expect(firstList[0]).toBe(expectedName);
    for (const list of otherLists) expect(list).toEqual(firstList);
  });

  it('finds the places of an outlined region, unless the text is the name of another', async () => {
    for (const [name, lon, lat] of [
      ['Halle de Luchon', 0.59, 42.79],
      ['Marché Pyrénées', 2.39, 48.87],
      ['Halles de Tours', 0.68, 47.39],
    ]) {
      await insertPlace(database, { name, category: 'market', lon, lat });
    }

    expect(await searchNames('Marché Pyrénées')).toEqual(['Marché Pyrénées']);
    expect(await searchNames('marchés des Pyrénées')).toEqual(['Halle de Luchon']);
    expect(await searchNames('markets in the Loire Valley')).toEqual(['Halles de Tours']);
  });

  it('treats only the last word as a prefix', async () => {
    expect(await searchNames('chambord cha')).toEqual(['Château de Chambord']);
    expect((await getPage(server, { q: 'cha chambord' })).reading.parts[0]).toMatchObject({
      label: 'cha',
      isDropped: true,
    });
  });

  it('matches a department or region by its whole name only', async () => {
    expect(await searchNames('alpes maritimes')).toEqual(['Plage de la Croisette']);
    expect(await searchNames('maritimes')).toEqual([]);
  });

  it('does not shorten or expand an unfinished word', async () => {
    expect(await searchNames('mars')).toEqual(['Fort Saint-Jean']);
    expect(await searchNames('st')).toEqual(
      expect.arrayContaining(['Petite France', 'Fort Saint-Jean']),
    );
    expect((await searchNames('la'))[0]).toBe("Lac d'Annecy");
  });

  it.each(['%', '_', '\\', ':*', '&', '\0', '🏰'])('matches nothing for %j', async (q) => {
    expect(await getPage(server, { q })).toEqual({ items: [], nextCursor: null });
  });

  it('accepts a query of stop words or spaces', async () => {
    expect(await searchNames('de la')).toContain("Lac d'Annecy");
    expect(await searchNames('  ')).toEqual(await getNames(server, {}));
  });
});

describe('relevance', () => {
  it.each([
    ['annecy', ["Lac d'Annecy", "Château d'Annecy", "Palais de l'Isle"]],
    ['mont st michel', ['Le Mont-Saint-Michel', 'Abbaye du Mont-Saint-Michel']],
    [
      'notre dame',
      ['Cathédrale Notre-Dame de Paris', 'Cathédrale Notre-Dame de Laon', 'Notre-Dame'],
    ],
    [
      'cathedrale notre dame de la',
      ['Cathédrale Notre-Dame de Laon', 'Cathédrale Notre-Dame de Paris'],
    ],
    ['lyon', ['Opéra de Lyon', 'Lyons-la-Forêt']],
    ['vannes', ['Remparts de Vannes', 'Abbaye Saint-Vanne', 'Conleau']],
    ['cascade', ['Cascades du Hérisson', 'Saut du Doubs', 'La Cascade']],
    ['waterfall', ['Cascades du Hérisson', 'Saut du Doubs', 'La Cascade']],
  ])('orders the matches of %j', async (q, expected) => {
    expect(await searchNames(q)).toEqual(expected);
  });

  it('is overridden by an explicit sort', async () => {
    expect(await getNames(server, { q: 'annecy', sort: 'popularity' })).toEqual([
      "Lac d'Annecy",
      "Palais de l'Isle",
      "Château d'Annecy",
    ]);
  });
});

describe('typo correction', () => {
  it.each([
    ['a deletion', 'chambrd', 'chambord'],
    ['an insertion', 'chammbord', 'chambord'],
    ['a swap', 'hcambord', 'chambord'],
    ['a substitution', 'chanbord', 'chambord'],
    ['two misspelled words', 'chatau de chanbord', 'chateau de chambord'],
    ['a misspelled stop word', 'chateau ed chambord', 'chateau de chambord'],
    ['a typo before an unfinished word', 'chatau de chamb', 'chateau de chamb'],
    ['a typo in an unfinished word', 'chanbo', 'chambo'],
    ['a typo that is another real word', 'port du gard', 'pont du gard'],
    ['an ambiguous typo, by its context', 'remparts gannes', 'remparts vannes'],
    ['a misspelled category word', 'waterfal doubs', 'waterfall doubs'],
    ['a missing apostrophe', 'lac dannecy', 'lac annecy'],
  ])('corrects %s', async (_title, q, correctedQuery) => {
    const expectedPage = await getPage(server, { q: correctedQuery });

    expect(expectedPage.items).toHaveLength(1);
    expect(expectedPage).not.toHaveProperty('correctedQuery');
    expect(await getPage(server, { q })).toEqual({ ...expectedPage, correctedQuery });
  });

  it('chooses the correction that matches under the filters', async () => {
    const page = await getPage(server, { q: 'gannes', category: 'monument' });

    expect(page.correctedQuery).toBe('vannes');
  });

  it.each([
    ['a text that only the filters exclude', { q: 'cannes', category: 'monument' }],
    ['a number', { q: 'gr 10' }],
    ['an unrelated word', { q: 'xylophone' }],
  ])('does not correct %s', async (_title, query) => {
    expect(await getPage(server, query)).toEqual({ items: [], nextCursor: null });
  });

  it.each(['relevance', 'popularity'])(
    'keeps the correction on later pages by %s',
    async (sort) => {
      expect(await getAllItems(server, { q: 'anecy', sort, limit: '2' })).toEqual(
        await getAllItems(server, { q: 'annecy', sort }),
      );
    },
  );

  it('suggests a popular name without applying it when the text has a match', async () => {
    const page = await getPage(server, { q: 'avalon' });

    expect(page).toMatchObject({ items: [{ name: "Tour d'Avalon" }], suggestedQuery: 'Avallon' });
    expect(page).not.toHaveProperty('correctedQuery');
    expect(await getPage(server, { q: 'plage vannes' })).not.toHaveProperty('suggestedQuery');
  });
});

it('searches a category around a town that has no such place', async () => {
  await replaceTowns(database, [
    { id: 1, name: 'Grenoble', lon: 5.72, lat: 45.19, population: 160_000 },
  ]);
  for (const [name, lat, notability] of [
    ['Cuves de Sassenage', 45.21, 300],
    ['Gouffre Berger', 45.22, 200],
    ['Choranche', 44.6, 350],
  ]) {
    await insertPlace(database, { name, category: 'cave', lon: 5.65, lat, notability });
  }
  const query = { q: 'caves in Grenoble', limit: '1' };

  const items = await getAllItems(server, query);

  expect(items.map(({ name }) => name)).toEqual(['Cuves de Sassenage', 'Gouffre Berger']);
  expect((await getPage(server, query)).aroundTown).toBe('Grenoble');
});

it('reads the name of a travel region as its filter, in the list and on the map', async () => {
  const { id } = await insertPlace(database, { name: 'Lac de Gaube', lon: -0.14, lat: 42.83 });
  const q = 'lac Pyrénées';

  expect(await searchNames(q)).toEqual(['Lac de Gaube']);
  const { items } = await getPage(server, { q, bbox: '-5,41,10,51', zoom: '5' }, '/clusters');
  expect(items).toMatchObject([{ id, placeCount: 1 }]);
});

describe('indexing', () => {
  it('finds a place only while it is published, also through a correction', async () => {
    const { id } = await insertPlace(database, { name: 'Gouffre de Padirac', status: 'pending' });
    expect(await searchNames('padirac')).toEqual([]);
    expect(await getPage(server, { q: 'padirak' })).toEqual({ items: [], nextCursor: null });

    await database.updateTable('places').set('status', 'published').where('id', '=', id).execute();

    expect(await searchNames('padirak')).toEqual(['Gouffre de Padirac']);
  });

  it('finds a renamed place by its new name only', async () => {
    const { id } = await insertPlace(database, { name: 'Étang de Thau' });
    await database
      .updateTable('places')
      .set('name', 'Étang de Berre')
      .where('id', '=', id)
      .execute();

    await indexPlaces(database, [id]);

    expect(await searchNames('berre')).toEqual(['Étang de Berre']);
    expect(await searchNames('thau')).toEqual([]);
  });
});
