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

export interface TownTables {
  towns: TownsTable;
}
