import { closeSync, openSync, writeSync } from 'node:fs';

import { Command } from 'commander';

import { importDataDirectory } from '../importers/import-data-directory';
import { parseConfig, storageConfigSchema } from '../infrastructure/config';
import { openProductionDatabase } from '../infrastructure/database/open-production-database';
import { ImportError, nameFileInErrors } from '../infrastructure/import-error';
import { createObjectStorage } from '../infrastructure/object-storage/create-object-storage';
import { OperatorError } from '../infrastructure/operator-error';
import {
  createProblemPrinter,
  formatResourceUsage,
  formatRowProblem,
  formatSummary,
} from './import-report';
import { resolveArgumentPath } from './resolve-argument-path';

interface ImportFlags {
  force?: boolean;
  allowRemovals?: boolean;
  report?: string;
}

async function runImport(
  directories: string[],
  { force, allowRemovals, report }: ImportFlags,
): Promise<void> {
  const config = parseConfig(storageConfigSchema);
  const objectStorage = await createObjectStorage(config.STORAGE_DIR);
  const reportDescriptor = report
    ? await nameFileInErrors('--report', async () => openSync(resolveArgumentPath(report), 'w'))
    : undefined;
  const database = await openProductionDatabase(config.DATABASE_URL);
  const printProblem = createProblemPrinter(console.warn);
  try {
    const summary = await importDataDirectory({
      database,
      objectStorage,
      storageDirectory: config.STORAGE_DIR,
      directories: directories.map(resolveArgumentPath),
      force,
      allowRemovals,
      onProgress: (message) => console.log(`[${process.uptime().toFixed(1)} s] ${message}`),
      onRowProblem: (problem) => {
        printProblem(problem);
        if (reportDescriptor) writeSync(reportDescriptor, `${formatRowProblem(problem)}\n`);
      },
    });
    console.log(formatSummary(summary));
    console.log(formatResourceUsage(process.uptime(), process.resourceUsage()));
  } catch (cause) {
    if (!(cause instanceof ImportError)) throw cause;
    throw new OperatorError(`Import failed: ${cause.message}\nNothing was changed.`, { cause });
  } finally {
    if (reportDescriptor) closeSync(reportDescriptor);
    await database.destroy();
  }
}

export const importCommand = new Command('import')
  .description('migrate the database, then add the files of data directories to the catalogue')
  .argument('<directories...>', 'data directories, laid out as in docs/operator/data-formats.md')
  .option('--force', 'read unchanged files too')
  .option('--allow-removals', 'accept a file that has lost over a tenth of its rows')
  .option('--report <file>', 'write every skipped row to this file')
  .showHelpAfterError()
  .action(runImport);
