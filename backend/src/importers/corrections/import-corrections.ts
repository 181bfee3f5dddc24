import { getAssetPath } from '../../infrastructure/assets';
import { nameFileInErrors } from '../../infrastructure/import-error';
import { type CorrectionsById, indexCorrections } from '../catalogue/corrections/correction';
import type { SourceRecord } from '../catalogue/source-record';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { listStoredCorrections, saveCorrections } from './corrections.repository';
import { readCorrections } from './read-corrections';

export function importCorrections(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  return importChangedFiles(context, files, async ({ path, relativePath }) => {
    const corrections = await nameFileInErrors(relativePath, () => readCorrections(path));
    await saveCorrections(context.transaction, path, corrections);
    return { rowCount: corrections.length };
  });
}

/** Returns the bundled corrections, overridden by the operator's. Reports the operator's unknown ids. */
export async function loadCorrections(
  { transaction, reportProgress }: ImportContext,
  records: readonly SourceRecord[],
): Promise<CorrectionsById> {
  const storedCorrections = await listStoredCorrections(transaction);
  const unknownIds = new Set(
    storedCorrections.flatMap(({ id, alternative, duplicateOf, partOf }) =>
      // The id of a village that only the gazetteer lists is derived during the merge.
      [id, alternative, duplicateOf, partOf].filter(
        (value) => value && !value.startsWith('geonames:'),
      ),
    ),
  );
  for (const { id } of records) unknownIds.delete(id);
  if (unknownIds.size > 0) {
    reportProgress(`Corrections name ids that no imported row has: ${[...unknownIds].join(', ')}`);
  }
  const bundledCorrections = await readCorrections(getAssetPath('corrections.csv'));
  return indexCorrections([...bundledCorrections, ...storedCorrections]);
}
