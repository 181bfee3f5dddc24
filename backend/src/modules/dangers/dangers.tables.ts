import type { CheckReason } from '@vadrouille/domain/contributions/check-reason';
import type { Danger, DangerType } from '@vadrouille/domain/dangers/danger';
import type { Generated } from 'kysely';

export interface DangersTable {
  id: string;
  placeId: string;
  /** Null once the author's account is deleted. */
  userId: string | null;
  type: DangerType;
  note: string;
  /** While it is not empty, lists return `note` only to moderators. */
  noteCheckReasons: Generated<CheckReason[]>;
  photoId: string | null;
  lat: number;
  lon: number;
  /** True for a danger on the way to its place, and too far from that place to show on it. */
  isOnRoute: Generated<boolean>;
  /** The commune of the position. Null unless `isOnRoute`. */
  routeCommune: string | null;
  /** `expired` is never stored: each read derives it from `expiresAt`. */
  status: Generated<Exclude<Danger['status'], 'expired'>>;
  observedAt: Date;
  /** Null once a moderator has confirmed the report. */
  expiresAt: Date | null;
  resolvedAt: Date | null;
  createdAt: Generated<Date>;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    dangers: DangersTable;
  }
}
