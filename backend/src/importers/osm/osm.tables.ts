import type { Generated, GeneratedAlways } from 'kysely';

/** One imported `.osm.pbf` file. Importing it again gives it a new id. */
export interface OsmExtractsTable {
  id: GeneratedAlways<number>;
  /** Absolute. */
  path: string;
  minLon: number;
  minLat: number;
  maxLon: number;
  maxLat: number;
  /** False when the header has no box, and the bounds are those of the nodes. */
  hasHeaderBox: boolean;
  replicatedAt: Date | null;
  importedAt: Generated<Date>;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    osmExtracts: OsmExtractsTable;
  }
}
