/** French and English abbreviations that introduce the next word, so they never end a sentence. */
const PREFIX_ABBREVIATION =
  /(?<![\p{L}\d])(?:av|ap|apr|cf|réf|ca|Ste?s?|Mt|Mgr|Dr|Pr|MM|Mmes?|Mlles?|Mrs?)\./u;

/** These introduce a number or a quotation, but can end a sentence: "en plein vol.", "2 km env.". */
const AMBIGUOUS_ABBREVIATION = /(?<![\p{L}\d])(?:env|alt|vol|fig|approx|lit)\./u;
const ABBREVIATION_BEFORE_VALUE = new RegExp(
  `(?<=${AMBIGUOUS_ABBREVIATION.source})\\s+[\\d«"]`,
  'u',
);

/** An initial, as in "J. Martin", or a one-letter abbreviation before a number, as in "c. 1200". */
const INITIAL = /(?<![\p{L}\d°.-])\p{Lu}\./u;
const LETTER_BEFORE_NUMBER = /(?<=(?<![\p{L}\d])[cpv]\.)\s+\d/u;

/** Matches the white space between two sentences. */
export const SENTENCE_BOUNDARY = new RegExp(
  `(?<=[.!?…])(?<!${PREFIX_ABBREVIATION.source}|${INITIAL.source})` +
    `(?!${LETTER_BEFORE_NUMBER.source}|${ABBREVIATION_BEFORE_VALUE.source})` +
    `\\s+(?=[\\p{Lu}\\d«"•])`,
  'gu',
);

const UNFINISHED_ENDING = new RegExp(
  `(?:${PREFIX_ABBREVIATION.source}|\\([^()]*${AMBIGUOUS_ABBREVIATION.source})$`,
  'u',
);

export function listSentenceEnds(text: string): number[] {
  return [...text.matchAll(SENTENCE_BOUNDARY)].map(({ index }) => index);
}

export function takeSentences(text: string, sentenceCount: number): string {
  return text.slice(0, listSentenceEnds(text)[sentenceCount - 1]);
}

/** Removes a last sentence that its source cut at an abbreviation, as in "… en 51 av.". */
export function removeUnfinishedSentence(text: string): string {
  if (!UNFINISHED_ENDING.test(text)) return text;
  return text.slice(0, listSentenceEnds(text).at(-1) ?? 0);
}
