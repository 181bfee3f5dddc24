import { getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** The random bytes come from expo-crypto because Hermes has no `crypto` global. */
export function createUuid(): string {
  return createUuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
