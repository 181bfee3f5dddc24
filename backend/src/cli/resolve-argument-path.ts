import { resolve } from 'node:path';

/** npm runs scripts from the repository root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
