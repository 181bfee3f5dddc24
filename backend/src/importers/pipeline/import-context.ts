import type { Clock } from '../../infrastructure/clock';
import type { Database } from '../../infrastructure/database/database';
import type { ObjectStorage } from '../../infrastructure/object-storage/object-storage';
import type { RowRejection, RowSkipReason } from '../sources/source-row';
import type { DataFile } from './data-directory';

export interface RowProblem extends RowRejection {
  file: string;
  position: string;
}

/** Row counts cover the files read in this run. */
export interface ImportSummary {
  readFileCount: number;
  unchangedFileCount: number;
  unrecognizedFiles: string[];
  /** Rows that gave a place. */
  importedRowCount: number;
  /** Rows that describe the same place as an imported row. */
  mergedRowCount: number;
  skippedRowCounts: Partial<Record<RowSkipReason, number>>;
  addedPlaceCount: number;
  updatedPlaceCount: number;
  /** Places unpublished because they were merged into another, or are now filtered out. */
  withdrawnPlaceCount: number;
  addedPhotoCount: number;
  /** Published places after the import. */
  placeCount: number;
}

/** Work in another process. The import waits for it last, outside any transaction. */
interface BackgroundTask {
  finish: (database: Database) => Promise<void>;
  cancel: () => Promise<void>;
}

export interface ImportContext {
  transaction: Database;
  objectStorage: ObjectStorage;
  storageDirectory?: string;
  clock: Clock;
  /** True when unchanged files are read again. */
  force: boolean;
  /** True when a file may lose over a tenth of its rows. */
  allowRemovals?: boolean;
  summary: ImportSummary;
  /** Relative path by absolute path, for the files read so far in this run. */
  readPaths: Map<string, string>;
  /** Ids of source records read in this run. A file's stored records may include removed rows. */
  readSourceIds: Set<string>;
  reportProgress: (message: string) => void;
  /** Counts and reports a row that is left out. */
  skipRow: (problem: RowProblem) => void;
  /** Long statements that the catalogue does not depend on. PostgreSQL runs them during the merge. */
  duringMerge: (() => Promise<void>)[];
  /** Work that needs the places published, such as deleting the files that no row uses any more. */
  afterPublication: ((database: Database) => Promise<void>)[];
  backgroundTasks: BackgroundTask[];
  /** Actions that undo writes outside the database when a step fails. */
  beforeRollback: (() => Promise<void>)[];
}

export interface PublicationContext extends Omit<ImportContext, 'transaction'> {
  /** Not a transaction. */
  database: Database;
}

export interface ImportStep {
  /** Matches the relative paths of the files that `run` receives. */
  filePattern?: RegExp;
  /** Runs for each directory that has such files, or once with no file. */
  run: (context: ImportContext, files: readonly DataFile[]) => Promise<void>;
}

export function createEmptySummary(): ImportSummary {
  return {
    readFileCount: 0,
    unchangedFileCount: 0,
    unrecognizedFiles: [],
    importedRowCount: 0,
    mergedRowCount: 0,
    skippedRowCounts: {},
    addedPlaceCount: 0,
    updatedPlaceCount: 0,
    withdrawnPlaceCount: 0,
    addedPhotoCount: 0,
    placeCount: 0,
  };
}
