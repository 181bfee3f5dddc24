import type { CheckReason } from '@vadrouille/domain/contributions/check-reason';
import type { ContentStatus, HiddenReason } from '@vadrouille/domain/contributions/contribution';
import type { VoteKind, VoteTargetType } from '@vadrouille/domain/votes/vote';
import type { Generated } from 'kysely';

/** The columns of every table whose rows receive votes. */
export interface VoteTargetColumns {
  id: string;
  status: Generated<ContentStatus>;
  hiddenReason: HiddenReason | null;
  checkReasons: Generated<CheckReason[]>;
  createdAt: Generated<Date>;
}

export interface VotesTable {
  targetType: VoteTargetType;
  targetId: string;
  userId: string;
  /** Null for a withdrawn vote whose row is kept for `isFlagDismissed`. */
  kind: VoteKind | null;
  /** True once a moderator has overruled this user's flag, which then no longer counts. */
  isFlagDismissed: Generated<boolean>;
  /** When `kind` was last set. */
  createdAt: Generated<Date>;
}

/** A contribution that its author deleted. */
interface TombstonesTable {
  /** A hash of the author's id and the contribution's, so that it names no user. */
  id: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    tombstones: TombstonesTable;
    votes: VotesTable;
  }
}
