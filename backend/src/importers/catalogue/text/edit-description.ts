import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { listDepartments } from '@vadrouille/domain/places/departments';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import {
  classifySentence,
  countSights,
  isAboutAccess,
  isAboutVillageSights,
  isLocatedLabel,
} from './classify-sentence';
import { removeEditorialNotes } from './clean-text';
import { removeCutEnding } from './remove-cut-ending';
import { SENTENCE_BOUNDARY } from './sentences';
import { isInCapitals } from './title-case';

/** Characters. A register's notice is shortened to about this length. */
const NOTICE_MAX_LENGTH = 600;
const HEADING_MAX_LENGTH = 80;

const DEPARTMENT = [...new Set(listDepartments().map(({ name }) => name))]
  .sort((left, right) => right.length - left.length)
  .join('|');
const REGION = String.raw`\p{Lu}[\p{L}'-]+(?: (?:de |d')?\p{Lu}[\p{L}'-]+| de la Loire){0,2}`;

/** The page already shows the department and the region. */
const ADMINISTRATIVE_CLAUSE = new RegExp(
  String.raw`(?<!\b(?:située?s?|est|sont|trouve|et)),? dans le département (?:français )?(?:de la |de l'|des? |du |d')(?:${DEPARTMENT})` +
    String.raw`(?:,?(?: et)? (?:en|dans la|et la) (?:région (?:administrative |française )?(?:de |des |du |d')?)?${REGION})?(?:, en France)?(?=\.$)`,
  'u',
);

/** An invitation whose object is the sight: "Venez découvrir son clocher roman". */
const INVITATION =
  /^(?:Venez (?:re)?(?:découvrir|visiter|admirer)|Laissez-vous \p{L}+ par|Ne manquez pas) (?=(?:l[ea]|les|une?|ce|cet|cette|ces|s[ao]n?|ses) |l')(?!.*(?:\p{L}ez\b|\bvous\b|(?:et|,) \p{L}+[ei]r\b))/u;

/** Such a sentence cannot be read without the one before it. */
const BACK_REFERENCE =
  /^(?:Ils?|Elles?|Ce(?:lui|lle|lles|ux)-ci|Ce(?:tte|s)? derni|Leurs?|Puis|Mais)\b/;

const MISSING_SPACE = /\p{Ll}{2}[.!?](?=\p{Lu}[\p{Ll}'])/gu;

interface Sentence {
  text: string;
  paragraphIndex: number;
}

interface EditOptions {
  /** The name of the place, which a description must not merely repeat. */
  name: string;
  /** True for a heritage register's notice, which is mostly a list of owners and works. */
  isNotice?: boolean;
  /** True for a text that may be an encyclopedia's article about a commune. */
  isVillageArticle?: boolean;
}

function isHeading(paragraph: string, nextParagraph: string | undefined): boolean {
  const isUnpunctuated =
    paragraph.length <= HEADING_MAX_LENGTH && !/[.!?:…»)]$|^[•-]/.test(paragraph);
  // The lines of a list or an address are all short.
  return (
    isUnpunctuated && (nextParagraph?.length ?? 0) > HEADING_MAX_LENGTH && !isAboutAccess(paragraph)
  );
}

function rewriteSentence(sentence: string): string {
  const sightList = /^Venez [^:]*: (.+,.+,.+)/.exec(sentence)?.[1];
  if (sightList) return `À voir\u00A0: ${sightList}`;
  if (INVITATION.test(sentence))
    return sentence.replace(INVITATION, 'À voir\u00A0: ').replace(/ ?!$/, '.');
  return sentence.includes('département') ? sentence.replace(ADMINISTRATIVE_CLAUSE, '') : sentence;
}

function listSentences(text: string): Sentence[] {
  return text
    .split('\n\n')
    .filter((paragraph, index, paragraphs) => !isHeading(paragraph, paragraphs[index + 1]))
    .flatMap((paragraph, paragraphIndex) =>
      paragraph.split(SENTENCE_BOUNDARY).map((sentence) => ({
        text: rewriteSentence(sentence),
        paragraphIndex,
      })),
    )
    .filter((sentence) => !isInCapitals(sentence.text) || isAboutAccess(sentence.text));
}

/** Keeps the opening, then the sentences that name the most sights for their length. */
function shortenNotice(sentences: readonly Sentence[]): Sentence[] {
  const rankedSentences = sentences
    .map(({ text }, index) => ({
      index,
      score: index === 0 || isAboutAccess(text) ? Infinity : countSights(text) / text.length,
    }))
    .sort((left, right) => right.score - left.score || left.index - right.index);
  const keptIndexes = new Set<number>();
  let length = 0;
  for (const { index, score } of rankedSentences) {
    const { text } = sentences[index] as Sentence;
    const isOrphan = BACK_REFERENCE.test(text) && !keptIndexes.has(index - 1);
    if (score < Infinity && (score === 0 || isOrphan || length + text.length > NOTICE_MAX_LENGTH))
      continue;
    keptIndexes.add(index);
    length += text.length;
  }
  return sentences.filter((_sentence, index) => keptIndexes.has(index));
}

function joinSentences(sentences: readonly Sentence[]): string {
  return sentences
    .map(({ text, paragraphIndex }, index) => {
      if (index === 0) return capitalizeText(text);
      return (paragraphIndex === sentences[index - 1]?.paragraphIndex ? ' ' : '\n\n') + text;
    })
    .join('');
}

/**
 * Keeps the sentences of a cleaned description that tell what there is to see. Returns undefined
 * when it only names and locates the place.
 */
export function editDescription(
  description: string,
  { name, isNotice = false, isVillageArticle = false }: EditOptions,
): string | undefined {
  const text = removeCutEnding(removeEditorialNotes(description).replace(MISSING_SPACE, '$& '));
  if (isLocatedLabel(text) || normalizeSearchText(text) === normalizeSearchText(name))
    return undefined;
  const sentences = listSentences(text)
    .map((sentence) => ({ ...sentence, sentenceClass: classifySentence(sentence.text) }))
    .filter(({ sentenceClass }) => sentenceClass !== 'irrelevant')
    .filter((sentence) => !isVillageArticle || isAboutVillageSights(sentence.text));
  // A last sentence that ends with a colon introduced what was removed.
  if (sentences.at(-1)?.text.endsWith(':')) sentences.pop();
  if (!sentences.some(({ text, sentenceClass }) => text && sentenceClass === 'informative'))
    return undefined;
  const isLong = isNotice && text.length > NOTICE_MAX_LENGTH;
  // An author's ellipsis at the very end would read as a cut.
  return joinSentences(isLong ? shortenNotice(sentences) : sentences).replace(
    / ?(?:…|\.{2,})$/,
    '.',
  );
}
