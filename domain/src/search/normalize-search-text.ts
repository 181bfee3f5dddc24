/** Latin letters that Unicode decomposition leaves unchanged. */
const LETTER_EXPANSIONS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
  ['mt', 'mont'],
]);

/** A long-distance path is written "GR20" or "GR 20", so its number is a word of its own. */
const WORD_PATTERN = /gr(?=\d)|[a-z0-9]+/g;

function removeDiacritics(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // A soft hyphen is invisible, so it must not split a word.
      .replace(/[\u0300-\u036f\u00ad]/g, '')
      .replace(/[œæßøłđ]/g, (letter) => LETTER_EXPANSIONS[letter] ?? letter)
  );
}

/** Splits `text` into lower-case ASCII words, without accents, ligatures or punctuation. */
export function splitSearchWords(text: string): string[] {
  const lowerCaseText = /[^ -~]/.test(text) ? removeDiacritics(text) : text.toLowerCase();
  return lowerCaseText.match(WORD_PATTERN) ?? [];
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns the form in which texts are compared: "St-Côme-d’Olt" gives "saint come d olt". */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).map(expandAbbreviation).join(' ');
}
