import type { Boundary, GazetteerEntry } from '../../geography/geography-input';

export interface TownsTable {
  /** The GeoNames id. */
  id: number;
  name: string;
  department: string | null;
  lat: number;
  lon: number;
  population: number;
  elevationM: number | null;
}

interface GazetteerEntriesTable extends GazetteerEntry {
  /** The GeoNames id. */
  id: number;
  /** True for the default entries, which the first imported gazetteer replaces. */
  isBundled: boolean;
}

export interface BoundariesTable extends Boundary {
  kind: 'region' | 'department' | 'land';
}

export interface GeoNamesEntry extends GazetteerEntry {
  id: number;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    boundaries: BoundariesTable;
    gazetteerEntries: GazetteerEntriesTable;
    towns: TownsTable;
  }
}
