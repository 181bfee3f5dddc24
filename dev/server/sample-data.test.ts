import { importDataDirectory } from '@vadrouille/backend/importers/import-data-directory';
import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { TRAVEL_REGION_IDS } from '@vadrouille/domain/places/travel-regions';
import { TRAIL_SHAPES } from '@vadrouille/domain/trails/trail-attributes';
import { TRAIL_HIGHLIGHTS } from '@vadrouille/domain/trails/trail-highlights';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../test/backend-fixture';
import { DEMO_LAKE_BBOX } from './roads/demo-lake';
import { MIN_TOWN_POPULATION } from './roads/junctions';
import { createLakePredicate } from './roads/lake-crossing';
import { MESH_TOWNS } from './roads/path-meshes';
import { writeSampleDirectory } from './sample-directory';
import { DEMO_HIKES } from './trails/demo-hikes';

const { database, objectStorage, server, storageDirectory } = await startFileBackend({
  isDemoCatalogue: true,
});
const directory = await writeSampleDirectory(storageDirectory);
const summary = await importDataDirectory({
  database,
  objectStorage,
  storageDirectory,
  directories: [directory],
});
const places = await database.selectFrom('places').selectAll().execute();

async function countSearchResults(query) {
  const response = await server.inject({ url: '/places', query });
  return response.json().items.length;
}

describe('sample data', () => {
  it('imports every row as a distinct place, and each demo track into one of them', () => {
    expect(summary.unrecognizedFiles).toEqual([]);
    expect(summary.skippedRowCounts).toEqual({});
    expect(summary.mergedRowCount).toBe(DEMO_HIKES.length);
    expect(summary.placeCount).toBeGreaterThanOrEqual(320);
  });

  it('gives each demo hike a precise track that is marked as a demo', () => {
    for (const { name, distanceKm } of DEMO_HIKES) {
      const { trail } = places.find((place) => place.name.startsWith(name));
      expect(trail, name).toMatchObject({ distanceKm, isDemo: true, isApproximate: false });
    }
  });

  it('gives each demo hike its surface', async () => {
    for (const { name, surface } of DEMO_HIKES) {
      const { id } = places.find((place) => place.name.startsWith(name));
      expect((await server.inject(`/places/${id}/trail`)).json().surface, name).toBe(surface);
    }
  });

  it('matches the demo hikes to waymarked paths, with turns at their junctions', async () => {
    const { id } = places.find(({ name }) => name === 'Sentier du puy de Pariou');
    const { ways } = (await server.inject(`/places/${id}/trail`)).json();
    expect(ways.stretches).toMatchObject([
      { startM: 0, pathType: 'track', surface: 'gravel', waymark: { colors: ['yellow'] } },
      { endM: 4000, pathType: 'path', surface: 'dirt' },
    ]);
    expect(ways.turns.length).toBeGreaterThanOrEqual(3);
  });

  it('has a hike for each filter, with stages and published figures among them', async () => {
    const queries = [
      ...TRAIL_HIGHLIGHTS.map((highlight) => ({ highlight })),
      ...TRAIL_SHAPES.map((shape) => ({ shape })),
      { category: 'trail', visit: 'train' },
    ];
    for (const query of queries) {
      expect(await countSearchResults(query), JSON.stringify(query)).toBeGreaterThan(0);
    }
    expect(places.some(({ trail }) => trail?.figureSource === 'publisher')).toBe(true);
    const { id } = places.find(({ name }) => /Sancy.+étape 2/i.test(name));
    const { longRoute } = (await server.inject(`/places/${id}/trail`)).json();
    expect(longRoute).toMatchObject({ previous: { stageNumber: '1' }, next: { stageNumber: '3' } });
  });

  it('computes 1 h 48 min for the hike of 4 km with 400 m up and down', async () => {
    const { id } = places.find(({ name }) => name === 'Sentier du puy de Pariou');
    const trail = (await server.inject(`/places/${id}/trail`)).json();
    expect(trail).toMatchObject({ distanceKm: 4, gainM: 400, lossM: 400, durationMin: 108 });
  });

  it('gives a beach without a text a water class, amenities and a composed line', async () => {
    const beach = places.find(({ name }) => name === 'Plage de Kersiguénou');
    expect(beach.descriptionEn).toMatch(/^Sandy beach, \w+ water in 2024, parking \d+ m away/);
    expect((await server.inject(`/places/${beach.id}/amenities`)).json().items).not.toEqual([]);
  });

  it('has a parking at the start of each demo hike', async () => {
    for (const { id, name } of places.filter(({ trail }) => trail)) {
      const { items } = (await server.inject(`/places/${id}/amenities`)).json();
      expect(items.find(({ kind }) => kind === 'parking')?.distanceM, name).toBeLessThan(100);
    }
  });

  it('leaves only the closed caves, the landmark and the parts of a site out of lists', () => {
    expect(
      places
        .filter(({ isListed }) => !isListed)
        .map(({ name }) => name)
        .toSorted(),
    ).toEqual([
      'Chapelle royale de Versailles',
      'Galerie des Glaces',
      'Gouffre Berger',
      'Grotte de Lascaux',
      'Taillefer de Duingt',
    ]);
  });

  it.each(['free', 'wheelchair', 'dogs', 'train'])(
    'has places for the filter %s',
    async (visit) => {
      expect(await countSearchResults({ visit })).toBeGreaterThanOrEqual(3);
    },
  );

  it('covers the 13 regions of metropolitan France', () => {
    expect(new Set(places.map((place) => place.region)).size).toBe(13);
  });

  it('assigns a border commune that the bundled towns lack to its own region', () => {
    expect(places.find(({ name }) => name === 'Mont-Saint-Michel')?.region).toBe('Normandie');
  });

  it.each(PLACE_CATEGORIES)('has at least 10 places in the category %s', (category) => {
    expect(places.filter((place) => place.category === category).length).toBeGreaterThanOrEqual(10);
  });

  it.each(TRAVEL_REGION_IDS)('has at least 8 places in the travel region %s', async (region) => {
    expect(await countSearchResults({ region })).toBeGreaterThanOrEqual(8);
  });

  it.each(['descriptionFr', 'descriptionEn', 'elevationM', 'commune', 'region'] as const)(
    'sets %s on every place',
    (field) => {
      expect(places.filter((place) => place[field] === null).map(({ name }) => name)).toEqual([]);
    },
  );
});

describe('demo roads', () => {
  const PARIS = { lon: 2.3488, lat: 48.8534 };

  async function getRoute(from, to, mode, conditions = {}) {
    const query = { from: `${from.lon},${from.lat}`, to: `${to.lon},${to.lat}`, mode };
    return (
      await server.inject({ url: '/route', query: { ...query, date: '2027-07-14', ...conditions } })
    ).json();
  }

  it('link every place to the next, by ferry to and from Corsica', async () => {
    const stops = places.toSorted((left, right) => left.department.localeCompare(right.department));
    for (const [index, place] of stops.entries()) {
      const previous = stops.at(index - 1);
      const route = await getRoute(previous, place, 'car');
      expect(route, place.name).toMatchObject({ isDemo: true });
      expect(route.destinationGapM, place.name).toBeLessThan(1500);
      const crossesSea = (place.region === 'Corse') !== (previous.region === 'Corse');
      if (crossesSea) expect(route.warnings).toContain('ferry');
    }
  });

  it('have a winter closure, a tidal causeway and a toll motorway', async () => {
    const driveTo = (name, conditions = {}) =>
      getRoute(
        PARIS,
        places.find((place) => place.name === name),
        'car',
        conditions,
      );
    expect((await driveTo('Col du Galibier', { date: '2027-01-15' })).error.code).toBe(
      'route_closed',
    );
    expect(await driveTo('Passage du Gois')).toMatchObject({
      warnings: ['tidal'],
      tidalPassage: { station: { name: 'L’Herbaudière' }, lowWaters: expect.any(Array) },
    });
    expect((await driveTo("Château d'Annecy")).warnings).toEqual(['toll']);
    expect((await driveTo("Château d'Annecy", { avoid: 'motorway' })).warnings).toEqual([]);
  });

  it.each(MESH_TOWNS)('have three loops from $name', async ({ lon, lat }) => {
    const reply = (await server.inject(`/loops?from=${lon},${lat}&distanceKm=5`)).json();
    expect(reply).toMatchObject({ isDemo: true, items: { length: 3 } });
  });

  it('start in every sizeable town', async () => {
    const towns = await database
      .selectFrom('towns')
      .selectAll()
      .where('population', '>=', 5 * MIN_TOWN_POPULATION)
      .execute();
    expect(towns.length).toBeGreaterThan(90);
    for (const town of towns) {
      expect((await getRoute(town, PARIS, 'car')).originGapM, town.name).toBeLessThan(1500);
    }
  });

  it.each(['car', 'walk'])("go around Lac d'Annecy: %s", async (mode) => {
    const touchesLake = createLakePredicate();
    const stops = places.filter((place) => isInBoundingBox(place, DEMO_LAKE_BBOX));
    expect(stops.length).toBeGreaterThan(10);
    for (const from of stops) {
      for (const to of stops) {
        const { coordinates } = (await getRoute(from, to, mode)).geometry;
        const line = coordinates.map(([lon, lat]) => ({ lon, lat }));
        expect(touchesLake(line), `${from.name} to ${to.name}`).toBe(false);
      }
    }
    expect(touchesLake(stops)).toBe(true);
  });

  it('end a drive before a summit, and a walk at it', async () => {
    const [from, to] = ["Château d'Annecy", 'La Tournette'].map((name) =>
      places.find((place) => place.name === name),
    );
    expect((await getRoute(from, to, 'car')).destinationGapM).toBeGreaterThan(100);
    expect((await getRoute(from, to, 'walk')).destinationGapM).toBe(0);
  });
});
