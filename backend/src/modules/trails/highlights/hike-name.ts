import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';

import { listSharedWords } from '../../../geography/names/compare-words';
import { parseName } from '../../../geography/names/parse-name';

/** A word beside a hyphen belongs to a commune, as in "Villers-le-Lac". */
const HIGHLIGHT_WORDS: [TrailHighlight, RegExp][] = [
  ['lake', /(?<![\p{L}-])(?:lacs?|[eé]tangs?|plan d['’]eau)(?![\p{L}-])/iu],
  ['waterfall', /(?<![\p{L}-])cascades?(?![\p{L}-])/iu],
];

/** "Les balcons du lac" only looks at it. */
const DISTANT_VIEW_WORD =
  /\b(?:vues?|balcons?|belv[eé]d[eè]res?|panoramas?|dessus|hauts|hauteurs)\b/i;

/** The catalogue lacks most ponds and small waterfalls, which the name of a hike may attest. */
export function listNamedHighlights(hikeName: string): TrailHighlight[] {
  if (DISTANT_VIEW_WORD.test(hikeName)) return [];
  return HIGHLIGHT_WORDS.filter(([, word]) => word.test(hikeName)).map(([highlight]) => highlight);
}

/** Tests whether a hike is named after the lake, or after no lake in particular: "Tour du lac". */
export function isNamedAfterLake(hikeName: string, lakeName: string): boolean {
  if (!listNamedHighlights(hikeName).includes('lake')) return false;
  return (
    /\b(?:du lac|de l['’][eé]tang)$/i.test(hikeName) ||
    listSharedWords(parseName(hikeName), parseName(lakeName)).length > 0
  );
}
