import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

type Resource =
  Buffer | string | ((parameters: URLSearchParams, response: ServerResponse) => unknown);

/**
 * Serves `files` by URL path, with byte ranges, on a loopback port until the current test ends.
 * A function is an API: it receives the query parameters, and its result is sent as JSON.
 * Each listener pushed to `faults` handles one request instead of the file.
 */
export async function startFileServer(files: Record<string, Resource> = {}) {
  const requests = [];
  const faults: RequestListener[] = [];
  const server = createServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers });
    const fault = faults.shift();
    if (fault) return fault(request, response);
    const { pathname, searchParams } = new URL(request.url, origin);
    const resource = files[pathname];
    if (resource === undefined) return response.writeHead(404).end();
    if (typeof resource === 'function')
      return response.end(JSON.stringify(resource(searchParams, response)));

    const content = Buffer.from(resource);
    const getEtag = () => `"${hash('md5', content)}"`;
    const { range, 'if-range': validator } = request.headers;
    if (!range || (validator && validator !== getEtag())) {
      return response
        .writeHead(200, { 'content-length': content.length, etag: getEtag() })
        .end(content);
    }
    const [start, end = content.length] = range.match(/\d+/g).map(Number);
    const body = content.subarray(start, end + 1);
    if (body.length === 0) return response.writeHead(416).end();
    const contentRange = `bytes ${start}-${start + body.length - 1}/${content.length}`;
    response.writeHead(206, { 'content-range': contentRange }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { origin, files, requests, faults };
}
