import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getNames } from '../../../../test/list-requests';
import { replaceTowns } from '../towns/towns.repository';

const webDirectory = fileURLToPath(new URL('../../../../frontend/public', import.meta.url));
const { database, server } = await startFileBackend({
  webDirectory,
  publicUrl: 'https://example.org/',
});

await replaceTowns(
  database,
  [
    [1, 'Grenoble', 'Isère', 5.72, 45.18, 158_000],
    [2, 'Saint-Pierre-de-Chartreuse', 'Isère', 5.82, 45.34, 1000],
    [3, 'Chartres', 'Eure-et-Loir', 1.49, 48.45, 38_000],
    [4, 'Paris', 'Paris', 2.35, 48.85, 2_100_000],
  ].map(([id, name, department, lon, lat, population]) => ({
    id,
    name,
    department,
    lon,
    lat,
    population,
  })),
);

const [village, summit] = await Promise.all(
  [
    ['Saint-Pierre', 'village', 5.82, 45.34, 900, 500],
    ['Chamechaude', 'natural_site', 5.79, 45.29, 2082, 800],
    ['Cirque de Saint-Même', 'natural_site', 5.89, 45.4, 880, 600],
    ['Grotte fermée', 'cave', 5.8, 45.35, 900, 900, { access: 'closed' }],
    ['Musée de Grenoble', 'museum', 5.73, 45.19, 210, 700, { commune: 'Grenoble' }],
  ].map(([name, category, lon, lat, elevationM, notability, fields]) =>
    insertPlace(database, {
      ...{ name, category, lon, lat, elevationM, notability },
      ...{ departmentCode: '38', department: 'Isère', commune: 'Saint-Pierre-de-Chartreuse' },
      ...fields,
    }),
  ),
);

const getJson = async (url) => (await server.inject(url)).json();
const listEssentials = ({ categories }) =>
  categories.map(({ category, essentials }) => [category, essentials.map(({ name }) => name)]);

describe('GET /places?area', () => {
  it('keeps the places of an outline or a department', async () => {
    expect(await getNames(server, { area: 'chartreuse', sort: 'popularity' })).toEqual([
      'Chamechaude',
      'Cirque de Saint-Même',
      'Saint-Pierre',
    ]);
    expect(await getNames(server, { area: 'isere' })).toHaveLength(4);
    expect(await getNames(server, { area: 'savoie' })).toEqual([]);
  });

  it('rejects an unknown area', async () => {
    expect((await server.inject('/places?area=atlantide')).statusCode).toBe(422);
  });
});

describe('GET /areas/:id', () => {
  it('groups the places that can be visited, and takes the weather of a village', async () => {
    const guide = await getJson('/areas/chartreuse');

    expect(listEssentials(guide)).toEqual([
      ['natural_site', ['Chamechaude', 'Cirque de Saint-Même']],
      ['village', ['Saint-Pierre']],
    ]);
    expect(guide.highlightIds[0]).toBe(summit.id);
    expect(guide.weatherPlace.id).toBe(village.id);
    expect(guide.relatedAreas.map(({ id }) => id)).toEqual(['alpes']);
  });

  it('describes an area without a place', async () => {
    expect(await getJson('/areas/morvan')).toMatchObject({
      area: { name: { fr: 'Morvan' } },
      bbox: null,
      categories: [],
      weatherPlace: null,
    });
  });

  it.each(['/areas/atlantide', '/areas/constructor', '/towns/99'])('has no %s', async (url) => {
    expect((await server.inject(url)).statusCode).toBe(404);
  });
});

describe('GET /towns/:id', () => {
  it('lists the places within 15 km, and takes the weather of the centre', async () => {
    const guide = await getJson('/towns/1');

    expect(listEssentials(guide)).toEqual([
      ['museum', ['Musée de Grenoble']],
      ['natural_site', ['Chamechaude']],
    ]);
    expect(guide.weatherPlace.name).toBe('Musée de Grenoble');
    expect(guide.relatedAreas.map(({ id }) => id)).toEqual([
      'alpes',
      'isere',
      'auvergne-rhone-alpes',
    ]);
  });
});

describe('GET /areas', () => {
  it.each([
    ['chartr', ['Chartreuse', 'Chartres', 'Saint-Pierre-de-Chartreuse']],
    ['paris', ['Paris', 'Île-de-France']],
    ['granit ro', ['Côte de Granit rose']],
    ['BRITT', ['Bretagne']],
    ['ste vic', ['Sainte-Victoire']],
    ['cascade facile', []],
    ['?', []],
  ])('suggests for %j', async (q, expected) => {
    const { items } = await getJson(`/areas?${new URLSearchParams({ q })}`);
    expect(items.map(({ name }) => name.fr)).toEqual(expected);
  });
});

it('lists the town of a place, then its areas from the smallest', async () => {
  const { items } = await getJson(`/places/${summit.id}/areas`);
  expect(items.map(({ id }) => id)).toEqual([
    '2',
    'chartreuse',
    'alpes',
    'isere',
    'auvergne-rhone-alpes',
  ]);
});

it('serves the link previews of an area and a town', async () => {
  const areaPage = (await server.inject('/area/chartreuse')).body;
  const headers = { 'accept-language': 'en' };
  const townPage = (await server.inject({ url: '/town/1', headers })).body;

  expect(areaPage).toContain('<title>Chartreuse · Vadrouille</title>');
  expect(areaPage).toContain('"og:url" content="https://example.org/area/chartreuse"');
  expect(areaPage).toContain('content="À voir : Chamechaude, Cirque de Saint-Même');
  expect(townPage).toContain('content="Things to see: Musée de Grenoble, Chamechaude');
  for (const url of ['/area/atlantide', '/town/x']) {
    expect((await server.inject(url)).body).not.toContain('og:');
  }
});
