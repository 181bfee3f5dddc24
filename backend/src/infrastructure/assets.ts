import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** Resolves from the package, since this module is at another depth in the production build. */
export function getAssetPath(relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve('@vadrouille/backend/package.json');
  return join(dirname(manifestPath), 'assets', relativePath);
}
