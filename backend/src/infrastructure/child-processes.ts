import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';

export interface EntryPoint {
  /** Its key in the `entryPoints` of build.ts. */
  bundleName: string;
  sourceUrl: URL;
}

/** Forks the bundle of an entry point in a production build, and its source otherwise. */
export function forkEntryPoint(
  { bundleName, sourceUrl }: EntryPoint,
  options: ForkOptions,
): ChildProcess {
  const isBundled = import.meta.url.endsWith('.js');
  return fork(isBundled ? new URL(`${bundleName}.js`, import.meta.url) : sourceUrl, {
    execArgv: isBundled
      ? []
      : ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    ...options,
  });
}

/** Under load, the scheduler then serves the API before `child`. */
export function lowerPriority(child: ChildProcess, niceValue: number): void {
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), niceValue));
}
