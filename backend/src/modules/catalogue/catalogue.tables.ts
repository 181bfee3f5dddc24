import type { Generated } from 'kysely';

export interface ImportedFilesTable {
  path: string;
  sha256: string;
  attribution: string | null;
  importedAt: Generated<Date>;
}

export interface CatalogueTables {
  importedFiles: ImportedFilesTable;
}
