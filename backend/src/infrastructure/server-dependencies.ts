import type { Operator } from '@vadrouille/domain/accounts/operator';
import type { SponsorBanner } from '@vadrouille/domain/ads/sponsor-banner';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { ObjectStorage } from './object-storage/object-storage';
import type { PushGateway } from './push-gateway';
import type { SubmissionChecker } from './submission-checker';

export interface Sponsor extends SponsorBanner {
  /** The PNG file that `imageUrl` serves. */
  image?: Buffer;
}

/** The phone apps that may open this server's links. */
export interface PhoneApps {
  /** `<team id>.<bundle identifier>`. */
  iosAppId?: string;
  androidPackage: string;
  androidFingerprints?: string[];
}

/** The functions that photos and votes call in the `challenges` module, which imports them. */
export interface ChallengeSchedule {
  /** Call it before changing an entry or its votes, outside a transaction. */
  recordResults(dependencies: Pick<ServerDependencies, 'database' | 'clock'>): Promise<void>;
  /** Tests whether a challenge is open, and blocks its result until `transaction` ends. */
  tryLockOpen(transaction: Database, challengeId: string, now: Date): Promise<boolean>;
}

/** The dependencies that differ between environments, and the callbacks into higher modules. */
export interface ServerDependencies {
  /** Whether the server renders the opening view of the map once it listens. */
  shouldWarmTiles?: boolean;
  database: Database;
  /** A local directory for files that can be rebuilt, such as the tile cache. */
  storageDirectory: string;
  objectStorage: ObjectStorage;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushGateway: PushGateway;
  submissionChecker: SubmissionChecker;
  challengeSchedule: ChallengeSchedule;
  /** The HMAC key of sign-in codes, rate limit keys and photo URLs. */
  authSecret: string;
  operator: Operator;
  sponsors?: Sponsor[];
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
  /** The public origin, for the absolute URLs of link previews. */
  publicUrl?: string;
  phoneApps?: PhoneApps;
  /** Directory of the web build. Without it, the server answers API requests only. */
  webDirectory?: string;
  /** Reported to the app, which then labels the catalogue as demo data. */
  isDemoCatalogue: boolean;
}
