import {
  isContrastWord,
  listSharedWords,
  subtractWords,
} from '../../geography/names/compare-words';
import { parseName } from '../../geography/names/parse-name';

/**
 * Tests whether one name has every identifying word of the other. "Crique de Conleau" is similar to
 * "Plage de Conleau", but "Lac Blanc supérieur" is not similar to "Lac Blanc".
 */
export function areNamesSimilar(leftName: string, rightName: string): boolean {
  const [left, right] = [parseName(leftName), parseName(rightName)];
  if (left.words.join('') === right.words.join('')) return true;
  const extraWordLists = [
    subtractWords(left.words, right.words),
    subtractWords(right.words, left.words),
  ];
  return (
    listSharedWords(left, right).length > 0 &&
    extraWordLists.some((words) => words.length === 0) &&
    !extraWordLists.flat().some(isContrastWord)
  );
}
