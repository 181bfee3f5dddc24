import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { describe, expect, it } from 'vitest';

import {
  createGazetteerEntry,
  createSourceRecord,
} from '../../../../../test/factories/source-record-factory';
import { createLine, TRAILHEAD } from '../../../../../test/factories/trail-factory';
import { createGeography } from '../../../geography/create-geography';
import { createTrackFields } from '../../trails/track';
import { buildCatalogue } from '../build-catalogue';
import { cleanSourceRecord } from '../clean-source-record';

const geography = createGeography({
  gazetteer: ['Aubel', 'Brenaz', 'Charvin', 'Doucy'].map((name, index) =>
    createGazetteerEntry({
      name,
      communeCode: `7490${index}`,
      ...offsetCoordinates(TRAILHEAD, 12_000 * index, 0),
    }),
  ),
  departments: [],
  regions: [],
});

function createSquare(sideM = 2000, eastM = 0) {
  const corners = [0, 1, 1, 0, 0].map((x, index) => [
    eastM + x * sideM,
    [0, 0, 1, 1, 0][index] * sideM,
  ]);
  return createLine(corners, 50);
}

const createEastLine = (fromM, toM) =>
  createLine(
    [
      [fromM, 0],
      [toM, 0],
    ],
    50,
  );

function createWalk(name, points, attributes = {}) {
  return { name, category: 'trail', ...createTrackFields({ track: [points], ...attributes }) };
}

function createSight(name, category, eastM, northM, overrides = {}) {
  return {
    id: `guide:${name}`,
    name,
    category,
    ...offsetCoordinates(TRAILHEAD, eastM, northM),
    ...overrides,
  };
}

function listHikes(...rows) {
  const records = rows.map((row, index) =>
    cleanSourceRecord(createSourceRecord({ id: `ign:${index}`, ...row })),
  );
  return buildCatalogue(records, geography).places.filter(({ trackHash }) => trackHash);
}

const listNames = (...rows) => listHikes(...rows).map(({ name }) => name);

describe('one walk', () => {
  const square = createSquare();
  const line = createEastLine(0, 4000);

  it.each([
    ['reversed', square, square.toReversed()],
    ['started elsewhere', square, [...square.slice(60), ...square.slice(0, 61)]],
    ['drawn without its return', [...line, ...line.toReversed()], line],
  ])('is merged with its line %s, under any name', (_title, points, otherPoints) => {
    const walk = createWalk('Les Gentianes', points);
    expect(listHikes(walk, createWalk('Ronde du Berger', otherPoints))).toMatchObject([
      { trackHash: walk.track.hash, sourceIds: ['ign:0', 'ign:1'] },
    ]);
  });

  it('takes the precise line, and keeps the coarse name searchable', () => {
    const coarsePoints = square.filter((_, index) => index % 10 === 0);
    const coarse = createWalk('Ronde du Berger', coarsePoints, { isSimplified: true });
    const precise = createWalk('Les Gentianes', square);
    expect(listHikes(coarse, precise)).toMatchObject([
      { name: 'Les Gentianes', otherNames: ['Ronde du Berger'], trackHash: precise.track.hash },
    ]);
  });

  it('prefers the line that has a published gain', () => {
    const measured = createWalk('Les Gentianes', square, { published: { gainM: 200 } });
    expect(listHikes(createWalk('Les Gentianes', square), measured)).toMatchObject([
      { trackHash: measured.track.hash },
    ]);
  });

  it('stays apart from a shorter loop and from a walk along a part of it', () => {
    const rows = [
      createWalk('Les Gentianes', square),
      createWalk('Ronde du Berger', createSquare(1500)),
      createWalk('Montée des Chamois', square.slice(0, 81)),
    ];
    expect(listHikes(...rows)).toHaveLength(3);
  });
});

it.each([
  ['Liaison Aubel - Brenaz', 5000],
  ['Variante du GR 5', 5000],
  ['Chemin de Stevenson - Liaison 1', 19_000],
  ['2c bretelle du Jaune au Vert', 3000],
  ['Pédibus ligne verte', 3000],
  ['La Coste - Le Maillet', 2000],
  ['Les Granges', 1200],
])('leaves out %j of %i m', (name, lengthM) => {
  expect(listNames(createWalk(name, createEastLine(0, lengthM)))).toEqual([]);
});

describe('names', () => {
  const lake = createSight('Lac de Roy', 'lake', 2100, 2100);

  it.each([
    ['Jaune 6', [lake], 'Lac de Roy depuis Aubel'],
    ['Jaune 6', [], "Boucle d'Aubel"],
    ['[8] Les libellules', [], 'Les libellules depuis Aubel'],
    ['Tour du Lac', [lake], 'Tour du lac de Roy'],
    ['Tour du Lac', [], 'Tour du Lac depuis Aubel'],
    ['Parcours sportif · Aubel', [], "Parcours sportif d'Aubel"],
    ['N°12 07km Route des Grandes Bergeries Basses', [], 'Route des Grandes Bergeries Basses'],
    ['Les 3 Becs de Saou - 8,2 km', [lake], 'Les 3 Becs de Saou'],
    ['SPHC', [lake], 'Lac de Roy depuis Aubel'],
    ['SG 1', [], "Boucle d'Aubel"],
    ['Denecourt 16', [], 'Denecourt 16 depuis Aubel'],
    ['Les Baraques du 14', [], 'Les Baraques du 14'],
    ['UTAN_For_1', [], "Boucle d'Aubel"],
    ['Chemin des 3 Croix', [], 'Chemin des 3 Croix'],
    ['Circuit N°4 les Étangs', [], 'Les Étangs depuis Aubel'],
    ['La Jonction des Glaciers', [], 'La Jonction des Glaciers'],
  ])('turns %j into a usable name, and keeps it searchable', (name, sights, expected) => {
    const [hike] = listHikes({ ...createWalk(name, createSquare()), commune: 'Aubel' }, ...sights);
    expect(hike.name).toBe(expected);
    expect([hike.name, ...hike.otherNames].join().toLowerCase()).toContain(
      name.replaceAll('_', ' ').toLowerCase(),
    );
  });

  it('names no end after a commune that no outline confirms', () => {
    const [name] = listNames(createWalk('Circuit 1', createEastLine(2000, 10_000)));
    expect(name).toBe("Sentier près d'Aubel");
  });

  it('tells two loops apart, near a commune that no source or outline confirms', () => {
    const rows = [
      createWalk('Circuit 1', createSquare()),
      createWalk('Circuit 2', createSquare(1000)),
    ];
    expect(listNames(...rows)).toEqual([
      "Boucle près d'Aubel (8 km)",
      "Boucle près d'Aubel (4 km)",
    ]);
  });
});

describe('long routes', () => {
  const createStages = (names) =>
    names.map((name, index) =>
      createWalk(name, createEastLine(12_000 * index, 12_000 * (index + 1))),
    );
  const listStageNames = (rows) =>
    listHikes(...rows)
      .filter(({ trailStage }) => trailStage)
      .sort((left, right) => left.trailStage.stageIndex - right.trailStage.stageIndex)
      .map(({ name }) => name);
  const ENDS = ['Aubel – Brenaz', 'Brenaz – Charvin', 'Charvin – Doucy'];

  it.each([
    [['Via Ursa - Part 8', 'Via Ursa - Part 9/2 - utilisée', 'Étape 10 • Via Ursa']],
    [['Via Ursa 08, Aubel - Brenaz', 'Via Ursa 09', 'Via Ursa 10']],
  ])('orders %j by number', (names) => {
    expect(listStageNames(createStages(names).reverse())).toEqual(
      ENDS.map((ends, index) => `Via Ursa, étape ${index + 8} : ${ends}`),
    );
  });

  it('orders stages without a number by their lines', () => {
    const [first, second, third] = createStages(Array(3).fill('Chemin des Colporteurs'));
    expect(listStageNames([second, first, third])).toEqual(
      ENDS.map((ends) => `Chemin des Colporteurs : ${ends}`),
    );
  });

  it('does not take the numbered walks of one trailhead for stages', () => {
    const rows = [
      [8000, 0],
      [0, 8000],
      [-8000, 0],
      [0, -8000],
    ].map((end, index) => createWalk(`Pays d'Aubel ${index + 1}`, createLine([[0, 0], end], 50)));
    expect(listStageNames(rows)).toEqual([]);
  });
});

it('ranks by sights, relief and length, and a coarse line last', () => {
  const createLoop = (name, index, sideM, attributes) =>
    createWalk(name, createSquare(sideM, 6000 * index), attributes);
  const climb = { published: { gainM: 500 } };
  expect(
    listNames(
      createLoop('Boucle Alpha', 0, 2000, { isSimplified: true, ...climb }),
      createLoop('Boucle Bravo', 1, 400),
      createLoop('Boucle Charlie', 2, 2000),
      createLoop('Boucle Delta', 3, 2000, climb),
      createLoop('Boucle Echo', 4, 2000, climb),
      createSight('Cascade du Dard', 'waterfall', 25_000, 50),
      createSight('Cascade du Rouget', 'waterfall', 1000, 0, { monthlyPageviews: 5000 }),
    ),
  ).toEqual(['Echo', 'Delta', 'Charlie', 'Bravo', 'Alpha'].map((name) => `Boucle ${name}`));
});
