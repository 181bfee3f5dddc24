import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { isGenericWord } from '../../../geography/names/parse-name';
import { FUNCTION_WORDS } from '../../../geography/names/vocabulary';

/** Normalized words that say that a line is a walk, or describe its waymark or its length. */
const WALK_WORD =
  /^(?:circuit|cicruit|circulaire|boucle|sentier|parcours|chemin|bal{1,2}ade|promenade|rando|randonnee|itineraire|trail|tour|piste|trace|ligne|lineaire|route|pedestre|balisee?|balisage|autre|grande?|petite?|moyen(?:ne)?|courte?|long(?:ue)?|locale?|niveau|numero|no?|bis|km|pr|pdipr|ctl|ctr|etape|jour)s?$|^(?:jaune|bleue?|rouge|verte?|orange|violet(?:te)?|noire?|blanc(?:he)?|marron|rose|yellow|blue|red|green|white|black|anneau|disque|losange|triangle|rectangle|croix|chevalet|cercle|rond|point|dot|ring|cross|diamond|square|circle|bar|stripe|x)$|\d(?!\d*(?:er?|eme)$)|^.$/;

/** Themes that hundreds of walks share. */
const THEME_WORD =
  /^(?:sportif|sante|decouverte|botanique|interpretation|pedagogique|nature|familial|thematique|crete|coteaux?|vigne|vignoble|bois|hameau|littoral|cotier|douanier|vallee|source|lande|colline|riviere|roche|rocher|autour)s?$/;

const LENGTH = String.raw`\d+(?:[.,]\d+)? ?kms?\b`;
const NUMBER = String.raw`(?:n[°o]? ?|numéro )?\d{1,3}(?: ?bis|[a-d])?`;
const WALK_NOUN = '(?:circuit|boucle|parcours|promenade|balade|itinéraire|trail|sentier|pr)';
const SEPARATOR = String.raw`(?: ?[-–:.,/•] | ?: ?)`;

/** Numbers, waymark codes and lengths around a name: "[8] ", "S08 - ", " - Circuit N°37". */
const CODE_PATTERNS = [
  /^\[[^\]]{1,8}\] ?/,
  new RegExp(
    String.raw`^(?:${WALK_NOUN} )?n° ?\d+[a-d]?(?: ${LENGTH})?(?:${SEPARATOR}| (?!d[eu']))`,
    'i',
  ),
  new RegExp(`^(?:${WALK_NOUN} ?(?:pédestre )?)?${NUMBER}${SEPARATOR}`, 'i'),
  /^(?:(?:Circuit|Boucle|Parcours) )?\d{1,2} (?=\p{Lu}\p{Ll}+[^s\P{Ll}](?:[ -]|$))(?!Km)/u,
  new RegExp(String.raw`^(?!GR)[A-Z]{1,3}\d{1,3}[a-d]?(?:${SEPARATOR}|-)`),
  /^\d{1,2}[a-d]? (?=(?:sentier|circuit|boucle|chemin|corniche|le|la|les) )/i,
  /^pdipr[ -]+/i,
  new RegExp(
    String.raw` ?\(${LENGTH}[^)]*\)$|(?:${SEPARATOR}| )(?:version |de |circuit )?${LENGTH}$`,
    'i',
  ),
  new RegExp(`${SEPARATOR}(?:${WALK_NOUN} )?${NUMBER}$`, 'i'),
  /(?: (?:circuit|boucle))? n[°o] ?\d+$| (?:circuit|boucle) \d+$| [a-z]{3}\d+$| \(\d+\)$/i,
];

/** Compilers append the commune to a name that identifies nothing: "Lu14 · Gavarnie-Gèdre". */
const COMMUNE_SUFFIX = / · .*$/;

/** "UTAN For 1", "SPHC", "SG 1". */
const ACRONYM_CODE = /^[A-Z][A-Za-z][A-Z]{1,2}(?: \w{1,3})* [A-Z]?\d+$|^[A-Z]{2,4}(?: \d+)?$/;

/** "Denecourt 16". Walkers follow the number on the ground, so it stays in the name. */
const SERIES_NUMBER = /(?<!\b(?:du|de|des))\s\d{1,2}$/;

export interface HikeName {
  /** Without its codes. */
  text: string;
  /**
   * `code`: only a number, an acronym or a waymark. `generic`: common nouns, a numbered series, or
   * a short name after a code.
   */
  kind: 'proper' | 'generic' | 'code';
}

/** "Sentier Bleu" and "Croix jaune" are waymarks, but "La Croix" and "Les Blancs" are places. */
function listIdentifyingWords(text: string): string[] {
  const words = normalizeSearchText(text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=CT[LR])/gu, ' '))
    .split(' ')
    .filter((word) => word !== '');
  return words.filter(
    (word, index) =>
      !FUNCTION_WORDS.has(word) &&
      (!WALK_WORD.test(word) ||
        (/^(?:croix|tours|roses?)$/.test(word) &&
          words.slice(0, index).some((other) => FUNCTION_WORDS.has(other)))),
  );
}

export function parseHikeName(name: string): HikeName {
  const baseName = name.replace(COMMUNE_SUFFIX, '').replace(/(?<=[ (])Depuis /, 'depuis ');
  const text = capitalizeText(
    CODE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), baseName)
      .trim()
      .replace(/^"([^"]*)"$/, '$1'),
  );
  if (/^GRP? ?\d/.test(text)) return { text, kind: 'proper' };
  const words = listIdentifyingWords(text);
  if (words.length === 0 || ACRONYM_CODE.test(text)) return { text, kind: 'code' };
  const isGeneric =
    words.every((word) => [word, word.replace(/s$/, '')].some(isCommonWord)) ||
    (text !== baseName && words.length === 1) ||
    SERIES_NUMBER.test(text);
  return { text, kind: isGeneric ? 'generic' : 'proper' };
}

function isCommonWord(word: string): boolean {
  return isGenericWord(word) || THEME_WORD.test(word);
}
