import { type Clock, systemClock } from '../infrastructure/clock';
import type { Database } from '../infrastructure/database/database';
import type { ObjectStorage } from '../infrastructure/object-storage/object-storage';
import { countPublishedPlaces } from '../modules/catalogue/catalogue.repository';
import { IMPORT_STEPS } from './import-steps';
import { type DataFile, listDataFiles } from './pipeline/data-directory';
import {
  createEmptySummary,
  type ImportContext,
  type ImportSummary,
  type RowProblem,
} from './pipeline/import-context';
import { ImportError } from './pipeline/import-error';
import { acquireImportLock, vacuumSearchedTables } from './pipeline/import.repository';

export interface ImportOptions {
  /** A migrated database, not a transaction. */
  database: Database;
  objectStorage: ObjectStorage;
  /** Where the routing graph is stored. Without it, the import leaves the graph unchanged. */
  storageDirectory?: string;
  clock?: Clock;
  directory: string;
  /** Reads unchanged files too, which applies the rules of a newer release to them. */
  force?: boolean;
  /** Accepts a file that has lost over a tenth of its rows. */
  allowRemovals?: boolean;
  onProgress?: (message: string) => void;
  onRowProblem?: (problem: RowProblem) => void;
}

async function runSteps(context: ImportContext, files: readonly DataFile[]): Promise<void> {
  await acquireImportLock(context.transaction, () =>
    context.reportProgress('Waiting for another import to finish'),
  );
  try {
    for (const { filePattern, run } of IMPORT_STEPS) {
      const stepFiles = files.filter((file) => filePattern?.test(file.relativePath));
      await run(context, stepFiles);
    }
    for (const action of context.beforeCommit) await action();
  } catch (error) {
    // The lock is still held, so this cannot delete what the next import writes.
    await Promise.allSettled(context.beforeRollback.map((action) => action()));
    throw error;
  }
}

/**
 * Adds the files of `directory` to the catalogue, in one transaction.
 * Throws an `ImportError`, and changes nothing, when a file cannot be read.
 */
export async function importDataDirectory(options: ImportOptions): Promise<ImportSummary> {
  const { database, objectStorage, directory, force = false, onProgress, onRowProblem } = options;
  const files = await listDataFiles(directory);
  const summary = createEmptySummary();
  summary.unrecognizedFiles = files
    .map((file) => file.relativePath)
    .filter((path) => !IMPORT_STEPS.some((step) => step.filePattern?.test(path)));
  if (summary.unrecognizedFiles.length === files.length) {
    throw new ImportError(
      `${directory}: no file to import. Put the files in subdirectories such as places/ and ` +
        'trails/, as docs/data.md describes.',
    );
  }

  const context: Omit<ImportContext, 'transaction'> = {
    objectStorage,
    storageDirectory: options.storageDirectory,
    clock: options.clock ?? systemClock,
    force,
    allowRemovals: options.allowRemovals,
    summary,
    readPaths: new Map(),
    readSourceIds: new Set(),
    reportProgress: (message) => onProgress?.(message),
    skipRow: (problem) => {
      const counts = summary.skippedRowCounts;
      counts[problem.reason] = (counts[problem.reason] ?? 0) + 1;
      onRowProblem?.(problem);
    },
    duringMerge: [],
    beforeCommit: [],
    afterCommit: [],
    beforeRollback: [],
  };
  await database
    .transaction()
    .execute((transaction) => runSteps({ ...context, transaction }, files));

  for (const action of context.afterCommit) await action();
  if (summary.readFileCount > 0) await vacuumSearchedTables(database);
  summary.placeCount = await countPublishedPlaces(database);
  return summary;
}
