import { type Clock, systemClock } from '../infrastructure/clock';
import { getErrorMessage, nameFileInErrors } from '../infrastructure/import-error';
import type { DownloadContext, DownloadSource, PlannedFile } from './pipeline/download-source';
import { formatTotalSize } from './pipeline/format-size';
import { isUpToDate, updateFile } from './pipeline/update-file';

const PROGRESS_INTERVAL_MS = 5000;

interface DataDownloadOptions extends DownloadContext {
  sources: readonly DownloadSource[];
  clock?: Clock;
  /** Stops after the plan. */
  dryRun?: boolean;
  onProgress: (message: string) => void;
}

/**
 * Reports the plan, then downloads the outdated files of each source in turn.
 * Returns one message per failed source or file. A failure does not stop the others.
 */
export async function downloadDataDirectory(options: DataDownloadOptions): Promise<string[]> {
  const { sources, dataDirectory, clock = systemClock, dryRun, onProgress } = options;
  const failures: string[] = [];
  function recordFailure(error: unknown): void {
    failures.push(getErrorMessage(error));
    onProgress(`  Failed: ${getErrorMessage(error)}`);
  }

  const files: PlannedFile[] = [];
  onProgress('To download:');
  for (const { name, planFiles } of sources) {
    await nameFileInErrors(name, async () => {
      const outdatedFiles: PlannedFile[] = [];
      for (const file of await planFiles(options)) {
        if (!(await isUpToDate(dataDirectory, file, clock.getNow()))) outdatedFiles.push(file);
      }
      files.push(...outdatedFiles);
      onProgress(`  ${name}: ${formatTotalSize(outdatedFiles)}`);
    }).catch(recordFailure);
  }
  if (files.length > 0) onProgress(`Total: ${formatTotalSize(files)}`);
  if (dryRun) return failures;

  for (const [index, file] of files.entries()) {
    onProgress(`[${index + 1}/${files.length}] ${file.relativePath}`);
    let reportTimeMs = performance.now();
    await nameFileInErrors(file.relativePath, () =>
      updateFile(dataDirectory, file, clock.getNow(), {
        reportProgress(message) {
          if (performance.now() - reportTimeMs < PROGRESS_INTERVAL_MS) return;
          reportTimeMs = performance.now();
          onProgress(`  ${message}`);
        },
        reportNotice: (message) => onProgress(`  ${message}`),
      }),
    ).catch(recordFailure);
  }
  return failures;
}
