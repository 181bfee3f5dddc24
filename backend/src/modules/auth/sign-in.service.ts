import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  CODE_REQUESTS_PER_EMAIL,
  FAILED_ATTEMPTS_PER_EMAIL,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@vadrouille/domain/accounts/limits';
import type {
  CodeVerificationError,
  CodeRequest,
  CodeVerification,
  Session,
} from '@vadrouille/domain/accounts/sign-in';

import { HttpError, InvalidInputError } from '../../http/http-error';
import { consumeRateLimit, refundRateLimit } from '../../http/rate-limits/rate-limit';
import { runTransaction } from '../../infrastructure/database/transaction';
import { computeHmac } from '../../infrastructure/hmac';
import { MailDeliveryError } from '../../infrastructure/mail/mailer';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findOrInsertUser, findUserByEmail, getProfile } from '../users/users.service';
import { createCounter } from './network-limits.service';
import { createSession } from './sessions.service';
import {
  deleteSignInCode,
  incrementFailedAttemptCount,
  lockSignInCode,
  upsertSignInCode,
} from './sign-in-codes.repository';
import { createSignInMail } from './sign-in-mail';

type Dependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'mailer' | 'authSecret' | 'logger'
>;

function hashEmail(authSecret: string, email: string): Buffer {
  return computeHmac(authSecret, 'email', email);
}

function hashCode(authSecret: string, email: string, code: string): Buffer {
  return computeHmac(authSecret, 'code', email, code);
}

function createInvalidCodeError(fieldCode: CodeVerificationError): InvalidInputError {
  return new InvalidInputError(`code failed verification (${fieldCode})`, { code: fieldCode });
}

/** Mails a new code. When delivery fails, the previous code stays valid and nothing is counted. */
export async function requestSignInCode(
  dependencies: Dependencies,
  { email, locale: requestedLocale }: CodeRequest,
): Promise<void> {
  const { database, clock, mailer, authSecret, logger } = dependencies;
  const requestCounter = createCounter(`code request ${email}`, CODE_REQUESTS_PER_EMAIL);
  await consumeRateLimit(dependencies, requestCounter);

  const locale = requestedLocale ?? (await findUserByEmail(database, email))?.locale ?? 'fr';
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(createSignInMail(email, code, locale));
  } catch (error) {
    await refundRateLimit(dependencies, requestCounter);
    if (error instanceof MailDeliveryError && error.isRecipientUnknown) {
      throw new InvalidInputError('email was rejected by the mail server', {
        email: 'undeliverable',
      });
    }
    logger.error({ err: error }, 'Mail delivery failed');
    throw new HttpError(503, 'service_unavailable', 'The mail server did not accept the message');
  }

  await upsertSignInCode(database, {
    emailHash: hashEmail(authSecret, email),
    codeHash: hashCode(authSecret, email, code),
    locale,
    failedAttemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + SIGN_IN_CODE_LIFETIME_MIN * 60_000),
  });
}

/**
 * Runs in a transaction. A mismatch is returned, so that its counts commit. An attempt without an
 * active code throws, which rolls its count back, since it guesses nothing.
 */
async function redeemCode(
  dependencies: Dependencies,
  { email, code }: CodeVerification,
): Promise<Session | CodeVerificationError> {
  const { database, clock, authSecret } = dependencies;
  const failureCounter = createCounter(`failed attempt ${email}`, FAILED_ATTEMPTS_PER_EMAIL);
  await consumeRateLimit(dependencies, failureCounter);

  const emailHash = hashEmail(authSecret, email);
  const storedCode = await lockSignInCode(database, emailHash);
  if (!storedCode || storedCode.expiresAt <= clock.getNow()) {
    throw createInvalidCodeError('expired_code');
  }

  const isCorrect = timingSafeEqual(storedCode.codeHash, hashCode(authSecret, email, code));
  if (!isCorrect && storedCode.failedAttemptCount + 1 < SIGN_IN_CODE_MAX_ATTEMPTS) {
    await incrementFailedAttemptCount(database, emailHash);
    return 'wrong_code';
  }
  await deleteSignInCode(database, emailHash);
  if (!isCorrect) return 'expired_code';

  await refundRateLimit(dependencies, failureCounter);
  const user = await findOrInsertUser(database, {
    email,
    locale: storedCode.locale,
    createdAt: clock.getNow(),
  });
  return {
    token: await createSession(dependencies, user.id),
    user: await getProfile(dependencies, user),
  };
}

/** Exchanges a code for a session. The first sign-in of an address creates its account. */
export async function verifySignInCode(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<Session> {
  const result = await runTransaction(dependencies.database, (database) =>
    redeemCode({ ...dependencies, database }, verification),
  );
  if (typeof result === 'string') throw createInvalidCodeError(result);
  return result;
}

export function revokeSignInCode(
  { database, authSecret }: Pick<ServerDependencies, 'database' | 'authSecret'>,
  email: string,
): Promise<void> {
  return deleteSignInCode(database, hashEmail(authSecret, email));
}
