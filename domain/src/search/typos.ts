const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Longer words are not corrected, which bounds the number of generated variants. */
const CORRECTABLE_WORD_MAX_LENGTH = 30;

/** A number is never corrected: "gr 20" is not a misspelling of "gr 10". */
export function isCorrectableWord(word: string): boolean {
  return word.length <= CORRECTABLE_WORD_MAX_LENGTH && /[a-z]/.test(word);
}

/** Returns `word` and its one-letter deletions. Two words within one edit share one of these. */
export function listDeletionKeys(word: string): string[] {
  const deletions = [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));
  return [...new Set([word, ...deletions])];
}

/** True when at most one deletion, insertion, substitution or adjacent swap separates the words. */
export function isWithinOneEdit(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isSwap && left.slice(index + 2) === right.slice(index + 2))
  );
}

/** Returns every other string within one edit of `word`. */
export function listEditVariants(word: string): string[] {
  const variants = new Set(listDeletionKeys(word));
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  variants.delete(word);
  return [...variants];
}
