import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';

type Query = Record<string, string>;

export async function getPage(server: FastifyInstance, query: Query, url = '/places') {
  const response = await server.inject({ url, query });
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

export async function getNames(server: FastifyInstance, query: Query, url?: string) {
  return (await getPage(server, query, url)).items.map(({ name }) => name);
}

/** Follows `nextCursor` to the last page. */
export async function getAllItems(server: FastifyInstance, query: Query, url?: string) {
  const { items, nextCursor } = await getPage(server, query, url);
  if (nextCursor === null) return items;
  return [...items, ...(await getAllItems(server, { ...query, cursor: nextCursor }, url))];
}
