import { CATEGORY_TERMS } from '@vadrouille/domain/search/category-words';

const SHORT_PREFIX_MAX_LENGTH = 3;

/** Their prefixes match over 1% of the places. A change needs a migration of the stored vectors. */
const FREQUENT_TERMS = `abbaye baignade balade beach belvedere cascade castle chapelle chateau
  circuit grande grotte hiking marche market montagne monument musee museum natural naturel pierre
  plage pointe randonnee rocher sainte sentier trail viewpoint village waterfall`.split(/\s+/);

const FREQUENT_PREFIXES = new Set(
  FREQUENT_TERMS.flatMap((term) => [...term].map((_, index) => term.slice(0, index + 1))),
);

/**
 * For `prefix:*`, a GIN index collects every row that has the prefix, whatever the other words. It
 * can skip through the rows of a whole lexeme, so a frequent prefix is stored as one.
 */
function isStoredPrefix(prefix: string): boolean {
  return prefix.length <= SHORT_PREFIX_MAX_LENGTH || FREQUENT_PREFIXES.has(prefix);
}

/** Returns the lexemes to store with a term of a name or a commune. */
export function listPrefixLexemes(term: string): string[] {
  const lexemes: string[] = [];
  for (let end = 1; end < term.length && isStoredPrefix(term.slice(0, end)); end += 1) {
    lexemes.push(`^${term.slice(0, end)}`);
  }
  return lexemes;
}

/** Returns `tsquery` operands, one of which matches if a term of any field starts with `prefix`. */
export function listPrefixOperands(prefix: string): string[] {
  if (!isStoredPrefix(prefix)) return [`${prefix}:*`];
  return [prefix, `^${prefix}`, ...[...CATEGORY_TERMS].filter((term) => term.startsWith(prefix))];
}
