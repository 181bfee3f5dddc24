import type { Generated, Selectable } from 'kysely';

export interface ChallengesTable {
  id: Generated<string>;
  month: string;
  themeFr: string;
  themeEn: string;
  rulesFr: Generated<string>;
  rulesEn: Generated<string>;
  startsAt: Date;
  endsAt: Date;
  isResultRecorded: Generated<boolean>;
  /** Null when no entry won, or once the winning photo is deleted. */
  winnerPhotoId: string | null;
  /** Null when no entry won. */
  winningVoteCount: number | null;
}

export type ChallengeRow = Selectable<ChallengesTable>;

declare module '../../infrastructure/database/tables' {
  interface Tables {
    challenges: ChallengesTable;
  }
}
