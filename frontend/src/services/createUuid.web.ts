import { v4 as createUuidV4 } from 'uuid';

/** Browsers have the `crypto` global, so the web build leaves expo-crypto out. */
export function createUuid(): string {
  return createUuidV4();
}
