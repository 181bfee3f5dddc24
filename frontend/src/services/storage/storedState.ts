import { z } from 'zod';

export interface StoredFormat<State> {
  /** Increment it whenever `schema` changes, and add the migration from the previous version. */
  version: number;
  schema: z.ZodType<State>;
  /** `migrations[n]` converts the state of version n to version n + 1. */
  migrations?: Record<number, (state: unknown) => unknown>;
}

export type DecodeResult<State> =
  { status: 'valid'; state: State } | { status: 'newerVersion' } | { status: 'invalid' };

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

/** Throws when `state` does not match the schema, since it could not be read back. */
export function encodeStoredState<State>(state: State, format: StoredFormat<State>): string {
  return JSON.stringify({ version: format.version, state: format.schema.parse(state) });
}

/** `parseState` receives the migrated state, and throws when it is invalid. */
export function migrateStoredState<State>(
  envelope: z.infer<typeof envelopeSchema>,
  format: StoredFormat<State>,
  parseState: (state: unknown) => State = (state) => format.schema.parse(state),
): DecodeResult<State> {
  try {
    if (envelope.version > format.version) return { status: 'newerVersion' };
    let { state } = envelope;
    for (let version = envelope.version; version < format.version; version += 1) {
      const migrateState = format.migrations?.[version];
      if (!migrateState) return { status: 'invalid' };
      state = migrateState(state);
    }
    return { status: 'valid', state: parseState(state) };
  } catch {
    return { status: 'invalid' };
  }
}

export function decodeStoredState<State>(
  storedText: string,
  format: StoredFormat<State>,
  parseState?: (state: unknown) => State,
): DecodeResult<State> {
  try {
    return migrateStoredState(envelopeSchema.parse(JSON.parse(storedText)), format, parseState);
  } catch {
    return { status: 'invalid' };
  }
}
