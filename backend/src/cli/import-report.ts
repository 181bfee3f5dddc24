import type { ImportSummary, RowProblem } from '../importers/pipeline/import-context';

/** Rows printed per file and reason. Faults get more lines than rows filtered on purpose. */
const PRINTED_FAULT_COUNT = 10;
const PRINTED_FILTERED_ROW_COUNT = 1;
/** Rows printed in one run, over all files. */
const PRINTED_TOTAL_COUNT = 200;
/** Unrecognized files named in the summary. */
const PRINTED_FILE_COUNT = 30;

const FAULT_REASONS = new Set<RowProblem['reason']>([
  'invalid_row',
  'missing_position',
  'outside_france',
  'photo_without_place',
  'unnamed',
]);

export function formatRowProblem({ file, position, reason, message }: RowProblem): string {
  return `${file}, ${position}: ${reason}: ${message}`;
}

/** Returns a callback that prints only the first problems of each file and reason. */
export function createProblemPrinter(print: (line: string) => void): (problem: RowProblem) => void {
  const counts = new Map<string, number>();
  let totalCount = 0;
  return (problem) => {
    const key = `${problem.file} ${problem.reason}`;
    const count = counts.get(key) ?? 0;
    const limit = FAULT_REASONS.has(problem.reason)
      ? PRINTED_FAULT_COUNT
      : PRINTED_FILTERED_ROW_COUNT;
    if (count >= limit || totalCount >= PRINTED_TOTAL_COUNT) return;
    counts.set(key, count + 1);
    totalCount++;
    print(`  Skipped ${formatRowProblem(problem)}`);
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
  const skipped = Object.entries(summary.skippedRowCounts).sort(
    ([, left], [, right]) => right - left,
  );
  const skippedCount = skipped.reduce((sum, [, count]) => sum + count, 0);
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
