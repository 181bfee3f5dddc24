import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import type { ServerDependencies } from '../infrastructure/server-dependencies';

type ProxySettings = Pick<ServerDependencies, 'trustedProxies'>;

const IPV6_PREFIX_BYTE_COUNT = 8;

/** The ranges of ipaddr.js from which no Internet client connects. */
const PRIVATE_RANGE_NAMES = ['loopback', 'private', 'uniqueLocal', 'linkLocal'];

/** The network origin of a visitor's request. */
export interface RequestOrigin {
  network: string;
  /** The network of the proxy that reported `network`, unless TRUST_PROXY names it. */
  inferredProxyNetwork?: string;
}

function isPrivateAddress(address = ''): boolean {
  return ipaddr.isValid(address) && PRIVATE_RANGE_NAMES.includes(ipaddr.process(address).range());
}

function formatNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

/** Returns Fastify's `trustProxy`. Without TRUST_PROXY, a peer with a private address is a proxy. */
export function getProxyTrust({
  trustedProxies,
}: ProxySettings): string[] | ((address: string) => boolean) {
  return trustedProxies.length > 0 ? trustedProxies : isPrivateAddress;
}

/** Identifies a client for rate limits: its IPv4 address, or the /64 that an IPv6 client owns. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  return formatNetwork(ip);
}

export function getRequestOrigin(
  { trustedProxies }: ProxySettings,
  request: FastifyRequest,
): RequestOrigin {
  const peerAddress = request.socket.remoteAddress;
  const isProxyInferred = trustedProxies.length === 0 && request.ip !== peerAddress;
  return {
    network: getClientNetwork(request),
    inferredProxyNetwork: isProxyInferred ? formatNetwork(peerAddress) : undefined,
  };
}

function findProxyWarning(
  { trustedProxies, publicUrl }: ServerDependencies,
  { headers, ip, method, socket }: FastifyRequest,
): string | undefined {
  if (!headers['x-forwarded-for']) {
    // Health checks bypass the proxy, but they never write.
    return publicUrl?.startsWith('https:') && method === 'POST'
      ? 'PUBLIC_URL implies a proxy, but a request has no X-Forwarded-For: make the proxy set it, or all its visitors share one rate limit'
      : undefined;
  }
  if (ip === socket.remoteAddress && !String(headers['x-forwarded-for']).endsWith(ip)) {
    return 'X-Forwarded-For of an untrusted peer is ignored: if it is your proxy, add it to TRUST_PROXY, or all its visitors share one rate limit';
  }
  return trustedProxies.length === 0
    ? 'TRUST_PROXY is unset, so a proxy is inferred from its private address and its visitors share a total rate limit: set TRUST_PROXY'
    : undefined;
}

/** Logs each kind of proxy misconfiguration once. */
export function registerProxyWarnings(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const loggedWarnings = new Set<string>();
  server.addHook('onRequest', (request, _reply, done) => {
    const warning = findProxyWarning(dependencies, request);
    if (warning && !loggedWarnings.has(warning)) {
      loggedWarnings.add(warning);
      request.log.warn(warning);
    }
    done();
  });
}
