import { directoryListSchema } from '@vadrouille/backend/infrastructure/config';
import { describe, it } from 'vitest';

type DirectoryVariable = 'OPEN_DATA_DIR' | 'SAMPLE_FILES_DIR';

/**
 * Declares a suite that reads real files, or one skipped test that names the unset variable.
 * `declareSuite` receives the variable's directories, in order.
 */
export function describeWithRealFiles(
  variableName: DirectoryVariable,
  title: string,
  declareSuite: (...directories: [string, ...string[]]) => void | Promise<void>,
) {
  const pathList = process.env[variableName];
  if (pathList) {
    describe(title, () => declareSuite(...directoryListSchema.parse(pathList)));
  } else {
    console.warn(`Skipped "${title}": ${variableName} is not set.`);
    it.skip(`${title} (${variableName} is not set)`);
  }
}
