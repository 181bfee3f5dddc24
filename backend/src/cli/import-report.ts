import { sort, sum } from 'd3-array';

import type { ImportSummary, RowProblem } from '../importers/pipeline/import-context';
import { isInvalidRowReason } from '../importers/sources/source-row';

/** Invalid rows printed per file and reason. Rows filtered on purpose are only counted. */
const PRINTED_ROW_COUNT = 3;
const PRINTED_INVALID_ROW_COUNT = 20;
/** Unrecognized files named in the summary. */
const PRINTED_FILE_COUNT = 30;

export function formatRowProblem({ file, position, reason, message }: RowProblem): string {
  return `${file}, ${position}: ${reason}: ${message}`;
}

/** Returns a callback that prints only the first invalid rows of each file and reason. */
export function createProblemPrinter(print: (line: string) => void): (problem: RowProblem) => void {
  const counts = new Map<string, number>();
  return (problem) => {
    const { file, reason } = problem;
    if (!isInvalidRowReason(reason)) return;
    const key = `${file} ${reason}`;
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    const limit = reason === 'invalid_row' ? PRINTED_INVALID_ROW_COUNT : PRINTED_ROW_COUNT;
    if (count < limit) print(`  Skipped ${formatRowProblem(problem)}`);
    if (count === limit) print(`  Skipped more rows of ${file}: ${reason}`);
  };
}

function formatUnrecognizedFiles(files: readonly string[]): string[] {
  if (files.length === 0) return [];
  return [
    `Not imported (unrecognized file or uncredited photo): ${files.length}`,
    ...files.slice(0, PRINTED_FILE_COUNT).map((file) => `  ${file}`),
    ...(files.length > PRINTED_FILE_COUNT
      ? [`  and ${files.length - PRINTED_FILE_COUNT} more`]
      : []),
  ];
}

export function formatSummary(summary: ImportSummary): string {
  const skipped = sort(Object.entries(summary.skippedRowCounts), ([, count]) => -count);
  const skippedCount = sum(skipped, ([, count]) => count);
  return [
    '',
    ...formatUnrecognizedFiles(summary.unrecognizedFiles),
    `Files: ${summary.readFileCount} read, ${summary.unchangedFileCount} unchanged`,
    `Rows: ${summary.importedRowCount} imported, ${summary.mergedRowCount} merged, ` +
      `${skippedCount} skipped${skippedCount > 0 ? ' (--force --report <file> lists them)' : ''}`,
    ...skipped.map(([reason, count]) => `  ${reason}: ${count}`),
    `Photos: ${summary.addedPhotoCount} added`,
    `Places: ${summary.addedPlaceCount} added, ${summary.updatedPlaceCount} updated, ` +
      `${summary.withdrawnPlaceCount} withdrawn, ${summary.placeCount} in the catalogue`,
  ].join('\n');
}

export function formatResourceUsage(durationS: number, usage: NodeJS.ResourceUsage): string {
  const cpuTimeS = (usage.userCPUTime + usage.systemCPUTime) / 1e6;
  return (
    `Finished in ${durationS.toFixed(1)} s ` +
    `(CPU ${cpuTimeS.toFixed(1)} s, peak memory ${Math.round(usage.maxRSS / 1024)} MB)`
  );
}
