import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerDependencies } from '../server-dependencies';

export type SigningDependencies = Pick<ServerDependencies, 'authSecret' | 'clock'>;

/** A signature is valid during its period and the next, so a URL is stable enough to be cached. */
const SIGNATURE_PERIOD_MS = 15 * 60_000;

function signPeriod(
  { authSecret, clock }: SigningDependencies,
  photoId: string,
  periodOffset: number,
): string {
  const period = Math.floor(clock.getNow().getTime() / SIGNATURE_PERIOD_MS) + periodOffset;
  return createHmac('sha256', authSecret).update(`photo:${photoId}:${period}`).digest('base64url');
}

/** Returns a query string that gives access to both files of `photoId` for 15 to 30 minutes. */
export function createSignedQuery(dependencies: SigningDependencies, photoId: string): string {
  return `?signature=${signPeriod(dependencies, photoId, 0)}`;
}

export function isPhotoSignatureValid(
  dependencies: SigningDependencies,
  photoId: string,
  signature: string,
): boolean {
  const actual = Buffer.from(signature);
  return [0, -1]
    .map((periodOffset) => Buffer.from(signPeriod(dependencies, photoId, periodOffset)))
    .some((expected) => expected.length === actual.length && timingSafeEqual(expected, actual));
}
