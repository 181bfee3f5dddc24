import type { ChildProcess } from 'node:child_process';

import { forkEntryPoint, lowerPriority } from '../../../infrastructure/child-processes';
import { RouteError } from '../route-error';
import type { EngineEnvironment, RunTask, TaskReply, TaskRequest } from './engine-messages';

interface PendingTask {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

const ENGINE_NICE_VALUE = 5;

/** A native call cannot be cancelled, so a task that takes longer ends the process. */
const TASK_TIMEOUT_MS = 30_000;

/**
 * A child process that serves one graph. Its tasks use neither the event loop nor the thread pool
 * of the API, and only an exit frees the tile caches of Valhalla's threads.
 */
export class EngineProcess {
  private readonly child: ChildProcess;
  private readonly pendingTasks = new Map<number, PendingTask>();
  private readonly exit: Promise<void>;
  private exitError: RouteError | undefined;
  private nextTaskId = 0;

  constructor(environment: EngineEnvironment, threadCount: number) {
    this.child = forkEntryPoint(
      { bundleName: 'routing-engine', sourceUrl: new URL('main.ts', import.meta.url) },
      {
        env: { ...process.env, ...environment, UV_THREADPOOL_SIZE: `${threadCount}` },
        serialization: 'advanced',
      },
    ).on('message', ({ id, result, routeError: error, errorStack }: TaskReply) => {
      const task = this.pendingTasks.get(id);
      if (error) task?.reject(new RouteError(error.code, error.message, error.fields));
      else if (errorStack) task?.reject(new Error(`The routing engine threw ${errorStack}`));
      else task?.resolve(result);
    });
    this.exit = new Promise((resolve) => {
      this.child.on('error', resolve).on('exit', (code, signal) => resolve(signal ?? code));
    }).then((cause) => {
      const message = `The routing engine exited (${String(cause)})`;
      this.exitError = new RouteError('routing_unavailable', message);
      for (const task of this.pendingTasks.values()) task.reject(this.exitError);
    });
    lowerPriority(this.child, ENGINE_NICE_VALUE);
  }

  get hasExited(): boolean {
    return this.exitError !== undefined;
  }

  readonly runTask: RunTask = async (name, input) => {
    if (this.exitError) throw this.exitError;
    const id = this.nextTaskId++;
    const timeout = setTimeout(() => void this.terminate(), TASK_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingTasks.set(id, { resolve, reject });
        this.child.send({ id, name, input } satisfies TaskRequest);
      });
    } finally {
      clearTimeout(timeout);
      this.pendingTasks.delete(id);
    }
  };

  terminate(): Promise<void> {
    this.child.kill('SIGKILL');
    return this.exit;
  }
}
