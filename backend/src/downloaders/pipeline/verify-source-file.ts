import { parseSourceFile } from '../../importers/sources/parse-source-file';

/** Reads a file of places or trails as the import does, and returns the count of valid rows. */
export async function verifySourceFile(path: string): Promise<number> {
  const { rows } = await parseSourceFile(path);
  return rows.filter((row) => 'record' in row).length;
}
