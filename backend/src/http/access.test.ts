import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../test/backend-fixture';
import { insertActivity } from '../../../test/factories/activity-factory';
import { createSignedInUser } from '../../../test/factories/user-factory';

const backend = await startFileBackend();
const { paths } = (await backend.server.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { parameters = [], 'x-access': access }]) => ({
    method: method.toUpperCase(),
    path,
    parameters,
    access,
  })),
);

/** The only routes other than GET that a visitor may call. */
const VISITOR_WRITE_PATHS = [
  '/auth/request',
  '/auth/verify',
  '/offline/archives',
  '/route/stop-order',
  '/tracks/elevation',
  '/tracks/report',
];

/** Values of required query parameters that select the places of `insertActivity`. */
const QUERY_VALUES = {
  near: '6.15,45.9',
  bbox: '6.14,45.89,6.16,45.91',
  zoom: 14,
  category: 'lake',
};

const ACCESS_ERROR_CODES = ['unauthorized', 'forbidden', 'account_suspended', 'profile_incomplete'];

/** Calls `route` on the content of `activity`, with an empty body. */
function sendRequest({ method, path, parameters }, { place, photo, review, reply }, caller) {
  const idsByCollection = {
    photos: photo.id,
    reviews: review.id,
    replies: reply.id,
    explorers: review.userId,
  };
  const url = path
    .replace(/(\w+)\/\{id\}/, (_match, name) => `${name}/${idsByCollection[name] ?? place.id}`)
    .replace(/\{(\w+)\}/g, (_match, name) => {
      const { schema } = parameters.find((parameter) => parameter.name === name) ?? {};
      return schema?.enum?.[0] ?? photo.id;
    });
  const query = Object.fromEntries(
    parameters
      .filter((parameter) => parameter.in === 'query' && parameter.required)
      .map(({ name }) => [name, QUERY_VALUES[name]]),
  );
  const payload = ['POST', 'PUT', 'PATCH'].includes(method) ? {} : undefined;
  return backend.server.inject({ method, url, query, payload, headers: caller.headers });
}

describe.each(routes)('$method $path', (route) => {
  const { method, path, access } = route;
  const isAuthorOnly =
    access !== 'moderator' && path.endsWith('{id}') && ['PUT', 'PATCH', 'DELETE'].includes(method);

  it('declares an access rule that fits its path', () => {
    expect(['visitor', 'account', 'explorer', 'moderator']).toContain(access);
    if (path.startsWith('/moderation/')) expect(access).toBe('moderator');
    if (/^\/me\b/.test(path) || (method !== 'GET' && !VISITOR_WRITE_PATHS.includes(path))) {
      expect(access).not.toBe('visitor');
    }
  });

  it('admits exactly the callers of its rule', async () => {
    const author = await createSignedInUser(backend);
    const activity = await insertActivity(backend, author.id);
    const callers = {
      visitor: {},
      unknownToken: { headers: { authorization: 'Bearer unknown' } },
      newAccount: await createSignedInUser(backend, { termsAcceptedAt: null }),
      suspended: await createSignedInUser(backend, { suspensionReason: 'Spam' }),
      otherExplorer: await createSignedInUser(backend),
      moderator: await createSignedInUser(backend, { role: 'moderator' }),
      author,
    };

    const admittedNames = [];
    for (const [name, caller] of Object.entries(callers)) {
      const response = await sendRequest(route, activity, caller);
      expect(response.statusCode, name).not.toBe(500);
      const isDenied = isAuthorOnly
        ? [401, 403, 404].includes(response.statusCode)
        : response.statusCode >= 400 && ACCESS_ERROR_CODES.includes(response.json().error.code);
      if (!isDenied) admittedNames.push(name);
    }

    const expectedNames = {
      visitor: Object.keys(callers),
      account: ['newAccount', 'suspended', 'otherExplorer', 'moderator', 'author'],
      explorer: ['otherExplorer', 'moderator', 'author'],
      moderator: ['moderator'],
    }[access];
    expect(admittedNames).toEqual(isAuthorOnly ? ['author'] : expectedNames);
  });
});

it.each([
  ['a pending place', { place: { status: 'pending', name: 'Confidential' } }],
  ['a rejected place', { place: { status: 'rejected', name: 'Confidential' } }],
  ['hidden content', { hiddenReason: 'flags' }],
])('shows neither %s nor an email address to other users on any route', async (_name, options) => {
  const author = await createSignedInUser(backend);
  const review = { text: 'Confidential' };
  const activity = await insertActivity(backend, author.id, { ...options, review });

  for (const caller of [{}, await createSignedInUser(backend)]) {
    for (const route of routes.filter(({ method }) => method === 'GET')) {
      const { body, headers } = await sendRequest(route, activity, caller);
      expect(headers['content-type'], route.path).not.toBe('image/jpeg');
      for (const secret of ['Confidential', `/photos/${activity.photo.id}`, author.email]) {
        expect(body, route.path).not.toContain(secret);
      }
    }
  }
});
