import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { findDepartment } from '@vadrouille/domain/places/departments';

import { type CommuneIndex, createCommuneIndex } from './commune-index';
import { createOutlineSearch } from './commune-outlines';
import { findOutlinedCommune, OFFSHORE_MAX_DISTANCE_M } from './find-outlined-commune';
import type { GeographyInput } from './geography-input';
import { createPolygonIndex } from './polygon-index';

export interface AdministrativeAreas {
  commune: string | null;
  /** The INSEE code, when an outline gave the commune. */
  communeCode: string | null;
  /** True when the position is only known to be near `commune`. */
  isCommuneApproximate: boolean;
  departmentCode: string | null;
  department: string | null;
  region: string | null;
}

export interface Geography {
  communes: CommuneIndex;
  /**
   * A commune's outline decides. Where there is none, source values override the position, and
   * `sourceCommune` takes the gazetteer's spelling.
   */
  findAreas(
    coordinates: Coordinates,
    sourceCommune?: string,
    sourceDepartmentCode?: string,
  ): AdministrativeAreas;
}

export function createGeography(input: GeographyInput): Geography {
  const { gazetteer, departments, regions, communeOutlines = [] } = input;
  const communes = createCommuneIndex(gazetteer);
  const searchOutlines = createOutlineSearch(communeOutlines);
  const departmentIndex = createPolygonIndex(departments);
  // A department determines its region, so region outlines matter only without departments.
  const regionIndex = createPolygonIndex(departments.length === 0 ? regions : []);

  function estimateAreas(
    coordinates: Coordinates,
    sourceCommune?: string,
    sourceDepartmentCode?: string,
  ): AdministrativeAreas {
    const sourceDepartment = findDepartment(sourceDepartmentCode);
    const enclosingCode = (sourceDepartment ?? departmentIndex.findContaining(coordinates))?.code;
    // At sea, the nearest shore is a better guide than the nearest town.
    const nearestCode = enclosingCode ?? departmentIndex.findNearest(coordinates)?.code;
    const commune = sourceCommune
      ? communes.findByName(sourceCommune, coordinates)
      : (communes.findByPosition(coordinates, nearestCode) ??
        (enclosingCode ? undefined : communes.findByPosition(coordinates)) ??
        searchOutlines(coordinates, OFFSHORE_MAX_DISTANCE_M)[0]?.outline.commune);
    // The commune precedes the outline: a summit or a bridge on a border must agree with it.
    const department =
      sourceDepartment ??
      findDepartment(commune?.departmentCode) ??
      findDepartment(enclosingCode) ??
      findDepartment(communes.findByPosition(coordinates)?.departmentCode) ??
      findDepartment(nearestCode);
    return {
      commune: commune?.name ?? sourceCommune ?? null,
      communeCode: null,
      isCommuneApproximate: !sourceCommune && commune !== undefined,
      departmentCode: department?.code ?? null,
      department: department?.name ?? null,
      region:
        department?.region ??
        (regionIndex.findContaining(coordinates) ?? regionIndex.findNearest(coordinates))?.name ??
        null,
    };
  }

  function findAreas(
    coordinates: Coordinates,
    sourceCommune?: string,
    sourceDepartmentCode?: string,
  ): AdministrativeAreas {
    const commune = findOutlinedCommune(searchOutlines, coordinates, sourceCommune);
    const department = findDepartment(commune?.departmentCode);
    if (!commune || !department) {
      return estimateAreas(coordinates, sourceCommune, sourceDepartmentCode);
    }
    return {
      commune: commune.name,
      communeCode: commune.code,
      isCommuneApproximate: false,
      departmentCode: department.code,
      department: department.name,
      region: department.region,
    };
  }

  return { communes, findAreas };
}
