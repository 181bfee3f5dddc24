import pg from 'pg';

/** SQLSTATE codes, from Appendix A of the PostgreSQL manual. */
export const SQL_STATE = {
  characterNotInRepertoire: '22021',
  deadlockDetected: '40P01',
  foreignKeyViolation: '23503',
  insufficientPrivilege: '42501',
  invalidCatalogName: '3D000',
} as const;

/** Connection exceptions, insufficient resources and server shutdown. */
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|53|57P)/;

/** node-postgres gives its own connection errors a message but no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

/** Tests whether `error` means that a server could not be reached, so a retry may succeed. */
export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    // A FATAL error rejects or ends the session, as when the database is closed for maintenance.
    return error.severity === 'FATAL' || UNAVAILABLE_SQL_STATE_PATTERN.test(error.code ?? '');
  }
  return (
    ['connect', 'getaddrinfo'].includes(error.syscall ?? '') ||
    ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'].includes(error.code ?? '') ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
