import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { KINDS_BY_NOUN } from '../../../geography/names/vocabulary';

/** A sales pitch or an article before the name: "Visite libre du château", "Le musée". */
const LEADING_PHRASE =
  /^(?:visite(?:z|s?(?: (?:libre|guid[ée]e|comment[ée]e)s?)?) (?:du |des |de (?:la |l['’])|les? |la |l['’])|les? |la |l['’] ?)(?=(\p{L}+)(.*))/iu;

/** A clause about a label, an offer or the opening, which is not part of the name. */
const TRAILING_CLAUSE =
  /(?:\s[-–:>/]|,|\s\()\s*["«]?\s*(?:(?:un des |l['’]un des )?plus beaux|petite cit[ée]|jardin remarquable|mus[ée]e de france|monument historique|visites? |ferm[ée]|ouvert |class[ée]|inscrit|groupes?\b|individuels?\b).*$|\s*®/i;

const VILLAGE_PREFIX =
  /^(?:l[ae] )?(?:vieux |vieille |petite )?(?:village|commune|ville|cit[ée]|bourg|bastide|centre)(?: (?:m[ée]di[ée]vale?|perch[ée]e?|fortifi[ée]e?|fleurie?|historique|ancien|close|royale|thermale|de caract[èe]re))* (?:de (?=\S)|d['’] ?|(du |des ))/i;

/** Matches the prefix that is removed only when the commune's name follows it. */
const BARE_VILLAGE_PREFIX = /^village /i;

const ARTICLES_BY_CONTRACTION: Record<string, string> = { 'du ': 'Le ', 'des ': 'Les ' };

/** Removes the wording that tourist offices add to the name of a sight in `commune`. */
export function cleanListingName(rawName: string, commune: string): string {
  const clauses = rawName
    .replace(/^\s*\[[^\]]*\]\W*(?=\p{L})/u, '')
    .trim()
    .replace(TRAILING_CLAUSE, '')
    .split(/ [-–] /);
  if (
    clauses.length > 1 &&
    normalizeSearchText(clauses.at(-1) ?? '') === normalizeSearchText(commune)
  ) {
    clauses.pop();
  }
  const name = clauses.join(' - ');
  const [phrase, noun = '', remainder = ''] = LEADING_PHRASE.exec(name) ?? [];
  // The article is part of a name such as "La Tour-Blanche".
  const isCommonNoun = KINDS_BY_NOUN.has(normalizeSearchText(noun)) && !remainder.startsWith('-');
  const isCommune = normalizeSearchText(name) === normalizeSearchText(commune);
  return phrase && isCommonNoun && !isCommune ? capitalizeText(name.slice(phrase.length)) : name;
}

/** Returns the locality that `name` designates as a whole: "Bastide de Domme" gives "Domme". */
export function findVillageName(name: string, commune: string): string | undefined {
  const [prefix, contraction] = VILLAGE_PREFIX.exec(name) ?? [];
  if (prefix) {
    const article = ARTICLES_BY_CONTRACTION[contraction?.toLowerCase() ?? ''] ?? '';
    return article + name.slice(prefix.length);
  }
  const villageName = name.replace(BARE_VILLAGE_PREFIX, '');
  // A merged commune often extends the name of its main village.
  const isCommune = `${normalizeSearchText(commune)} `.startsWith(
    `${normalizeSearchText(villageName)} `,
  );
  const isBareNoun = KINDS_BY_NOUN.has(normalizeSearchText(villageName));
  return isCommune && !isBareNoun ? villageName : undefined;
}
