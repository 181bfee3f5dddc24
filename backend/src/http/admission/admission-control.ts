import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { getClientKey } from '../access';
import { OverloadError } from '../http-error';
import type { ScheduledRequest } from './client-queue';
import { RequestScheduler } from './request-scheduler';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * The route mostly waits for a file, a renderer or a mail server, and uses little of the event
     * loop and the database. A client may run many of its requests at once, and is charged this event
     * loop time for each: a measurement would charge a waiting request for the work of others.
     */
    ioBoundCostMs?: number;
    /** The route responds even when the process sheds load. */
    isNeverShed?: boolean;
  }
}

/** A running request that only waits for its client, such as a download, stops counting after this. */
const CLIENT_WAIT_TIMEOUT_MS = 1000;

/** Keeps one request in the scheduler until both its handler and its response have ended. */
class Admission implements ScheduledRequest {
  readonly routeKey: string;
  readonly ioBoundCostMs?: number;
  private state: 'waiting' | 'running' | 'handled' | 'released' = 'waiting';
  private isClosed = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly request: FastifyRequest,
    private readonly continueRequest: () => void,
    private readonly removeFromScheduler: () => void,
  ) {
    const { url, config } = request.routeOptions;
    this.routeKey = `${request.method} ${url}`;
    this.ioBoundCostMs = config.ioBoundCostMs;
  }

  start(): void {
    if (this.state === 'released') return;
    this.state = 'running';
    this.timer = setInterval(() => {
      const { raw, socket } = this.request;
      const isReceiving = raw.complete === false;
      if (isReceiving || socket.destroyed || this.state === 'handled') this.release();
    }, CLIENT_WAIT_TIMEOUT_MS).unref();
    queueMicrotask(this.continueRequest);
  }

  handleSend(): void {
    if (this.state !== 'running') return;
    this.state = 'handled';
    if (this.isClosed) this.release();
  }

  /** A disconnection does not stop a running handler, which therefore still counts. */
  handleClose(): void {
    this.isClosed = true;
    if (this.state !== 'running') this.release();
  }

  release(): void {
    if (this.state === 'released') return;
    this.state = 'released';
    clearInterval(this.timer);
    // Deferred, so that synchronous requests of one event loop iteration count as concurrent.
    setImmediate(this.removeFromScheduler);
  }
}

/** Queues each request behind those of its client, and sheds it when the queues are full. */
export function registerAdmissionControl(server: FastifyInstance): void {
  const scheduler = new RequestScheduler();
  const admissions = new WeakMap<FastifyReply, Admission>();

  server.addHook('onRequest', (request, reply, done) => {
    // The client disconnected during authentication, so no `close` event would follow.
    if (request.socket.destroyed) return;
    const clientKey = getClientKey(request);
    const admission: Admission = new Admission(request, done, () =>
      scheduler.removeRequest(clientKey, admission),
    );
    if (!scheduler.addRequest(clientKey, admission)) {
      const { isNeverShed } = request.routeOptions.config;
      return done(isNeverShed ? undefined : new OverloadError('Too many requests are in flight'));
    }
    admissions.set(reply, admission);
    reply.raw.once('close', () => admission.handleClose());
  });
  server.addHook('preHandler', (request, reply, done) => {
    if (request.ws) admissions.get(reply)?.release();
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    admissions.get(reply)?.handleSend();
    done();
  });
}
