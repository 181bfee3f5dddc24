import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { findDepartment } from '@vadrouille/domain/places/departments';

import { type CommuneIndex, createCommuneIndex } from './commune-index';
import type { GeographyInput } from './geography-input';
import { createPolygonIndex } from './polygon-index';

export interface AdministrativeAreas {
  commune: string | null;
  departmentCode: string | null;
  department: string | null;
  region: string | null;
}

export interface Geography {
  communes: CommuneIndex;
  /** Source values override the position. `sourceCommune` takes the gazetteer's spelling. */
  findAreas(
    coordinates: Coordinates,
    sourceCommune?: string,
    sourceDepartmentCode?: string,
  ): AdministrativeAreas;
}

export function createGeography({ gazetteer, departments, regions }: GeographyInput): Geography {
  const communes = createCommuneIndex(gazetteer);
  const departmentIndex = createPolygonIndex(departments);
  // A department determines its region, so region outlines matter only without departments.
  const regionIndex = createPolygonIndex(departments.length === 0 ? regions : []);

  function findAreas(
    coordinates: Coordinates,
    sourceCommune?: string,
    sourceDepartmentCode?: string,
  ): AdministrativeAreas {
    const sourceDepartment = findDepartment(sourceDepartmentCode);
    const enclosingCode = (sourceDepartment ?? departmentIndex.findContaining(coordinates))?.code;
    const commune = sourceCommune
      ? communes.findByName(sourceCommune, coordinates)
      : communes.findByPosition(coordinates, enclosingCode);
    // The commune precedes the outline: a summit or a bridge on a border must agree with it.
    const department =
      sourceDepartment ??
      findDepartment(commune?.departmentCode) ??
      findDepartment(enclosingCode) ??
      findDepartment(communes.findByPosition(coordinates)?.departmentCode) ??
      findDepartment(departmentIndex.findNearest(coordinates)?.code);
    return {
      commune: commune?.name ?? sourceCommune ?? null,
      departmentCode: department?.code ?? null,
      department: department?.name ?? null,
      region:
        department?.region ??
        (regionIndex.findContaining(coordinates) ?? regionIndex.findNearest(coordinates))?.name ??
        null,
    };
  }

  return { communes, findAreas };
}
