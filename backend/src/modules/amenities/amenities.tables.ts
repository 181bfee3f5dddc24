import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';

/** The public amenities of every imported file, without duplicates. */
export interface AmenitiesTable {
  id: string;
  kind: AmenityKind;
  lat: number;
  lon: number;
  name: string | null;
  isDrinkable: boolean | null;
  hasFee: boolean | null;
  isWheelchairAccessible: boolean | null;
  capacity: number | null;
  elevationM: number | null;
  websiteUrl: string | null;
}

/** The rows of each imported file, a few thousand at a time, from which `amenities` is derived. */
interface AmenityBatchesTable {
  filePath: string;
  amenities: Amenity[];
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    amenities: AmenitiesTable;
    amenityBatches: AmenityBatchesTable;
  }
}
