import { normalizeSearchText } from '../search/normalize-search-text';
import {
  type AnnualRange,
  createMonthRange,
  MARKET_SEASONS,
  type MarketSchedule,
  type MarketSeason,
  WHOLE_YEAR,
} from './market-schedule';

interface SeasonRule {
  /** Matches a normalized name. */
  pattern: RegExp;
  /** The days when nearly every such market is open. It is offered on these days only. */
  core?: AnnualRange;
  /** Outside it, such a market is reported as closed. */
  extent: AnnualRange;
}

const HIGH_SEASON = createMonthRange(7, 8);

export const SEASON_RULES: Record<MarketSeason, SeasonRule> = {
  christmas: {
    pattern: /\b(?:de noel|de l avent|christmas|christkindel\w*|w(?:ei|ie?)hnacht\w*)\b/,
    core: { start: '12-01', end: '12-23' },
    extent: { start: '11-15', end: '01-06' },
  },
  monthly: { pattern: /\b(?:mensuel(?:le)?s?|(?:du|chaque|par) mois)\b/, extent: WHOLE_YEAR },
  summer: {
    // Estival and Estivaux are also villages.
    pattern: /\b(?:(?:d|l|en) ete|summer)\b|\w\w estival(?:es?)?\b|\w\w estivaux\b/,
    core: HIGH_SEASON,
    extent: createMonthRange(5, 9),
  },
  winter: {
    pattern: /\b(?:hiver|hivernale?|winter market)\b/,
    core: createMonthRange(12, 2),
    extent: createMonthRange(10, 4),
  },
  spring: {
    pattern: /\b(?:de printemps|printanier)\b/,
    core: createMonthRange(4, 5),
    extent: createMonthRange(3, 6),
  },
  autumn: {
    pattern: /\b[dl] automne\b/,
    core: createMonthRange(10, 11),
    extent: createMonthRange(9, 12),
  },
  seasonal: { pattern: /\bsaisonniere?s?\b/, core: HIGH_SEASON, extent: createMonthRange(4, 10) },
  // Most night markets are open in summer only, and a few all year.
  night: { pattern: /\b(?:nocturnes?|de nuit)\b/, core: HIGH_SEASON, extent: WHOLE_YEAR },
};

const MONTH_NAMES =
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre'.split(' ');
const MONTH = `(${MONTH_NAMES.join('|')})`;

/** One month alone is part of an address or a commune: "Place du 8 mai", "Saint-Août". */
const MONTH_RANGE = new RegExp(String.raw`\b${MONTH} (?:a |et )?(?:fin )?${MONTH}\b`);

/** Reads a season or a range of months from `text`, such as a market's name. */
export function parseMarketSeason(text: string, weekdays: number[]): MarketSchedule | undefined {
  const normalizedText = normalizeSearchText(text);
  const [firstMonth, lastMonth] = (MONTH_RANGE.exec(normalizedText) ?? [])
    .slice(1)
    .map((name) => MONTH_NAMES.indexOf(name) + 1);
  if (firstMonth && lastMonth) {
    return { periods: [{ weekdays, ...createMonthRange(firstMonth, lastMonth) }] };
  }
  const season = MARKET_SEASONS.find((name) => SEASON_RULES[name].pattern.test(normalizedText));
  if (!season) return undefined;
  const { core } = SEASON_RULES[season];
  return { season, periods: core ? [{ weekdays, ...core }] : [] };
}
