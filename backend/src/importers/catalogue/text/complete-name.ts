import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { AdministrativeAreas } from '../../../geography/create-geography';
import type { ParsedName } from '../../../geography/names/parse-name';
import { appendComplement } from '@vadrouille/domain/i18n/french-grammar';

const BATHING_NOUN =
  /\b(?:plages?|plagette|baignade|calanque|crique|anse|base|bains?|piscine|baie)\b/;

const MARKET_NOUN = /marche|halle|foire|brocante|criee|puces|market|mercat/;

/** How "Plage" joins a label, by the label's first word. */
const BEACH_PREFIXES: [start: RegExp, replacement: string][] = [
  [/^L(?=a |')/, 'Plage de l'],
  [/^Lac\b/, 'Plage du lac'],
  [/^Plan d'eau/, "Plage du plan d'eau"],
  [/^[EÉ]tang\b/, "Plage de l'étang"],
  [/^(?=(?:Pont|Moulin|Camping|Centre|Bourg|Cap|Fort|Poste|Casino|Phare|Parc)\b)/, 'Plage du '],
];

/** Categories in which a bare noun, such as "Le Puy", is a proper name. */
const PROPER_NAME_CATEGORIES: ReadonlySet<PlaceCategory> = new Set(['village', 'natural_site']);

/** Turns the label of a water sampling point ("Nice - Opéra") into a name ("Plage Opéra"). */
export function formatBathingSiteName(label: string, commune = ''): string {
  const [prefix = '', ...clauses] = label.split(' - ');
  const isCommunePrefix = normalizeSearchText(commune).includes(normalizeSearchText(prefix));
  const name = isCommunePrefix && clauses.length > 0 ? capitalizeText(clauses.join(' - ')) : label;

  if (BATHING_NOUN.test(normalizeSearchText(name))) return name;
  if (normalizeSearchText(name) === normalizeSearchText(commune)) {
    return appendComplement('Plage', commune);
  }
  const beachPrefix = BEACH_PREFIXES.find(([start]) => start.test(name));
  if (beachPrefix) return name.replace(...beachPrefix);
  return /^(?:Les?|Du|Des?) /.test(name) ? appendComplement('Plage', name) : `Plage ${name}`;
}

/** Adds the commune to a generic name: "Château" gives "Château d'Ancy", or "Château près d'Ancy". */
export function completeName(
  name: string,
  { normalized, kind, isGeneric }: ParsedName,
  category: PlaceCategory,
  { commune, isCommuneApproximate }: AdministrativeAreas,
): string {
  if (commune === null || (PROPER_NAME_CATEGORIES.has(category) && kind !== 'garden')) return name;
  const appendCommune = (noun: string): string =>
    appendComplement(isCommuneApproximate && name !== commune ? `${noun} près` : noun, commune);

  // Mappers often give a market the name of its square or district.
  if (category === 'market' && (kind === 'square' || !MARKET_NOUN.test(normalized))) {
    const marketName = appendCommune('Marché');
    return isGeneric || name === commune ? marketName : `${marketName} (${name})`;
  }
  if (category === 'viewpoint' && name === commune) return appendCommune('Point de vue');
  if (!isGeneric || ` ${normalized} `.includes(` ${normalizeSearchText(commune)} `)) return name;
  return appendCommune(capitalizeText(name.replace(/^(?:Les? |La |L')/, '')));
}
