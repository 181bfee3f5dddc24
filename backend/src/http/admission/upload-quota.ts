import type { FastifyInstance } from 'fastify';

import { getClientKey } from '../access';
import { OverloadError } from '../http-error';
import { SharedQuota } from './shared-quota';

/** The declared size of all the uploads that a process receives or buffers in memory. */
export const MAX_UPLOAD_BUFFER_BYTES = 300_000_000;

/** Sheds an upload before its body is read. It applies to each route that raises `bodyLimit`. */
export function registerUploadQuota(server: FastifyInstance): void {
  const quota = new SharedQuota(MAX_UPLOAD_BUFFER_BYTES);
  server.addHook('onRequest', (request, reply, done) => {
    const { socket, routeOptions } = request;
    const { bodyLimit } = routeOptions;
    if (bodyLimit <= server.initialConfig.bodyLimit! || socket.destroyed) return done();
    const clientKey = getClientKey(request);
    const byteCount = Math.min(Number(request.headers['content-length']) || Infinity, bodyLimit);
    if (!quota.tryReserve(clientKey, byteCount)) {
      return done(new OverloadError('Too many uploads are in flight'));
    }
    // A pipelined response has no `close` event when its connection ends while it is queued.
    const emitters: NodeJS.EventEmitter[] = [reply.raw, socket];
    const releaseQuota = (): void => {
      if (emitters.length === 0) return;
      for (const emitter of emitters.splice(0)) emitter.off('close', releaseQuota);
      quota.release(clientKey, byteCount);
    };
    for (const emitter of emitters) emitter.on('close', releaseQuota);
    done();
  });
}
