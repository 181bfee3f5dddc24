import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { nameFileInErrors } from '../../infrastructure/import-error';
import { saveCommunes } from '../../modules/towns/gazetteer.service';
import type { CommunesTable } from '../../modules/towns/towns.tables';
import type { DataFile } from '../pipeline/data-directory';
import { importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { readCommuneRegister, REGISTER_ATTRIBUTION } from './commune-register';
import { BOUNDARIES_ATTRIBUTION } from './import-boundaries';
import { parseCommuneOutlines } from './parse-commune-outlines';

/** A district of Paris, Lyon or Marseille. */
const DISTRICT_NAME = /\d/;

function addFormerName(commune: CommunesTable, name: string): void {
  const knownNames = [commune.name, ...commune.formerNames];
  if (knownNames.includes(name) || DISTRICT_NAME.test(name)) return;
  if (knownNames.map(normalizeSearchText).includes(normalizeSearchText(name))) return;
  commune.formerNames.push(name);
}

/** Stores each outline under the commune that its area belongs to today. */
export function importCommunes(context: ImportContext, files: readonly DataFile[]): Promise<void> {
  return importChangedFiles(context, files, async ({ path, relativePath }) => {
    const parsed = await nameFileInErrors(relativePath, () => parseCommuneOutlines(path));
    const register = await readCommuneRegister();
    const communes = new Set<CommunesTable>();
    const outlines = parsed.outlines.map(({ name, ...outline }) => {
      const { code } = outline;
      // A commune that is newer than the register keeps the name in the file.
      const commune = register.get(code) ?? {
        code,
        name,
        departmentCode: code.slice(0, 2),
        population: null,
        postcodes: [],
        formerNames: [],
      };
      addFormerName(commune, name);
      communes.add(commune);
      return { ...outline, communeCode: commune.code };
    });
    await saveCommunes(context.transaction, communes, outlines);
    const { attribution = BOUNDARIES_ATTRIBUTION } = parsed;
    return { rowCount: outlines.length, attribution: `${attribution}\n${REGISTER_ATTRIBUTION}` };
  });
}
