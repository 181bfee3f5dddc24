import { createRequire } from 'node:module';

import type { CheckReason } from '@vadrouille/domain/contributions/check-reason';
import { LOCALES } from '@vadrouille/domain/i18n/locale';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';

const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S/i;

/** Case-sensitive, so that a missing space between two sentences is not a domain name. */
const DOMAIN_PATTERN =
  /[a-zA-Z\d]\.(?:(?:com|net|org|fr|biz|xyz|ru|io)(?![\p{L}\d])|[a-z]{2,6}\/\w)/u;

/** Listed words that are ordinary in a text about a place, in French or in English. */
const HARMLESS_PATTERN =
  / (?:cul de (?:sac|four|lampe)|folle|gerbe|gueule|jouir|pédale|tanche|bourrée|pipi|bite|domination|hardcore|p tits?|escort|(?:blue|great|coal|crested) tits?)(?= )/g;

const KEYBOARD_ROWS = 'azertyuiop qwertyuiop qsdfghjklm asdfghjkl wxcvbn zxcvbnm';
const KEYBOARD_RUN_LENGTH = 5;

/** A long run of consonants, a word with no vowel, or one short unit three times or more. */
const UNPRONOUNCEABLE_PATTERN = /[^aeiouy]{7}|^[^aeiouy]{5,}$|^(?=.{5})(.{1,4})\1{2,}$/;

const LAUGHTER_PATTERN =
  /(?<![\p{L}\d.])(?:[aeéio]?(?:h[aeéio]){2,}h?|(?:lo){2,}l?|(?:m|pt)dr+)(?![\p{L}\d]|\.\p{L})/giu;

let profanePhrases: string[] | undefined;

/** Accents are kept, since they tell "râpé" from "rape". A space surrounds every word. */
function delimitWords(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\d]+|\p{Extended_Pictographic}/gu) ?? [];
  return ` ${words.join(' ')} `;
}

function hasProfanity(text: string): boolean {
  profanePhrases ??= LOCALES.flatMap(
    (locale) => createRequire(import.meta.url)(`naughty-words/${locale}.json`) as string[],
  ).map(delimitWords);
  const words = delimitWords(text.normalize('NFKC')).replace(HARMLESS_PATTERN, ' ');
  return profanePhrases.some((phrase) => words.includes(phrase));
}

function isKeyboardRun(word: string): boolean {
  if (word.length === KEYBOARD_RUN_LENGTH - 1) return KEYBOARD_ROWS.includes(word);
  for (let end = KEYBOARD_RUN_LENGTH; end <= word.length; end++) {
    if (KEYBOARD_ROWS.includes(word.slice(end - KEYBOARD_RUN_LENGTH, end))) return true;
  }
  return false;
}

/** True when meaningless words hold most of the letters of `text`. */
function isGibberish(text: string): boolean {
  const words = splitSearchWords(text.replace(/\d/g, ' '));
  // "sch" is one sound, as in the Alsatian "Wolfsschlucht".
  const meaninglessWords = words.filter(
    (word) => UNPRONOUNCEABLE_PATTERN.test(word.replaceAll('sch', 's')) || isKeyboardRun(word),
  );
  return meaninglessWords.join('').length > words.join('').length / 2;
}

/** Removes "hahaha", "mdrrr" and the like, which the gibberish rule would count as repetitions. */
export function removeLaughter(text: string): string {
  return text.replace(LAUGHTER_PATTERN, ' ');
}

export function listTextReasons(text: string): CheckReason[] {
  const reasons: CheckReason[] = [];
  if (URL_PATTERN.test(text) || DOMAIN_PATTERN.test(text)) reasons.push('spam_link');
  if (isGibberish(text)) reasons.push('gibberish');
  if (hasProfanity(text)) reasons.push('profanity');
  return reasons;
}
