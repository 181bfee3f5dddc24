// Exports the web build, then adds its service worker. Arguments are passed to `expo export`.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { generateSW } from 'workbox-build';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const MAX_PRECACHED_FILE_BYTES = 10_000_000;

/** Matches the URLs that start with a screen's first segment. A photo or a GPX link does not. */
function buildScreenPattern() {
  const segments = [APP_DIRECTORY, path.join(APP_DIRECTORY, '(tabs)')]
    .flatMap((directory) => readdirSync(directory))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => /^[a-z][a-z-]*$/.test(name));
  return new RegExp(`^/(${segments.join('|')})?([/?]|$)`);
}

const expoArguments = ['export', '--platform', 'web', ...process.argv.slice(2)];
const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expoPath, ...expoArguments], { stdio: 'inherit' });

const { 'output-dir': outputDirectory } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' } },
  strict: false,
}).values;

const { count, warnings } = await generateSW({
  swDest: path.join(outputDirectory, 'service-worker.js'),
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json', 'link-preview.png', 'notification-click.js', '**/*.map'],
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  // Files with a content hash in their name can come from the HTTP cache.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: 'index.html',
  navigateFallbackAllowlist: [buildScreenPattern()],
  importScripts: ['notification-click.js'],
  clientsClaim: true,
  // An open tab needs the chunks of its own release, which activating a new worker deletes.
  skipWaiting: false,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
console.log(`The service worker precaches ${count} files`);
