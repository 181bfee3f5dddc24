import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import {
  addMonths,
  getLastDate,
  getMonthPeriod,
  getParisMonth,
} from '@vadrouille/domain/challenges/schedule';

import { createUuid } from '@/services/createUuid';

const PLANNABLE_MONTH_COUNT = 12;

export const TEXT_FIELD_NAMES = ['themeFr', 'themeEn', 'rulesFr', 'rulesEn'] as const;

export interface ChallengeDraft extends Record<(typeof TEXT_FIELD_NAMES)[number], string> {
  id: string;
  month: string;
  lastDate: string | null;
}

/** Lists the next months that none of `challenges` has. */
export function listFreeMonths(challenges: Challenge[]): string[] {
  const currentMonth = getParisMonth(new Date());
  const length = PLANNABLE_MONTH_COUNT + challenges.length;
  return Array.from({ length }, (_, index) => addMonths(currentMonth, index + 1))
    .filter((month) => !challenges.some((challenge) => challenge.month === month))
    .slice(0, PLANNABLE_MONTH_COUNT);
}

export function getMonthFields(month: string): Pick<ChallengeDraft, 'month' | 'lastDate'> {
  return { month, lastDate: getLastDate(getMonthPeriod(month).endsAt) };
}

export function createEmptyDraft(month = getParisMonth(new Date())): ChallengeDraft {
  return {
    id: createUuid(),
    ...getMonthFields(month),
    themeFr: '',
    themeEn: '',
    rulesFr: '',
    rulesEn: '',
  };
}

export function convertToDraft({ id, month, endsAt, theme, rules }: Challenge): ChallengeDraft {
  return {
    id,
    month,
    lastDate: getLastDate(new Date(endsAt)),
    themeFr: theme.fr,
    themeEn: theme.en,
    rulesFr: rules.fr,
    rulesEn: rules.en,
  };
}
