/** It has one row, from the first import on. */
interface MapCatalogueTable {
  /** Of the walks and summits that tiles draw. */
  hash: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    mapCatalogue: MapCatalogueTable;
  }
}

export {};
