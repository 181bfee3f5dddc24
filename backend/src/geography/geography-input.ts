import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { MultiPolygon, Polygon } from 'geojson';

/** A GeoNames row of feature class P (towns and hamlets) or feature code ADM4 (communes). */
export interface GazetteerEntry extends Coordinates {
  name: string;
  /** `PPL`, `PPLA2`, `PPLX`, `ADM4`, … */
  featureCode: string;
  /** GeoNames' admin2 code: `74`, `2A`. */
  departmentCode: string | null;
  /** GeoNames' admin4 code, which is the INSEE code of the commune: `74010`. */
  communeCode: string | null;
  population: number;
  elevationM: number | null;
}

/** The outline of a department or a region, with its INSEE code. */
export interface Boundary {
  code: string;
  name: string;
  geometry: Polygon | MultiPolygon;
}

/** A commune as it is today. */
export interface Commune {
  /** The INSEE code: `74010`. */
  code: string;
  name: string;
  departmentCode: string;
  /** Its earlier name, and those of the communes that merged into it. */
  formerNames: string[];
}

/** The area of a commune, or of a former commune that is now a part of it. */
export interface CommuneOutline {
  commune: Commune;
  minLon: number;
  minLat: number;
  maxLon: number;
  maxLat: number;
  /** The result of `encodeRings`. */
  rings: Buffer;
}

/** Any of the lists may be empty. */
export interface GeographyInput {
  gazetteer: readonly GazetteerEntry[];
  departments: readonly Boundary[];
  regions: readonly Boundary[];
  communeOutlines?: readonly CommuneOutline[];
}
