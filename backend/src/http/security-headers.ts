import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import helmet from 'helmet';

// @fastify/helmet would parse these options again for every request.
const helmetMiddleware = helmet({
  // A web build on another origin loads this server's images.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      // TLS ends at a proxy, if any; upgrading requests would break a plain HTTP origin.
      upgradeInsecureRequests: null,
      // MapLibre starts its worker, and in some browsers decodes tiles, from object URLs.
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // Helmet's defaults allow any HTTPS host. React Native Web and expo-font insert inline styles.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      // The web build's crash reports. Bugsnag selects one of these hosts from the API key.
      connectSrc: ["'self'", 'https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'],
    },
  },
});

export function setSecurityHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  helmetMiddleware(request.raw, reply.raw, (error) => done(error as Error | undefined));
}
