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

declare module '../../infrastructure/database/tables' {
  interface Tables {
    towns: TownsTable;
  }
}
