import { expandAbbreviation, splitSearchWords } from './normalize-search-text';

/**
 * Returns the index of the word of `name` from which `text` is typed, or -1. The last word of
 * `text` is a prefix: "granit ro" is at index 2 of "Côte de Granit rose".
 */
export function findNameMatch(name: string, text: string): number {
  const nameWords = splitSearchWords(name).map(expandAbbreviation);
  const words = splitSearchWords(text);
  if (words.length === 0) return -1;
  return nameWords.findIndex((_word, startIndex) =>
    words.every((word, index) => {
      const nameWord = nameWords[startIndex + index];
      const isPrefix = index === words.length - 1 && nameWord?.startsWith(word);
      return isPrefix || nameWord === expandAbbreviation(word);
    }),
  );
}
