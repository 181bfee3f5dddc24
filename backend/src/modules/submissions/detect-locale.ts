import type { Locale } from '@vadrouille/domain/i18n/locale';

/** A capitalized name inside a sentence, such as "Col de la Croix", which is French in any text. */
const PROPER_NAME_PATTERN =
  /(?<=[^.!?\s] )\p{Lu}\p{Ll}\S*(?: (?:(?:de|du|des|la|le|les|sur|en) ){0,2}\p{Lu}\S*)*/gu;

/** eld's scores are between 0 and 1. */
const MIN_SCORE_DIFFERENCE = 0.05;

/** Returns `fallbackLocale` when `text` is a single word, or is not clearly French or English. */
export async function detectLocale(text: string, fallbackLocale: Locale): Promise<Locale> {
  const commonText = text.replace(PROPER_NAME_PATTERN, '');
  if (!/\p{L}\P{L}+\p{L}/u.test(commonText)) return fallbackLocale;
  // Imported on first use, since its n-grams take about 30 MB.
  const { eld } = await import('eld/extrasmall');
  const { fr = 0, en = 0 } = eld.detect(commonText).getScores();
  if (Math.abs(fr - en) < MIN_SCORE_DIFFERENCE) return fallbackLocale;
  return fr > en ? 'fr' : 'en';
}
