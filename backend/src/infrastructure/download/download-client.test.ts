import { readFile } from 'node:fs/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDataFile } from '../../../../test/factories/data-directory-factory';
import { startFileServer } from '../../../../test/file-server';
import { createDownloadClient } from './download-client';

const FILES = { '/digits': '0123456789' };
const RANGE = { offset: 2, length: 3 };

const client = createDownloadClient({ retryCount: 2, maxBackoffMs: 1, idleTimeoutMs: 500 });

const createStatusFault = (status, headers?) => (_request, response) =>
  response.writeHead(status, headers).end('fault');

async function downloadText(url, options?, existingText = '') {
  const path = await createDataFile('digits', existingText);
  await client.downloadFile(url, path, options);
  return readFile(path, 'utf8');
}

it('fetches a length, a text and a range, with a User-Agent', async () => {
  const { origin, requests } = await startFileServer(FILES);

  expect(await client.fetchByteCount(`${origin}/digits`)).toBe(10);
  expect(await client.fetchText(`${origin}/digits`)).toBe('0123456789');
  expect(String(await client.fetchRange(`${origin}/digits`, RANGE))).toBe('234');
  expect(requests[0].headers['user-agent']).toMatch(/^Vadrouille\/\d/);
});

it('delays the second of two concurrent requests by minIntervalMs', async () => {
  const { origin, requests } = await startFileServer(FILES);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => vi.useRealTimers());
  const throttledClient = createDownloadClient({
    paces: [{ hostnamePattern: /./, minIntervalMs: 350 }],
  });

  const responses = [1, 2].map(() => throttledClient.fetchText(`${origin}/digits`));
  await responses[0];
  await vi.advanceTimersByTimeAsync(349);
  expect(requests).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(1);
  expect(await responses[1]).toBe('0123456789');
});

it.each([
  ['status 503', createStatusFault(503)],
  ['a reset connection', (request) => request.destroy()],
  [
    'an interrupted body',
    (request, response) =>
      response.writeHead(206, { 'content-length': 3 }).write('2', () => request.destroy()),
  ],
  ['a stalled body', (_, response) => response.writeHead(206, { 'content-length': 3 }).write('2')],
])('retries after %s', async (_title, fault) => {
  const { origin, faults } = await startFileServer(FILES);
  faults.push(fault);

  expect(String(await client.fetchRange(`${origin}/digits`, RANGE))).toBe('234');
});

it.each([
  ['a text', client.fetchText],
  ['a file', downloadText],
])('waits for the Retry-After of %s', async (_title, fetchText) => {
  const { origin, faults } = await startFileServer(FILES);
  faults.push(createStatusFault(429, { 'retry-after': '7' }));
  const { setTimeout } = globalThis;
  const timerSpy = vi
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs, ...rest) =>
      setTimeout(callback, delayMs === 7000 ? 0 : delayMs, ...rest),
    );
  onTestFinished(() => timerSpy.mockRestore());

  expect(await fetchText(`${origin}/digits`)).toBe('0123456789');
  expect(timerSpy).toHaveBeenCalledWith(expect.any(Function), 7000);
});

it.each([
  ['the retry limit', Array(3).fill(createStatusFault(500)), 'HTTP status 500'],
  ['status 404', [createStatusFault(404)], 'HTTP status 404'],
  ['a Retry-After of a day', [createStatusFault(429, { 'retry-after': '86400' })], 'status 429'],
  ['an ignored range', [(_, response) => response.write('012')], 'ignores byte ranges'],
  [
    'another range',
    [(_, response) => response.writeHead(206, { 'content-range': 'bytes 0-2/10' }).end('012')],
    'does not match the range 2-4',
  ],
])('fails at %s, with no credentials in the message', async (_title, responses, expected) => {
  const { origin, faults, requests } = await startFileServer(FILES);
  faults.push(...responses);
  const url = `${origin.replace('//', '//user:secret@')}/digits`;
  const { message } = await client.fetchRange(url, RANGE).catch((error) => error);

  expect(message).toContain(`${origin}/digits: `);
  expect(message).toContain(expected);
  expect(message).not.toContain('secret');
  expect(requests).toHaveLength(responses.length);
});

describe('downloadFile', () => {
  it.each(['a timeout', 'a dropped connection'])('resumes after %s', async (fault) => {
    const { origin, faults, requests } = await startFileServer(FILES);
    const metadata = await client.fetchMetadata(`${origin}/digits`);
    let socket;
    faults.push((request, response) => {
      socket = request.socket;
      response.writeHead(200, { 'content-length': 10 }).write('0123');
    });
    const onProgress = () => fault === 'a dropped connection' && socket.destroy();

    expect(await downloadText(metadata.url, { ...metadata, onProgress })).toBe('0123456789');
    expect(requests.at(-1).headers.range).toBe('bytes=4-');
  });

  it('restarts when the file has changed since its first bytes were written', async () => {
    const { origin } = await startFileServer(FILES);
    const options = { byteCount: 10, validator: '"former"' };
    expect(await downloadText(`${origin}/digits`, options, 'abcd')).toBe('0123456789');
  });

  it.each([
    ['the retry limit', Array(3).fill(createStatusFault(503)), 'HTTP status 503'],
    ['an HTML page', [createStatusFault(200, { 'content-type': 'text/html' })], 'an HTML page'],
    ['an empty body', [(_, response) => response.end()], 'is empty'],
    ['a short body', [createStatusFault(200)], 'received 5 bytes, expected 10'],
  ])('fails at %s', async (_title, responses, expected) => {
    const { origin, faults } = await startFileServer(FILES);
    faults.push(...responses);
    await expect(downloadText(`${origin}/digits`, { byteCount: 10 })).rejects.toThrow(expected);
  });
});
