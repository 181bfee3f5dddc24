import { readdir } from 'node:fs/promises';

import { expect, it, vi } from 'vitest';

import { createPublisherData } from '../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../test/publishers/publisher-server';
import { downloadCommand } from './download-command';

it('prints the plan with sizes, names a failed source, and writes nothing in a dry run', async () => {
  const { environment, dataDirectory, requests } = await startPublisherServer(
    await createPublisherData(),
  );
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const commandArguments = [
    dataDirectory,
    '--dry-run',
    '--region=bretagne',
    '--elevation=region',
    '--photos=100',
  ];

  await expect(downloadCommand.parseAsync(commandArguments, { from: 'user' })).rejects.toThrow(
    /GeoNames: .*FR.zip: HTTP status 404/,
  );
  expect(logSpy.mock.calls.flat()).toEqual(
    expect.arrayContaining([
      '  Wikimedia Commons: about 35 MB',
      '  OpenStreetMap: 1 kB',
      '  Walks of IGN: about 400 MB',
      expect.stringMatching(/^Total: about \d+ MB$/),
    ]),
  );
  expect(requests[0].headers['user-agent']).toContain('operator@example.org');
  expect(await readdir(dataDirectory)).toEqual([]);
});
