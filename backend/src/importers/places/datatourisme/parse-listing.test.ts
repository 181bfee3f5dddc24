import { describe, expect, it } from 'vitest';

import { createDataDirectory } from '../../../../../test/factories/data-directory-factory';
import { formatListings } from '../../../../../test/factories/listing-factory';
import { cleanSourceRows } from '../../sources/clean-source-rows';
import { parseSourceFile } from '../../sources/parse-source-file';

const MARKET = { name: 'Marché du Bourg', classes: ['EntertainmentAndEvent', 'Market'] };

async function parseListing(listing, options) {
  const directory = await createDataDirectory({ 'a.csv': formatListings([listing], options) });
  let reason;
  const [row] = cleanSourceRows(
    await parseSourceFile(`${directory}/a.csv`),
    (_position, rejection) => {
      reason = rejection.reason;
    },
  );
  return row?.record ?? reason;
}

function listWeeklyDates(firstDate, weekCount) {
  return Array.from({ length: weekCount }, (_value, index) => {
    const date = new Date(Date.parse(firstDate) + index * 7 * 86_400_000)
      .toISOString()
      .slice(0, 10);
    return `${date}<->${date}`;
  }).join('|');
}

it.each([true, false])('reads a sight, with hasPeriods %s', async (hasPeriods) => {
  const listing = {
    id: 'abc',
    name: 'Le jardin des Cimes - Annecy',
    labels: 'Jardin remarquable#Ministère|Tourisme & Handicap moteur#|Plus Beaux Villages#',
    contacts: 'J. Martin#06 39 98 12 34#j@example.org#https://cimes.example.org/',
    description: 'Un jardin alpin. Réservez au 06 39 98 12 34.',
  };
  const record = await parseListing(listing, { hasPeriods });

  expect(record).toMatchObject({
    id: 'datatourisme:abc',
    name: 'Jardin des Cimes',
    category: 'natural_site',
    commune: 'Annecy',
    descriptionFr: 'Un jardin alpin.',
    labels: ['remarkable_garden'],
    practicalInfo: { websiteUrl: 'https://cimes.example.org/', wheelchairAccess: 'yes' },
    credit: 'Office du Lac, 2026-03-04',
    attribution: 'DATAtourisme, Licence Ouverte 2.0',
    url: 'https://data.datatourisme.fr/13/abc',
  });
  expect(JSON.stringify(record)).not.toMatch(/39 98|@|Martin/);
});

it.each([
  ['Cité médiévale du Grand-Bornand', 'Le Grand-Bornand', 'village'],
  ['Annecy, Petite Cité de Caractère®', 'Annecy', 'village'],
  ['Visite guidée de la grotte des Fées', 'Grotte des Fées', 'cave'],
  ['Ruines du château de Thol', 'Ruines du château de Thol', 'castle'],
  ["Table d'orientation du Semnoz", "Table d'orientation du Semnoz", 'panorama'],
])('names and classifies %j', async (rawName, name, category) => {
  expect(await parseListing({ name: rawName })).toMatchObject({ name, category });
});

it.each([
  { name: 'Château des Anges', classes: ['CulturalSite', 'Accommodation'] },
  { name: 'Gymnase Jean-Moulin', classes: ['SportsAndLeisurePlace'] },
  { name: 'Galerie des Arts', classes: ['CulturalSite', 'Museum'] },
  { name: 'Savonnerie du Lac', classes: ['CulturalSite', 'Store'] },
  { name: 'Nuit du musée', classes: ['CulturalSite', 'EntertainmentAndEvent'] },
  { ...MARKET, periods: '2026-07-04<->2026-07-05' },
  { ...MARKET, name: 'Marché de Noël', periods: '2026-11-20<->2026-12-31' },
  { ...MARKET, periods: '2026-01-01<->2026-12-31', description: 'Le premier samedi du mois.' },
])('leaves out $name $periods', async (listing) => {
  expect(await parseListing(listing)).toBe('not_a_destination');
});

describe('markets', () => {
  const allYear = '2026-01-01<->2026-12-31';

  it.each([
    [[3], undefined, { periods: allYear, name: 'Marché du Bourg - Mercredi' }],
    [
      [2, 3, 5, 6],
      undefined,
      { periods: allYear, description: 'Du mardi au samedi, sauf le jeudi.' },
    ],
    [[7], 'Apr 05-Oct 25: Su', { periods: '2026-04-05<->2026-10-25', description: 'Le dimanche.' }],
    [[4], 'Jul 02-Aug 27: Th', { periods: listWeeklyDates('2026-07-02', 9) }],
    [[1], undefined, { periods: listWeeklyDates('2026-10-05', 12) }],
  ])('reads weekdays %j and season %s', async (weekdays, openingHours, listing) => {
    const record = await parseListing({ ...MARKET, ...listing });
    expect(record).toMatchObject({ name: 'Marché du Bourg', marketWeekdays: weekdays });
    expect(record.practicalInfo.openingHours).toBe(openingHours);
  });
});
