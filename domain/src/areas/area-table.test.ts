import { describe, expect, it } from 'vitest';

import { findDepartment } from '../places/departments';
import { normalizeSearchText } from '../search/normalize-search-text';
import { isInArea, listAreaNames } from './area';
import { areaIdSchema } from './area-id';
import { findArea, listAreas } from './area-table';

const areas = listAreas();

describe('the table of areas', () => {
  it('has every region and department, and over 200 outlines', () => {
    expect(areas.filter(({ kind }) => kind === 'region')).toHaveLength(13);
    expect(areas.filter(({ kind }) => kind === 'department')).toHaveLength(96);
    expect(areas.filter(({ polygon }) => polygon).length).toBeGreaterThan(200);
  });

  it('gives each area a valid id and extent', () => {
    const invalidAreas = areas.filter(
      ({ id, polygon, departmentCodes }) =>
        !areaIdSchema.safeParse(id).success ||
        (polygon ? polygon.length < 4 : !departmentCodes?.length) ||
        departmentCodes?.some((code) => !findDepartment(code)),
    );
    expect(invalidAreas).toEqual([]);
  });

  it('gives no name to two areas', () => {
    const names = areas.flatMap((area) => [
      ...new Set(listAreaNames(area).map(normalizeSearchText)),
    ]);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it.each([
    ['chartreuse', 'Saint-Pierre-de-Chartreuse', 5.82, 45.34, '38', true],
    ['chartreuse', 'Grenoble', 5.72, 45.18, '38', false],
    ['luberon', 'Gordes', 5.2, 43.91, '84', true],
    ['luberon', 'Avignon', 4.81, 43.95, '84', false],
    ['perigord-noir', 'Sarlat', 1.22, 44.89, '24', true],
    ['perigord-noir', 'Souillac', 1.47, 44.9, '46', false],
    ['cote-de-granit-rose', 'Ploumanac’h', -3.48, 48.83, '22', true],
    ['ile-de-re', 'Ars-en-Ré', -1.52, 46.21, '17', true],
    ['ile-de-re', 'La Rochelle', -1.15, 46.16, '17', false],
    ['massif-du-mont-blanc', 'Mont Blanc', 6.86, 45.83, '74', true],
    ['bretagne', 'Vannes', -2.76, 47.66, '56', true],
    ['bretagne', 'Nantes', -1.55, 47.22, '44', false],
    ['picardie', 'Amiens', 2.3, 49.89, '80', true],
  ])('tests whether %s contains %s', (id, _name, lon, lat, departmentCode, expected) => {
    expect(isInArea({ lon, lat, departmentCode }, findArea(id))).toBe(expected);
  });
});
