import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { groupBy } from '@vadrouille/domain/collections/group-by';

import type { CommunesTable } from '../../modules/towns/towns.tables';

export const REGISTER_ATTRIBUTION =
  'Insee and La Poste, communes and postcodes (Etalab), Licence Ouverte 2.0';

/** A row of the official register, as `@etalab/decoupage-administratif` publishes it. */
interface RegisterEntry {
  code: string;
  nom: string;
  type: 'commune-actuelle' | 'commune-deleguee' | 'commune-associee' | 'arrondissement-municipal';
  departement: string;
  population?: number;
  codesPostaux?: string[];
  anciensCodes?: string[];
  /** The commune that a delegated or associated one is part of. */
  chefLieu?: string;
  /** Paris, Lyon or Marseille, for one of their districts. */
  commune?: string;
}

/** Maps each current or former INSEE code to today's commune. */
export async function readCommuneRegister(): Promise<Map<string, CommunesTable>> {
  const path = createRequire(import.meta.url).resolve(
    '@etalab/decoupage-administratif/data/communes.json',
  );
  const entries = JSON.parse(await readFile(path, 'utf8')) as RegisterEntry[];
  const partsByCode = groupBy(entries, ({ chefLieu, commune }) => chefLieu ?? commune);
  const communesByCode = new Map<string, CommunesTable>();
  for (const entry of entries.filter(({ type }) => type === 'commune-actuelle')) {
    const parts = partsByCode.get(entry.code) ?? [];
    const commune = {
      code: entry.code,
      name: entry.nom,
      departmentCode: entry.departement,
      population: entry.population ?? null,
      postcodes: entry.codesPostaux ?? [],
      formerNames: parts
        .filter(({ chefLieu, nom }) => chefLieu && nom !== entry.nom)
        .map(({ nom }) => nom),
    };
    // A restored commune takes its code back.
    communesByCode.set(entry.code, commune);
    for (const code of [...(entry.anciensCodes ?? []), ...parts.map((part) => part.code)]) {
      if (!communesByCode.has(code)) communesByCode.set(code, commune);
    }
  }
  return communesByCode;
}
