import { createHmac } from 'node:crypto';

/** Hashes low-entropy values, which a copy of the database cannot reveal without `secret`. */
export function computeHmac(secret: string, ...values: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest();
}
