import path from 'node:path';

import { describe, it } from 'vitest';

type DirectoryVariable = 'OPEN_DATA_DIR' | 'SAMPLE_FILES_DIR';

/** Declares a suite that reads real files, or one skipped test that names the unset variable. */
export function describeWithRealFiles(
  variableName: DirectoryVariable,
  title: string,
  declareSuite: (directory: string) => void | Promise<void>,
) {
  const directory = process.env[variableName];
  if (directory) {
    describe(title, () => declareSuite(path.resolve(directory)));
  } else {
    console.warn(`Skipped "${title}": ${variableName} is not set.`);
    it.skip(`${title} (${variableName} is not set)`);
  }
}
