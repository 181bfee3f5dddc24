import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished, vi } from 'vitest';

import { shareLink } from '../../../../frontend/src/services/share/shareLink';
import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { parseConfig, serverConfigSchema } from '../../infrastructure/config';
import { createProductionDependencies } from '../../production-dependencies';
import { createServer } from '../../server';

const phone = vi.hoisted(() => ({
  Platform: { OS: 'ios' },
  Share: { share: vi.fn(async () => ({ action: 'sharedAction' })) },
}));
vi.mock('react-native', () => phone);

const backend = await startFileBackend();
const { id } = await insertPlace(backend.database);
const webDirectory = fileURLToPath(new URL('../../../../frontend/public', import.meta.url));

const IOS_APP_ID = 'A1B2C3D4E5.app.vadrouille';
const FINGERPRINTS = ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':'));

function parseServerConfig(variables) {
  return parseConfig(serverConfigSchema, {
    DATABASE_URL: backend.databaseUrl,
    STORAGE_DIR: backend.storageDirectory,
    AUTH_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@example.org',
    ...variables,
  });
}

async function startProductionServer(variables) {
  const dependencies = await createProductionDependencies(
    parseServerConfig(variables),
    backend.logger,
  );
  const server = await createServer({ ...dependencies, webDirectory });
  onTestFinished(() => server.close().then(() => dependencies.database.destroy()));
  return server.listen({ host: '127.0.0.1', port: 0 });
}

/** Returns the link that the phone app gives to the share sheet. */
async function sharePlace(platform, apiUrl) {
  phone.Platform.OS = platform;
  await shareLink({ title: 'Lac Vert', path: `/place/${id}`, apiUrl });
  const { url, message } = phone.Share.share.mock.lastCall[0];
  return new URL(platform === 'ios' ? url : /http\S+/.exec(message)[0]);
}

/** Both systems reject a redirect, and any other content type. */
async function fetchAssociation(name, link) {
  const response = await fetch(new URL(`/.well-known/${name}`, link), { redirect: 'error' });
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  return response.json();
}

it.each(['ios', 'android'])(
  'opens a link shared from %s in either app, or as a page',
  async (platform) => {
    const origin = await startProductionServer({
      IOS_APP_ID,
      ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    });

    const link = await sharePlace(platform, origin);

    expect(await (await fetch(link)).text()).toContain('<title>Lac Vert · Vadrouille</title>');
    const { applinks } = await fetchAssociation('apple-app-site-association', link);
    const [{ appIDs, components }] = applinks.details;
    expect(appIDs).toEqual([IOS_APP_ID]);
    expect(components[0]['/'].replace('*', id)).toBe(link.pathname);
    expect(await fetchAssociation('assetlinks.json', link)).toMatchObject([
      { target: { package_name: 'app.vadrouille', sha256_cert_fingerprints: FINGERPRINTS } },
    ]);
  },
);

it('names no app unless one is configured', async () => {
  const origin = await startProductionServer({});

  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await fetch(`${origin}/.well-known/${name}`)).status).toBe(404);
  }
});

it('rejects an app id without its team, and a SHA-1 fingerprint', () => {
  const variables = {
    IOS_APP_ID: 'app.vadrouille',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS[0].slice(0, 59),
  };

  expect(() => parseServerConfig(variables)).toThrow(
    /IOS_APP_ID: must.*ANDROID_CERT_FINGERPRINTS: must/s,
  );
});
