import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished, vi } from 'vitest';

import { markDevelopmentDatabase } from '../../dev/server/development-database';
import { createTestDependencies } from '../../test/test-backend';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

async function createEnvironment() {
  const { dependencies, databaseUrl, storageDirectory, close } = await createTestDependencies();
  onTestFinished(close);
  const variables = {
    DATABASE_URL: databaseUrl,
    STORAGE_DIR: storageDirectory,
    PORT: '0',
    AUTH_SECRET: 'a'.repeat(32),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'app@example.org',
  };
  return { database: dependencies.database, variables };
}

function startServerProcess(variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { ...process.env, ...variables },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

it('migrates an empty database, serves it and drains its requests on repeated SIGTERM', async () => {
  const { variables } = await createEnvironment();
  const { child, exitCode, getOutput } = startServerProcess(variables);

  const url = await vi.waitUntil(() => /listening at (http[^"]+)/.exec(getOutput())?.[1], 50_000);
  const catalogue = await (await fetch(`${url}/catalogue`)).json();
  const pendingRequest = request(`${url}/unknown`, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  const response = once(pendingRequest, 'response');
  await once(pendingRequest, 'continue');
  child.kill('SIGTERM');
  await vi.waitUntil(() => getOutput().includes('Shutting down'), 10_000);
  child.kill('SIGTERM');
  pendingRequest.end('{}');

  expect((await response)[0].statusCode).toBe(404);
  expect(catalogue).toMatchObject({ placeCount: 0, isDemo: false });
  expect(await exitCode).toBe(0);
});

it('rejects a development database', async () => {
  const { database, variables } = await createEnvironment();
  await markDevelopmentDatabase(database, 'sample');

  const { exitCode, getOutput } = startServerProcess(variables);

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('seeded with demo data');
});
