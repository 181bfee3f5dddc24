import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';

import { parse as parseDatabaseUrl } from 'pg-connection-string';

import type { RenderRequest } from './metatile';
import type { RenderWorker } from './render-pool';

export type RenderReply = { tiles: Buffer[] } | { error: unknown };

export type RendererEnvironment = Record<'DATABASE_URL' | 'TILE_CACHE_DIR', string>;

const RENDER_TIMEOUT_MS = 60_000;

/** The nice value of a render process: under load, the scheduler serves the API first. */
const RENDER_PRIORITY = 5;

/** Mapnik connects through libpq, and has no parameter for TLS or for a value that needs quotes. */
function createLibpqEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const settings = parseDatabaseUrl(databaseUrl);
  const names = 'host port database user password sslmode sslcert sslkey sslrootcert'.split(' ');
  const variables = names
    .filter((name) => settings[name])
    .map((name) => [`PG${name.toUpperCase()}`, String(settings[name])] as const);
  return {
    ...Object.fromEntries(variables),
    PGOPTIONS:
      '-c jit=off -c random_page_cost=1.1 -c max_parallel_workers_per_gather=0 ' +
      `-c statement_timeout=${RENDER_TIMEOUT_MS}`,
  };
}

function forkRenderer(environment: RendererEnvironment): ChildProcess {
  const isBundled = import.meta.url.endsWith('.js');
  return fork(new URL(isBundled ? 'tile-renderer.js' : 'renderer/main.ts', import.meta.url), {
    execArgv: isBundled
      ? []
      : ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href],
    env: { ...process.env, ...createLibpqEnvironment(environment.DATABASE_URL), ...environment },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/**
 * A child process that renders one request at a time. It shares no event loop, thread pool or
 * database pool with the API, and a crash in native code ends only the child.
 */
export class RenderProcess implements RenderWorker {
  private readonly child: ChildProcess;
  private readonly exitController = new AbortController();

  constructor(databaseUrl: string, cacheDirectory: string) {
    this.child = forkRenderer({ DATABASE_URL: databaseUrl, TILE_CACHE_DIR: cacheDirectory })
      .on('error', (error) => this.exitController.abort(error))
      .on('exit', (code, signal) =>
        this.exitController.abort(new Error(`The render process exited (${signal ?? code})`)),
      );
    if (this.child.pid) setPriority(this.child.pid, Math.max(getPriority(), RENDER_PRIORITY));
    // An idle child must not keep the event loop alive. During a render, the timeout does.
    this.child.unref();
    this.child.channel?.unref();
  }

  async render(request: RenderRequest): Promise<Buffer[]> {
    const { signal } = this.exitController;
    const timeout = setTimeout(() => void this.terminate(), RENDER_TIMEOUT_MS);
    try {
      this.child.send(request);
      const [reply] = (await once(this.child, 'message', { signal })) as [RenderReply];
      if ('error' in reply) throw reply.error;
      return reply.tiles;
    } finally {
      clearTimeout(timeout);
    }
  }

  async terminate(): Promise<void> {
    const { signal } = this.exitController;
    this.child.ref();
    this.child.kill('SIGKILL');
    if (!signal.aborted) await once(signal, 'abort');
  }
}
