import type { PlaceAccess } from '@vadrouille/domain/places/access';

import { type FeatureKind, KINDS_BY_NOUN } from '../../../geography/names/vocabulary';

// Every pattern is matched against one result of `listClauses`.

const PUBLIC = '(?:au (?:grand )?public|a la visite|aux visit\\w+)';

const CLOSURE = new RegExp(
  [
    String.raw`\bne se visite(?:nt)? (?:pas|plus)`,
    String.raw`\bne (?:peut|peuvent) (?:pas |plus )?(?:etre visite|se visiter)`,
    String.raw`\b(?:non|pas|plus) visitable`,
    String.raw`\b(?:non|pas|plus) (?:ouverte?s?|accessibles?) ${PUBLIC}`,
    String.raw`\b(?:fermee?s?|interdite?s?|inaccessibles?) ${PUBLIC}`,
    String.raw`\bfermee?s? definitivement|\bdefinitivement (?:ses portes|ferme)`,
    String.raw`\baucune visite\b|^acces (?:strictement )?interdit(?! aux?\b| en\b)`,
  ].join('|'),
);

/** A closure with dates or for works says nothing about next season. */
const TEMPORARY =
  /\b(?:travaux|temporair\w+|provisoir\w+|occasionnel\w+|exceptionnellement ferme\w*|en raison|pour (?:le moment|l instant)|a compter|jusqu\w*|pendant|durant|longtemps|autrefois|etait|rouv\w+|reouv\w+|hiver|le (?:lundi|mardi)|du \d+(?:er)?|librement|sans guide)\b/;

const EXTERIOR =
  /\b(?:visibles?|observables?|voir|admir\w+|apercevoir|apercoit) (?:\w+ ){0,4}?(?:(?:de|depuis) (?:l exterieur|la (?:rue|route|voie|rive))|en chemin|lors de la|au fil de|en parcourant)|\bvaut le detour|\bl interieur\b|\bsauf\b|\ben dehors des\b/;
const EXTERIOR_ONLY =
  /\b(?:(?:uniquement|seulement|que) (?:visibles? )?(?:de|depuis) (?:l exterieur|la (?:rue|route))|(?:de|depuis) (?:l exterieur|la (?:rue|route)) (?:uniquement|seulement)|pas de visite (?:a|de) l interieur|seuls? (?:les exterieurs|l exterieur))/;

const OPENING = new RegExp(
  [
    String.raw`(?<!\b(?:non|pas|plus|jamais) )\b(?:ouverte?s? (?:\w+ )?${PUBLIC}|visitables?|accessibles? ${PUBLIC})`,
    String.raw`(?<!\bne )\bse visite(?:nt)?\b|\bouverture ${PUBLIC}`,
    String.raw`(?<!\bpas de )\bvisites? (?:guidee|libre|commentee)`,
    String.raw`\b(?:amenagee?s?|ouverte?s?) (?:pour (?:le tourisme|l[ae]s? visite)|au tourisme)|\b(?:grottes?|cavite|site) touristique`,
    String.raw`\bvisiteurs (?:par an|chaque annee)|\b(?:entree|acces) libre`,
  ].join('|'),
);

/** Words that stand for the whole place as the subject of a clause. */
const WHOLE_PLACE_WORD =
  /\b(?:il|elle|site|lieu|edifice|batiment|batisse|monument|domaine|propriete|demeure|patrimoine|elements?|ensemble|interieur|acces|prive|privee|cavite|ouvrage)\b/;

/** These are only ever parts of a place, unless its name has the word. */
const PART_WORD =
  /\b(?:salles?|etages?|orgues?|crypte|tombeau|clocher|parties?|galeries?|carrieres?|caves?|souterrains?|grottes?)\b/;

/** Tests whether `subject`, the start of a clause, designates the place and not something in it. */
function designatesPlace(
  subject: string,
  name: { normalized: string; kind?: FeatureKind },
): boolean {
  const partWord = PART_WORD.exec(subject)?.[0];
  if (partWord && !name.normalized.includes(partWord.replace(/s$/, ''))) return false;
  const kinds = subject.split(' ').flatMap((word) => KINDS_BY_NOUN.get(word) ?? []);
  const isShort = subject.trim().split(' ').length <= 2;
  if (kinds.length === 0) return isShort || WHOLE_PLACE_WORD.test(subject);
  return !name.kind || kinds.includes(name.kind) || /\bpropriete privee\b/.test(subject);
}

/** Returns what the `clauses` of one description say about visiting the place called `name`. */
export function readStatedAccess(
  clauses: readonly string[],
  name: { normalized: string; kind?: FeatureKind },
): Exclude<PlaceAccess, 'specialists' | 'unknown'> | undefined {
  const isOpen = clauses.some((clause) => OPENING.test(clause));
  const isClosed = clauses.some((clause) => {
    const match = CLOSURE.exec(clause);
    return match && !TEMPORARY.test(clause) && designatesPlace(clause.slice(0, match.index), name);
  });
  if (isClosed) {
    // What is open beside a closed building is its park or its courtyard.
    return isOpen || clauses.some((clause) => EXTERIOR.test(clause)) ? 'exterior_only' : 'closed';
  }
  if (clauses.some((clause) => EXTERIOR_ONLY.test(clause))) return 'exterior_only';
  return isOpen ? 'open' : undefined;
}
