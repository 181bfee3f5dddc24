import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string;
}

/** The SQLSTATE classes whose messages quote input: data exceptions, and PostGIS's own errors. */
const VALUE_QUOTING_SQL_STATE_PATTERN = /^(22|XX)/;

/** Omits the error's other properties: node-postgres puts row values in `detail` and `where`. */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  const stack =
    error instanceof pg.DatabaseError && VALUE_QUOTING_SQL_STATE_PATTERN.test(error.code ?? '')
      ? error.stack?.replace(error.message, `${error.routine} rejected a value`)
      : error.stack;
  return { type: error.name, code: error.code, stack };
}

/** Creates a logger that writes one JSON object per line, to standard output by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
