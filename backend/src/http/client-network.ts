import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Identifies a client for rate limits: its IPv4 address, or the /64 that an IPv6 client owns. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
