import type { Operator } from '@vadrouille/domain/accounts/operator';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { Clock } from './infrastructure/clock';
import type { Database } from './infrastructure/database/database';
import type { Mailer } from './infrastructure/mail/mailer';
import type { ObjectStorage } from './infrastructure/object-storage/object-storage';
import type { Sponsor } from './modules/ads/load-sponsors';
import type { PhoneApps } from './modules/link-previews/app-links.routes';
import type { PushGateway } from './modules/notifications/push-gateway';
import type { SubmissionChecker } from './modules/submissions/check/submission-checker';

/** Everything that differs between production, development and tests. */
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

/** The routes of one module. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
