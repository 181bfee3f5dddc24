import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string;
}

/** Omits the error's other properties: node-postgres puts row values in `detail` and `where`. */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  return { type: error.name, code: error.code, stack: error.stack };
}

/** Creates a logger that writes one JSON object per line, to standard output by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
