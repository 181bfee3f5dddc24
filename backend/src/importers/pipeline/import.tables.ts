import type { PhotoCredit } from '@vadrouille/domain/photos/photo';
import type { Generated } from 'kysely';

import type { Correction } from '../catalogue/corrections/correction';
import type { CleanRecord } from '../catalogue/source-record';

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

/** The rows of each corrections file of a data directory. */
interface PlaceCorrectionsTable {
  filePath: string;
  corrections: Correction[];
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    importedFiles: ImportedFilesTable;
    importedPhotos: ImportedPhotosTable;
    placeCorrections: PlaceCorrectionsTable;
    sourceRecords: SourceRecordsTable;
  }
}
