import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../test/backend-fixture';

const { server } = await startFileBackend();
const { connectLive, ...documentedEndpoints } = ENDPOINTS;

it('serves every entry of the endpoint table, and no other API route', async () => {
  const { paths } = (await server.inject('/openapi.json')).json();

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')} ${operation['x-access']}`,
    ),
  );
  const expectedRoutes = Object.values(documentedEndpoints).map(
    ({ method, path, access }) => `${method} ${path} ${access}`,
  );
  expect(routes.sort()).toEqual(expectedRoutes.sort());
  expect(server.hasRoute({ method: connectLive.method, url: connectLive.path })).toBe(true);
});

it.each(Object.values(ENDPOINTS))('$name has a schema for each path parameter', (endpoint) => {
  const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name);

  expect(Object.keys(endpoint.params?.shape ?? {}).sort()).toEqual(names.sort());
});
