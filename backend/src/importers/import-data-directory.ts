import { type Clock, systemClock } from '../infrastructure/clock';
import type { Database } from '../infrastructure/database/database';
import { ImportError } from '../infrastructure/import-error';
import type { ObjectStorage } from '../infrastructure/object-storage/object-storage';
import { countPublishedPlaces } from '../modules/places/places.service';
import { IMPORT_STEPS } from './import-steps';
import { type DataFile, listDataFiles } from './pipeline/data-directory';
import {
  createEmptySummary,
  type ImportContext,
  type ImportSummary,
  type PublicationContext,
  type RowProblem,
} from './pipeline/import-context';
import { hasUnpublishedFiles, runWithImportLock } from './pipeline/import.repository';
import { completePublication, publishPlaces } from './publish-import';
import { mergeCatalogue, type MergedCatalogue } from './publishing/merge-catalogue';

export interface ImportOptions {
  /** A migrated database, not a transaction. */
  database: Database;
  objectStorage: ObjectStorage;
  /** The storage of the routing graph. Without it, the import leaves the graph unchanged. */
  storageDirectory?: string;
  clock?: Clock;
  /** Data directories. The result is that of importing them in turn, with a single merge. */
  directories: readonly string[];
  /** Reads unchanged files too, which applies the rules of a newer release to them. */
  force?: boolean;
  /** Accepts a file that has lost over a tenth of its rows. */
  allowRemovals?: boolean;
  onProgress?: (message: string) => void;
  onRowProblem?: (problem: RowProblem) => void;
}

/** Returns undefined when every imported file is already published. */
async function readFiles(
  context: ImportContext,
  filesByDirectory: readonly DataFile[][],
): Promise<MergedCatalogue | undefined> {
  try {
    for (const { filePattern, run } of IMPORT_STEPS) {
      const fileGroups = filesByDirectory
        .map((files) => files.filter((file) => filePattern?.test(file.relativePath)))
        .filter((files) => files.length > 0);
      for (const files of fileGroups.length > 0 ? fileGroups : [[]]) await run(context, files);
    }
    if (await hasUnpublishedFiles(context.transaction)) return await mergeCatalogue(context);
  } catch (error) {
    await Promise.allSettled(context.beforeRollback.map((action) => action()));
    throw error;
  }
}

/** Returns false when there is nothing to publish. The catalogue's memory is released on return. */
async function importPlaces(
  context: PublicationContext,
  filesByDirectory: readonly DataFile[][],
): Promise<boolean> {
  // eslint-disable-next-line no-restricted-syntax -- The steps modify `context`, so cannot repeat.
  const catalogue = await context.database
    .transaction()
    .execute((transaction) => readFiles({ ...context, transaction }, filesByDirectory));
  if (catalogue) await publishPlaces(context, catalogue);
  return catalogue !== undefined;
}

async function runImport(
  context: PublicationContext,
  filesByDirectory: readonly DataFile[][],
): Promise<void> {
  const { database, afterPublication, backgroundTasks } = context;
  try {
    if (await importPlaces(context, filesByDirectory)) await completePublication(context);
    for (const action of afterPublication) await action(database);
  } catch (error) {
    await Promise.allSettled(backgroundTasks.map((task) => task.cancel()));
    throw error;
  }
  for (const task of backgroundTasks) await task.finish(database);
}

function isRecognizedFile({ relativePath }: DataFile): boolean {
  return IMPORT_STEPS.some((step) => step.filePattern?.test(relativePath));
}

async function listImportFiles(directory: string): Promise<DataFile[]> {
  const files = await listDataFiles(directory);
  if (files.some(isRecognizedFile)) return files;
  throw new ImportError(
    `${directory}: no file to import. Put the files in subdirectories such as places/ and ` +
      'trails/, as docs/operator/data-formats.md describes.',
  );
}

/**
 * Reads the files of `directories` in one transaction, then publishes their places.
 * Throws an `ImportError`, and changes nothing, when a file cannot be read.
 */
export async function importDataDirectory(options: ImportOptions): Promise<ImportSummary> {
  const { database, objectStorage, directories, force = false, onProgress, onRowProblem } = options;
  const filesByDirectory = await Promise.all(directories.map(listImportFiles));
  const summary = createEmptySummary();
  summary.unrecognizedFiles = filesByDirectory
    .flat()
    .filter((file) => !isRecognizedFile(file))
    .map((file) => file.relativePath);

  const context: PublicationContext = {
    database,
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
    afterPublication: [],
    backgroundTasks: [],
    beforeRollback: [],
  };
  await runWithImportLock(database, {
    onWait: () => context.reportProgress('Waiting for another import to finish'),
    operation: () => runImport(context, filesByDirectory),
  });
  summary.placeCount = await countPublishedPlaces(database);
  return summary;
}
