import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';

import { errorResponseSchema } from '@vadrouille/domain/http/error-response';
import { UPLOAD_MAX_BYTES } from '@vadrouille/domain/photos/photo';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../test/backend-fixture';
import { FILE_PART } from '../../../test/bad-input/bad-values';
import { createRequest, generateInputs } from '../../../test/bad-input/generate-requests';
import { insertActivity } from '../../../test/factories/activity-factory';
import { createJpeg, insertPhoto } from '../../../test/factories/photo-factory';
import { createSignedInUser } from '../../../test/factories/user-factory';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const INPUT_COUNT_PER_ROUTE = Number(process.env.BAD_INPUT_COUNT ?? 20);

const backend = await startFileBackend();
const image = await createJpeg(64, 64);
const tile = await sharp(image).png({ palette: true }).toBuffer();
// Rendering would take half of this file's time. The tile tests cover it.
Object.assign(backend.server.tileSource, {
  getTile: async () => tile,
  measureTile: async () => tile.length,
});
const { paths } = (await backend.server.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    operation,
  })),
);

/** Creates the callers and an explorer's content. `getId` finds an id by its field or collection. */
async function createFixture(path: string) {
  const explorer = await createSignedInUser(backend);
  const moderator = await createSignedInUser(backend, { role: 'moderator' });
  const options = path === '/moderation/decisions' ? { hiddenReason: 'flags' } : {};
  const { place, photo, review, reply } = await insertActivity(backend, explorer.id, options);
  const ids = {
    place: place.id,
    submission: place.id,
    photo: photo.id,
    review: review.id,
    repl: reply.id,
    user: explorer.id,
    explorer: explorer.id,
  };
  const createRecord = async (url, payload, { headers } = explorer) => {
    const response = await backend.server.inject({ method: 'POST', url, payload, headers });
    expect(response.statusCode, response.body).toBeLessThan(300);
    return response.json().id;
  };
  if (path.includes('/dangers/{id}')) {
    const { lon, lat } = place;
    ids.danger = await createRecord('/dangers', { placeId: place.id, type: 'rockfall', lon, lat });
  }
  if (path.includes('/challenges/{id}')) {
    await backend.database.deleteFrom('challenges').execute();
    const challenge = {
      month: `${new Date().getFullYear() + 1}-06`,
      themeFr: 'Lacs',
      themeEn: 'Lakes',
    };
    ids.challenge = await createRecord('/moderation/challenges', challenge, moderator);
  }
  if (['/places', '/dangers'].includes(path)) {
    ids.photo = (await insertPhoto(backend, { userId: explorer.id, placeId: null })).id;
  }
  const getId = (name, fields) => {
    const kind = name === 'targetId' ? JSON.stringify(fields.targetType ?? '') : name;
    return Object.entries(ids).find(([stem]) => kind.includes(stem))?.[1] ?? randomUUID();
  };
  return { callers: { visitor: {}, explorer, moderator }, getId };
}

/** Returns why `response` is an incorrect response to `input`, or undefined when it is correct. */
function findResponseFault(input, response) {
  const { statusCode, body } = response;
  if (statusCode < 400) {
    return input.rawBody === undefined ? undefined : `${statusCode} for a malformed body`;
  }
  const isJson = response.headers['content-type']?.startsWith('application/json');
  const error = errorResponseSchema.safeParse(isJson && response.json()).data?.error;
  if (!error?.message) return `${statusCode} without the standard error body: ${body}`;
  // The test backend has no routing graph.
  if (statusCode < 500 || error.code === 'routing_unavailable') return undefined;
  const logLine = backend.logLines.findLast((line) => line.includes('Request failed'));
  return `${statusCode} ${error.code}: ${logLine && JSON.parse(logLine).err.stack}`;
}

it.each(routes)(
  '$method $path gives a standard 4xx error, never a 5xx, for bad input',
  async (route) => {
    const { method, path, operation } = route;
    const routeIndex = routes.indexOf(route);
    let fixture = await createFixture(path);
    const failures = [];
    for (const [index, input] of generateInputs(
      operation,
      SEED * routes.length + routeIndex,
      INPUT_COUNT_PER_ROUTE,
    ).entries()) {
      for (const role of ['moderator', 'explorer', 'visitor']) {
        const request = createRequest(path, input, fixture.getId, image);
        const headers = { ...request.headers, ...fixture.callers[role].headers };
        const sendRequest = () => backend.server.inject({ ...request, method, headers });
        let response = await sendRequest();
        if (response.statusCode === 429) {
          await backend.database.deleteFrom('rateLimits').execute();
          response = await sendRequest();
        }
        const { statusCode } = response;
        const fault = findResponseFault(input, response);
        if (fault) failures.push(`${role} ${JSON.stringify(input).slice(0, 400)}: ${fault}`);
        // A write can delete its target, or make the next one a conflict.
        if (statusCode === 201 || (statusCode < 300 && method === 'DELETE'))
          fixture = await createFixture(path);
        // A schema rejects the same input from every role.
        if (index > 0 && statusCode === 422 && /^\w+: /.test(response.json().error.message)) break;
      }
    }
    expect(failures).toEqual([]);
  },
);

it('rejects an oversized chunked upload before its end', async () => {
  const { headers } = await createSignedInUser(backend);
  const origin = await backend.server.listen({ host: '127.0.0.1', port: 0 });
  const payload = new PassThrough();
  payload.write(FILE_PART + 'a'.repeat(2 * UPLOAD_MAX_BYTES));

  const response = await fetch(`${origin}/photos`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'multipart/form-data; boundary=part' },
    body: payload,
    duplex: 'half',
  });
  backend.server.server.closeAllConnections();

  expect(response.status).toBe(413);
});
