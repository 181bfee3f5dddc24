import type { PhotoCredit } from '@vadrouille/domain/photos/photo';
import type { PlaceStatus } from '@vadrouille/domain/places/place';
import type { Generated, Selectable } from 'kysely';

import type { Boundary, GazetteerEntry } from '../../geography/geography-input';
import type { CleanRecord } from '../../importers/catalogue/source-record';
import type { PlacesTable } from '../places/places.tables';

interface ImportedFilesTable {
  /** Absolute, so that files of one name in two directories are distinct. */
  path: string;
  sha256: string;
  /** False from the commit of the file's rows until its places are written. */
  isPublished: Generated<boolean>;
  /** One line per publisher. */
  attribution: string | null;
  importedAt: Generated<Date>;
}

/** The rows of every imported file, from which each import rebuilds the catalogue. */
export interface SourceRecordsTable {
  sourceId: string;
  filePath: string;
  position: string;
  record: CleanRecord;
  trackHash: string | null;
  trackData: Buffer | null;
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

/** Stored photos. Each gets a `photos` row of the same id once its source has a place. */
export interface ImportedPhotosTable {
  id: string;
  sourceId: string;
  filePath: string;
  sortIndex: number;
  width: number;
  height: number;
  perceptualHash: string | null;
  credit: PhotoCredit;
}

/** The columns that a moderator's edit can change. Those of one group are overridden together. */
export const OVERRIDE_COLUMN_GROUPS = [
  ['name'],
  ['category'],
  ['descriptionFr'],
  ['descriptionEn'],
  [
    'lat',
    'lon',
    'commune',
    'departmentCode',
    'department',
    'region',
    'elevationM',
    'isElevationEstimated',
  ],
] as const;
export type PlaceOverrides = Partial<
  Pick<Selectable<PlacesTable>, (typeof OVERRIDE_COLUMN_GROUPS)[number][number]>
>;

interface ImportedPlacesTable {
  placeId: string;
  /** Best source first. */
  sourceIds: string[];
  /** Hash of the imported columns. The place is rewritten only when it changes. */
  contentHash: string;
  /** Identifies the source record whose track the place has. */
  trackHash: string | null;
  /** Set while an import keeps the place unpublished, because it was merged or filtered out. */
  statusBeforeWithdrawal: PlaceStatus | null;
  /** Values set by moderators, which replace the imported ones. */
  overrides: PlaceOverrides | null;
}

/** Maps the id of a merged place to the place that absorbed it. Redirects never chain. */
interface PlaceRedirectsTable {
  oldPlaceId: string;
  placeId: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    boundaries: BoundariesTable;
    gazetteerEntries: GazetteerEntriesTable;
    importedFiles: ImportedFilesTable;
    importedPhotos: ImportedPhotosTable;
    importedPlaces: ImportedPlacesTable;
    placeRedirects: PlaceRedirectsTable;
    sourceRecords: SourceRecordsTable;
  }
}
