import { listSentenceEnds } from './sentences';

/** Characters. Publishers cut longer texts only, so an earlier ellipsis is the author's. */
const CUT_TEXT_MIN_LENGTH = 200;

/** Some tourist offices cut at 300 characters, in the middle of a word and with no ellipsis. */
const UNMARKED_CUT_MIN_LENGTH = 285;

/** Characters. A shorter start of a sentence may lack its verb. */
const CLAUSE_MIN_LENGTH = 110;

const ELLIPSIS = /\s*(?:\[|\()?(?:…|\.{3})(?:\]|\))?$/;
const FINAL_PUNCTUATION = /[.!?»")]$/;

const CLAUSE_BOUNDARY =
  /, | ?[;:] | \(| (?:afin d|alors qu|ainsi qu|tandis qu|tout en |dont |où )/g;

/** A clause that ends with one of these words continues after its comma. */
const OPEN_ENDING = /(?:^|\s)(?:qui|que|dont|où|et|mais|car|est|sont|fut|a|avec|notamment|ainsi)$/;

/** Ends a cut sentence at its last complete clause. Returns '' when it has none. */
function closeSentence(sentence: string): string {
  const clauseEnds = [...sentence.matchAll(CLAUSE_BOUNDARY)].map(({ index }) => index);
  const clause = clauseEnds
    .map((index) => sentence.slice(0, index))
    .findLast((start) => !OPEN_ENDING.test(start) && !/[(«][^)»]*$/.test(start));
  return clause && clause.length >= CLAUSE_MIN_LENGTH ? `${clause}.` : '';
}

/** Removes what remains of the sentence in which a publisher cut the text. */
export function removeCutEnding(text: string): string {
  const uncutText = text.replace(ELLIPSIS, '');
  const hasEllipsis = uncutText !== text;
  if (/[.!?]$/.test(uncutText)) return uncutText;
  if (!hasEllipsis && (text.length < UNMARKED_CUT_MIN_LENGTH || FINAL_PUNCTUATION.test(text))) {
    return text;
  }
  const sentenceEnd = Math.max(
    listSentenceEnds(uncutText).at(-1) ?? 0,
    uncutText.lastIndexOf('\n\n'),
  );
  if (text.length < CUT_TEXT_MIN_LENGTH) {
    const isCut = /(?:^|\s)(?:\p{L}{1,3}|dans|avec|pour|\p{L}')$|[,:]$/u.test(uncutText);
    if (!isCut) return `${uncutText}.`;
  }
  if (sentenceEnd > 0) return uncutText.slice(0, sentenceEnd).trimEnd();
  return hasEllipsis ? closeSentence(uncutText) : closeSentence(text) || text;
}
