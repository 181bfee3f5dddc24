import type { CheckReason } from '@vadrouille/domain/contributions/check-reason';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

import { hasProfanity } from './profanity';

const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S/i;

/** Case-sensitive, so that a missing space between two sentences is not a domain name. */
const DOMAIN_PATTERN = /[a-zA-Z\d]\.(?:com|net|org|fr|biz|xyz|ru|io)(?![\p{L}\d])/u;

/** These top-level domains are also words or abbreviations, so only a path makes them a link. */
const DOMAIN_WITH_PATH_PATTERN =
  /[a-zA-Z\d]\.(?:ai|app|be|bzh|ca|cc|ch|click|club|cn|co|de|ee|es|eu|gd|gg|gl|gy|info|it|link|live|ly|me|nl|online|page|pro|pw|shop|site|store|tk|to|top|tv|uk|us|vip|ws)\/\w/;

/** A price or a rate, as in "90 € p.ch/nuit". */
const RATE_PATTERN = /\/(?:j|jour|nuit|sem|semaine|mois|an|h|pers|day|night|week)(?![\p{L}\d])/gu;

const KEYBOARD_ROWS = 'azertyuiop qwertyuiop qsdfghjklm asdfghjkl wxcvbn zxcvbnm';
const KEYBOARD_RUN_LENGTH = 5;

/** A long run of consonants, a word with no vowel, or one short unit three times or more. */
const UNPRONOUNCEABLE_PATTERN = /[^aeiouy]{7}|^[^aeiouy]{5,}$|^(?=.{5})(.{1,4})\1{2,}$/;

const INTERJECTION_PATTERN =
  /(?<![\p{L}\d.])(?:[aeéio]?(?:h[aeéio]){2,}h?|(?:lo){2,}l?|(?:m|pt)dr+|[bg]r{2,}|pf{2,}t?|h?m{3,}h*|z{3,})(?![\p{L}\d]|\.\p{L})/giu;

/** The repeated letter of "topppppp", after a syllable. */
const STRETCHED_CONSONANT_PATTERN = /(?<=[aeiouy].?)([^aeiouy])\1{2,}/g;

function hasLink(text: string): boolean {
  return (
    URL_PATTERN.test(text) ||
    DOMAIN_PATTERN.test(text) ||
    DOMAIN_WITH_PATH_PATTERN.test(text.replace(RATE_PATTERN, ' '))
  );
}

function isKeyboardRun(word: string): boolean {
  if (word.length === KEYBOARD_RUN_LENGTH - 1) return KEYBOARD_ROWS.includes(word);
  for (let end = KEYBOARD_RUN_LENGTH; end <= word.length; end++) {
    if (KEYBOARD_ROWS.includes(word.slice(end - KEYBOARD_RUN_LENGTH, end))) return true;
  }
  return false;
}

/** True when meaningless words contain most of the letters of `text`. */
function isGibberish(text: string): boolean {
  const words = splitSearchWords(text.replace(/\d/g, ' ')).map((word) =>
    word.replace(STRETCHED_CONSONANT_PATTERN, '$1'),
  );
  // "sch" is one sound, as in the Alsatian "Wolfsschlucht".
  const meaninglessWords = words.filter(
    (word) => UNPRONOUNCEABLE_PATTERN.test(word.replaceAll('sch', 's')) || isKeyboardRun(word),
  );
  return meaninglessWords.join('').length > words.join('').length / 2;
}

/** Removes "hahaha", "brrrr" and the like, which the gibberish rule would count as repetitions. */
export function removeInterjections(text: string): string {
  return text.replace(INTERJECTION_PATTERN, ' ');
}

export function listTextReasons(
  text: string,
  localityNames: readonly string[] = [],
): CheckReason[] {
  const reasons: CheckReason[] = [];
  if (hasLink(text)) reasons.push('spam_link');
  if (isGibberish(text)) reasons.push('gibberish');
  if (hasProfanity(text, localityNames)) reasons.push('profanity');
  return reasons;
}
