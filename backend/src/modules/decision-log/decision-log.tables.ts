import type {
  Decision,
  ModerationAction,
  ModerationTargetType,
} from '@vadrouille/domain/moderation/decision';
import type { Generated, JSONColumnType } from 'kysely';

export interface ModerationDecisionsTable {
  id: Generated<string>;
  moderatorId: string | null;
  /** The user whose content or account the decision concerns, and who may read it. */
  authorId: string | null;
  targetType: ModerationTargetType;
  /** Not a foreign key, since the log outlives deleted content. */
  targetId: string;
  action: ModerationAction;
  reason: string;
  placeName: string | null;
  previousValues: JSONColumnType<Decision['previousValues'], string | undefined>;
  createdAt: Generated<Date>;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    moderationDecisions: ModerationDecisionsTable;
  }
}
