import { describe, expect, it } from 'vitest';

import { createGazetteerEntry } from '../../../test/factories/source-record-factory';
import { createGeography } from './create-geography';
import type { Boundary } from './geography-input';

function createBoundary(code: string, west: number, east: number): Boundary {
  const ring = [
    [west, 45],
    [east, 45],
    [east, 47],
    [west, 47],
    [west, 45],
  ];
  return { code, name: `Area ${code}`, geometry: { type: 'Polygon', coordinates: [ring] } };
}

const departments = [createBoundary('73', 5, 6), createBoundary('74', 6, 7)];
const gazetteer = [
  createGazetteerEntry(),
  createGazetteerEntry({ name: 'Novel', lon: 6.2, featureCode: 'PPLX', population: 0 }),
  createGazetteerEntry({ name: 'Saint-Jean-de-Sixt', lon: 6.25, communeCode: '74239' }),
  createGazetteerEntry({
    name: 'Entrelacs',
    lon: 5.99,
    departmentCode: '73',
    communeCode: '73010',
  }),
];

describe('findAreas', () => {
  const geography = createGeography({ gazetteer, departments, regions: [] });

  it.each([
    ["a hamlet's commune", 6.21, undefined, 'Annecy', '74'],
    ['a commune of the enclosing department', 6.01, undefined, 'Annecy', '74'],
    ["the gazetteer's spelling", 6.12, 'ST JEAN DE SIXT', 'Saint-Jean-de-Sixt', '74'],
    ["the department of the source's commune", 6.01, 'Entrelacs', 'Entrelacs', '73'],
    ['a commune missing from the gazetteer', 6.3, 'Thônes', 'Thônes', '74'],
  ])('returns %s', (_title, lon, sourceCommune, commune, departmentCode) => {
    expect(geography.findAreas({ lat: 45.9, lon }, sourceCommune)).toMatchObject({
      commune,
      departmentCode,
      region: 'Auvergne-Rhône-Alpes',
    });
  });

  it('returns the nearest department, and no commune, far from any outline and town', () => {
    expect(geography.findAreas({ lat: 45.9, lon: 7.1 })).toMatchObject({
      commune: null,
      department: 'Haute-Savoie',
    });
  });

  it('returns only the region when only regions are stored', () => {
    const regions = [createBoundary('84', 5, 7)];
    expect(
      createGeography({ gazetteer: [], departments: [], regions }).findAreas({ lat: 46, lon: 6 }),
    ).toMatchObject({ commune: null, departmentCode: null, department: null, region: 'Area 84' });
  });
});
