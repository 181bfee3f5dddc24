import { expect, it } from 'vitest';

import { listenerConfigSchema, parseConfig, serverConfigSchema } from './config';

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(listenerConfigSchema, { PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: [],
  });
});

it('parses a list of trusted proxies, and rejects one that trusts every address', () => {
  const config = parseConfig(listenerConfigSchema, { TRUST_PROXY: '127.0.0.1, 192.0.2.0/24' });

  expect(config.TRUST_PROXY).toEqual(['127.0.0.1', '192.0.2.0/24']);
  expect(() => parseConfig(listenerConfigSchema, { TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
});

it('names every invalid variable without echoing its value', () => {
  const parseInvalidConfig = () =>
    parseConfig(serverConfigSchema, { PORT: 'http', AUTH_SECRET: 'short-secret' });

  expect(parseInvalidConfig).toThrow(/DATABASE_URL.*PORT.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM/s);
  expect(parseInvalidConfig).not.toThrow('short-secret');
});

it.each([
  ['SMTP_URL', '', 'is required'],
  ['SMTP_URL', 'mail.example.org', 'must be an smtp:// or smtps:// URL'],
  ['PUBLIC_URL', 'example.org', 'must be a URL that starts with http:// or https://'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['METRICS_PORT', '0', 'must be an integer from 1 to 65535'],
  ['RUN_JOBS', 'sometimes', 'must be true or false'],
])('states the expected format when %s is "%s"', (name, value, expectedMessage) => {
  expect(() => parseConfig(serverConfigSchema, { [name]: value })).toThrow(
    `${name}: ${expectedMessage}`,
  );
});
