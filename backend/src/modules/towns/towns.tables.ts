import type {
  Boundary,
  Commune,
  CommuneOutline,
  GazetteerEntry,
} from '../../geography/geography-input';

export interface TownsTable {
  /** The GeoNames id. */
  id: number;
  name: string;
  department: string | null;
  lat: number;
  lon: number;
  population: number;
  elevationM: number | null;
  /** The postcodes of its commune, and the names of merged communes that are not towns. */
  aliases?: string[];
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

/** The communes that have an outline. */
export interface CommunesTable extends Commune {
  population: number | null;
  postcodes: string[];
}

export interface CommuneOutlinesTable extends Omit<CommuneOutline, 'commune'> {
  /** The INSEE code in the imported file, which may be that of a former commune. */
  code: string;
  communeCode: string;
}

export interface GeoNamesEntry extends GazetteerEntry {
  id: number;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    boundaries: BoundariesTable;
    communeOutlines: CommuneOutlinesTable;
    communes: CommunesTable;
    gazetteerEntries: GazetteerEntriesTable;
    towns: TownsTable;
  }
}
