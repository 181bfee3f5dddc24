import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { parse as parseDatabaseUrl } from 'pg-connection-string';

import { forkEntryPoint, lowerPriority } from '../../infrastructure/child-processes';
import type { RenderRequest } from './metatile';
import type { RenderWorker } from './render-pool';

export type RenderReply = { tiles: Buffer[] } | { error: unknown };

export type RendererEnvironment = Record<'DATABASE_URL' | 'TILE_CACHE_DIR', string>;

const RENDER_TIMEOUT_MS = 60_000;

const RENDER_NICE_VALUE = 5;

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
  return forkEntryPoint(
    { bundleName: 'tile-renderer', sourceUrl: new URL('renderer/main.ts', import.meta.url) },
    {
      env: { ...process.env, ...createLibpqEnvironment(environment.DATABASE_URL), ...environment },
      serialization: 'advanced',
    },
  );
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
    lowerPriority(this.child, RENDER_NICE_VALUE);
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
