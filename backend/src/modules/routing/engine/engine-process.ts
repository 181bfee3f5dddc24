import type { ChildProcess } from 'node:child_process';

import { forkEntryPoint, lowerPriority } from '../../../infrastructure/child-processes';
import { RouteError } from '../route-error';
import { type CallValhalla, type ValhallaAction, ValhallaError } from './valhalla-api';

export interface EngineCall {
  id: number;
  action: ValhallaAction;
  request: object;
}

export interface EngineReply {
  id: number;
  result?: unknown;
  error?: { message: string; code?: number };
}

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

const CALL_TIMEOUT_MS = 30_000;
const ENGINE_NICE_VALUE = 5;

/**
 * A child process that serves one graph. Valhalla runs on Node's thread pool, where it would delay
 * the API's file reads and compression, and only an exit frees the tile caches of its threads.
 */
export class EngineProcess {
  private readonly child: ChildProcess;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly exit: Promise<void>;
  private exitError: RouteError | undefined;
  private nextCallId = 0;

  constructor(graphDirectory: string, threadCount: number) {
    this.child = forkEntryPoint(
      { bundleName: 'routing-engine', sourceUrl: new URL('main.ts', import.meta.url) },
      { env: { ...process.env, GRAPH_DIR: graphDirectory, UV_THREADPOOL_SIZE: `${threadCount}` } },
    ).on('message', ({ id, result, error }: EngineReply) => {
      const call = this.pendingCalls.get(id);
      if (error) call?.reject(new ValhallaError(error.message, error.code));
      else call?.resolve(result);
    });
    this.exit = new Promise((resolve) => {
      this.child.on('error', resolve).on('exit', (code, signal) => resolve(signal ?? code));
    }).then((cause) => {
      const message = `The routing engine exited (${String(cause)})`;
      this.exitError = new RouteError('routing_unavailable', message);
      for (const call of this.pendingCalls.values()) call.reject(this.exitError);
    });
    lowerPriority(this.child, ENGINE_NICE_VALUE);
  }

  get hasExited(): boolean {
    return this.exitError !== undefined;
  }

  readonly callValhalla: CallValhalla = async (action, request) => {
    if (this.exitError) throw this.exitError;
    const id = this.nextCallId++;
    // A native call cannot be cancelled.
    const timeout = setTimeout(() => void this.terminate(), CALL_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingCalls.set(id, { resolve, reject });
        this.child.send({ id, action, request } satisfies EngineCall);
      });
    } finally {
      clearTimeout(timeout);
      this.pendingCalls.delete(id);
    }
  };

  terminate(): Promise<void> {
    this.child.kill('SIGKILL');
    return this.exit;
  }
}
